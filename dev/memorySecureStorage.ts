import type { SecretName, SecureStorage } from '../src/platform/secureStorage/types';

export function createMemorySecureStorage(): SecureStorage {
  const secrets = new Map<SecretName, string>();
  return {
    getSecret: async (name) => secrets.get(name) ?? null,
    setSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async (name) => void secrets.delete(name),
  };
}
