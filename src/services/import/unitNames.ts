import { splitWords } from '../../domain/text';
import { getHeaderKey } from './headerSynonyms';

const UNIT_NAMES = splitWords(`
  unit units each ea pc pcs piece pieces box boxes case cases pack packs bag bags bottle bottles can cans pair pairs
  roll rolls pallet pallets kg kgs g lb lbs oz l ltr ml cl gal m cm ft stk stuck ud uds un unidades pz pezzi st stuks`);
const UNIT_NAME_SET = new Set(UNIT_NAMES);

export function isUnitName(text: string): boolean {
  return UNIT_NAME_SET.has(getHeaderKey(text));
}
