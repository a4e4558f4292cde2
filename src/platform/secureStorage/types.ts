export const SECRET_NAMES = ['databaseKey', 'erpApiKey'] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecureStorage {
  getSecret: (name: SecretName) => Promise<string | null>;
  setSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
}
