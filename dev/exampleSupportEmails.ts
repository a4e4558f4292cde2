import type { BuildConfig } from '../src/platform/buildConfig/types';

export const EXAMPLE_SUPPORT_EMAILS: Pick<BuildConfig, 'supportEmail' | 'prioritySupportEmail'> = {
  supportEmail: 'support@example.com',
  prioritySupportEmail: 'priority@example.com',
};
