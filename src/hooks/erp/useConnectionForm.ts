import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type ObjectSchema } from 'yup';

import { parseServerUrl, type ErpCredentials } from '../../domain/erpConnection';
import type { SavedConnection } from '../../services/erp/connection';

// The database and the key are sent as HTTP header values.
const HEADER_VALUE_PATTERN = /^[!-~]*$/;

interface ConnectionForm extends UseFormReturn<ErpCredentials> {
  /** True while the typed address is the one that the saved key was entered for. */
  canKeepApiKey: boolean;
}

export function useConnectionForm(connection: SavedConnection | null): ConnectionForm {
  const { t } = useTranslation();
  const savedKeyUrl = connection?.hasApiKey ? connection.url : null;
  const { url = '', database = '', login = '' } = connection ?? {};
  const form = useForm<ErpCredentials>({
    resolver: yupResolver(createSchema(t, savedKeyUrl)),
    defaultValues: { url, database, login, apiKey: '' },
  });
  const urlText = useWatch({ control: form.control, name: 'url' });
  return { ...form, canKeepApiKey: normalizeUrl(urlText) === savedKeyUrl };
}

function normalizeUrl(text: string): string {
  const parsedUrl = parseServerUrl(text);
  return 'url' in parsedUrl ? parsedUrl.url : text.trim();
}

function createSchema(t: TFunction, savedKeyUrl: string | null): ObjectSchema<ErpCredentials> {
  return object({
    url: string()
      .defined()
      .transform(normalizeUrl)
      .test('isServerUrl', (text, context) => {
        const parsedUrl = parseServerUrl(text);
        if ('url' in parsedUrl) return true;
        const errorCode = text === '' ? 'urlRequired' : parsedUrl.errorCode;
        return context.createError({ message: t(`erp.connection.problems.${errorCode}`) });
      }),
    database: string()
      .trim()
      .required(t('erp.connection.problems.databaseRequired'))
      .matches(HEADER_VALUE_PATTERN, t('erp.connection.problems.databaseInvalid')),
    login: string().trim().required(t('erp.connection.problems.loginRequired')),
    apiKey: string()
      .trim()
      .defined()
      .matches(HEADER_VALUE_PATTERN, t('erp.connection.problems.apiKeyInvalid'))
      .when('url', ([url], schema) =>
        url === savedKeyUrl ? schema : schema.required(t('erp.connection.problems.apiKeyRequired')),
      ),
  });
}
