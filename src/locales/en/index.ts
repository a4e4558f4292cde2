import { backup } from './backup';
import { common } from './common';
import { countList } from './countList';
import { dashboard } from './dashboard';
import { erp } from './erp';
import { errors } from './errors';
import { importer } from './importer';
import { itemDetail } from './itemDetail';
import { paywall } from './paywall';
import { reports } from './reports';
import { scanner } from './scanner';
import { sessions } from './sessions';
import { settings } from './settings';
import { startup } from './startup';
import { variance } from './variance';

export const en = {
  backup,
  common,
  countList,
  dashboard,
  erp,
  errors,
  importer,
  itemDetail,
  paywall,
  reports,
  scanner,
  sessions,
  settings,
  startup,
  variance,
} as const;
