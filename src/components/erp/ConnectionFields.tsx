import type { ReactElement } from 'react';
import type { Control, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ErpCredentials } from '../../domain/erpConnection';
import { FormField } from '../ui/FormField';

interface ConnectionFieldsProps {
  control: Control<ErpCredentials>;
  setFocus: UseFormSetFocus<ErpCredentials>;
  canKeepApiKey: boolean;
  isEditable: boolean;
  onSubmit: () => void;
}

export function ConnectionFields({
  control,
  setFocus,
  canKeepApiKey,
  isEditable,
  onSubmit,
}: ConnectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const sharedProps = {
    control,
    editable: isEditable,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <>
      <FormField
        {...sharedProps}
        name="url"
        label={t('erp.connection.url')}
        placeholder={t('erp.connection.urlPlaceholder')}
        keyboardType="url"
        onSubmitEditing={() => setFocus('database')}
      />
      <FormField
        {...sharedProps}
        name="database"
        label={t('erp.connection.database')}
        onSubmitEditing={() => setFocus('login')}
      />
      <FormField
        {...sharedProps}
        name="login"
        label={t('erp.connection.login')}
        keyboardType="email-address"
        onSubmitEditing={() => setFocus('apiKey')}
      />
      <FormField
        {...sharedProps}
        name="apiKey"
        label={t('erp.connection.apiKey')}
        placeholder={canKeepApiKey ? t('erp.connection.apiKeySaved') : undefined}
        helpText={t('erp.connection.apiKeyHelp')}
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
