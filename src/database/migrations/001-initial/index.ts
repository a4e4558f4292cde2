import { ACTION_ITEMS_SCHEMA } from './actionItems';
import { BARCODES_SCHEMA } from './barcodes';
import { CONTRIBUTIONS_SCHEMA } from './contributions';
import { ENTITLEMENT_SCHEMA } from './entitlement';
import { ERP_SCHEMA } from './erp';
import { IMPORT_MAPPINGS_SCHEMA } from './importMappings';
import { ITEMS_SCHEMA } from './items';
import { LIST_INDEXES_SCHEMA } from './listIndexes';
import { REPORTS_SCHEMA } from './reports';
import { SESSIONS_SCHEMA } from './sessions';
import { TOTALS_SCHEMA } from './totals';
import { VALUES_SCHEMA } from './values';

export const INITIAL_SCHEMA: string = [
  SESSIONS_SCHEMA,
  ITEMS_SCHEMA,
  LIST_INDEXES_SCHEMA,
  ACTION_ITEMS_SCHEMA,
  TOTALS_SCHEMA,
  VALUES_SCHEMA,
  BARCODES_SCHEMA,
  IMPORT_MAPPINGS_SCHEMA,
  CONTRIBUTIONS_SCHEMA,
  REPORTS_SCHEMA,
  ERP_SCHEMA,
  ENTITLEMENT_SCHEMA,
].join('\n');
