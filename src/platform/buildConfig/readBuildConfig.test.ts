import { readBuildConfig } from './readBuildConfig';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const VARIABLES = {
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  EXPO_PUBLIC_PRIORITY_SUPPORT_EMAIL: 'priority@example.com',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@localhost/1',
};

beforeEach(() => {
  for (const name of Object.keys(VARIABLES)) Reflect.deleteProperty(process.env, name);
});

describe('readBuildConfig', () => {
  it('reads the version and the variables', () => {
    Object.assign(process.env, VARIABLES);

    expect(readBuildConfig()).toEqual({
      appVersion: '1.2.3',
      supportEmail: 'support@example.com',
      prioritySupportEmail: 'priority@example.com',
      sentryDsn: 'https://key@localhost/1',
    });
  });

  it('has no default for an unset variable', () => {
    expect(readBuildConfig()).toMatchObject({ supportEmail: null, prioritySupportEmail: null, sentryDsn: null });
  });

  it('treats a blank variable as unset', () => {
    Object.assign(process.env, { EXPO_PUBLIC_SENTRY_DSN: ' ' });

    expect(readBuildConfig().sentryDsn).toBeNull();
  });
});
