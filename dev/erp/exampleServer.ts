import type { ErpCredentials } from '../../src/domain/erpConnection';
import { DEFAULT_UNIT_ID, type OdooState } from '../../test/fakeOdoo/state';

/** The dev entry answers this URL from the fake ERP. */
export const EXAMPLE_URL = 'https://erp.example.com';

const EXAMPLE_DATABASE = 'grocery';

export const TEST_LOGIN_NAMES = ['manager', 'counter', 'employee'] as const;

export type TestLoginName = (typeof TEST_LOGIN_NAMES)[number];

/** `counter` cannot apply before version 18, and `employee` has no Inventory rights. */
export function getTestLogin(name: TestLoginName): ErpCredentials {
  return { url: EXAMPLE_URL, database: EXAMPLE_DATABASE, login: name, apiKey: `${name}-key` };
}

export const STOCK_LOCATION_ID = 8;
export const DOZEN_UNIT_ID = 2;

/** A database with one company, one location, the test logins and no products. */
export function createEmptyState(majorVersion: number): OdooState {
  const roles = { manager: 'manager', counter: 'user', employee: 'none' } as const;
  return {
    majorVersion,
    database: EXAMPLE_DATABASE,
    decimalCount: 2,
    hasInventoryApp: true,
    hasManufacturingApp: true,
    users: TEST_LOGIN_NAMES.map((name, index) => {
      const { login, apiKey } = getTestLogin(name);
      return { id: index + 1, name, login, apiKey, role: roles[name], companyId: 1, companyIds: [1] };
    }),
    companies: [{ id: 1, currencyCode: 'EUR' }],
    units: [
      { id: DEFAULT_UNIT_ID, name: 'Units', factor: 1 },
      { id: DOZEN_UNIT_ID, name: 'Dozens', factor: 12 },
    ],
    locations: [{ id: STOCK_LOCATION_ID, name: 'WH/Stock', parentPath: `7/${STOCK_LOCATION_ID}/`, companyId: 1 }],
    adjustmentLocationId: 2,
    products: [],
    packagings: [],
    quants: [],
    nextQuantId: 1,
    moves: [],
  };
}
