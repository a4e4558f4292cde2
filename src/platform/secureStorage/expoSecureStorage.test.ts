import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

describe('expoSecureStorage', () => {
  it('stores each secret under its own name', async () => {
    await expoSecureStorage.setSecret('databaseKey', 'first');
    await expoSecureStorage.setSecret('erpApiKey', 'second');

    expect(await expoSecureStorage.getSecret('databaseKey')).toBe('first');
  });

  it('reads a deleted secret as null', async () => {
    await expoSecureStorage.setSecret('erpApiKey', 'value');

    await expoSecureStorage.deleteSecret('erpApiKey');

    expect(await expoSecureStorage.getSecret('erpApiKey')).toBeNull();
  });

  it('lets iOS move a secret to a new phone', async () => {
    await expoSecureStorage.setSecret('databaseKey', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('databaseKey', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
  });
});
