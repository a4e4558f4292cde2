import type { ErpLocation } from '../domain/erpLocations';
import type { OdooClient } from './odooClient';
import { searchRecords } from './records';
import { readNumber, readOptionalId, readText } from './responseValues';

/** Returns the locations that can hold stock, in all of the user's companies. Odoo omits archived ones. */
export function fetchLocations(client: OdooClient): Promise<ErpLocation[]> {
  return searchRecords(client, {
    model: 'stock.location',
    domain: [['usage', '=', 'internal']],
    fields: ['complete_name', 'parent_path', 'company_id'],
    parseRecord: (record) => ({
      id: readNumber(record.id),
      name: readText(record.complete_name),
      // parent_path is "1/7/8/", where 8 is the location itself.
      ancestorIds: readText(record.parent_path).split('/').slice(0, -2).map(Number),
      companyId: readOptionalId(record.company_id),
    }),
  });
}
