import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ErrorCode } from '../../domain/errors';
import { useConnectionForm } from '../../hooks/erp/useConnectionForm';
import { useTestConnection } from '../../hooks/erp/useErpConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../locales/errorMessage';
import type { SavedConnection } from '../../services/erp/connection';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { ConnectionCard } from './ConnectionCard';
import { ConnectionFields } from './ConnectionFields';
import { ConnectionHelp } from './ConnectionHelp';
import { DisconnectButton } from './DisconnectButton';

interface ConnectionFormProps {
  connection: SavedConnection | null;
  /** The error that opened this screen. It is shown until the first test. */
  initialErrorCode?: ErrorCode;
}

export function ConnectionForm({ connection, initialErrorCode }: ConnectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { control, setFocus, handleSubmit, reset, formState, canKeepApiKey } = useConnectionForm(connection);
  const testMutation = useTestConnection();

  const submitForm = handleSubmit((credentials) => {
    Keyboard.dismiss();
    testMutation.mutate(credentials, { onSuccess: () => reset({ ...credentials, apiKey: '' }) });
  });

  const initialErrorText = testMutation.isIdle && initialErrorCode ? t(`errors.${initialErrorCode}`) : null;
  const errorText = testMutation.error ? getErrorMessage(t, testMutation.error) : initialErrorText;
  return (
    <>
      <ScreenScrollView>
        {connection?.hasApiKey && errorText === null ? (
          <ConnectionCard
            connection={connection}
            detail={t('erp.connection.lastTest', { time: formatDateTime(connection.lastTestAt) })}
          />
        ) : (
          <ConnectionCard connection={null} />
        )}
        <ConnectionFields
          control={control}
          setFocus={setFocus}
          canKeepApiKey={canKeepApiKey}
          isEditable={!testMutation.isPending}
          onSubmit={() => void submitForm()}
        />
        <ConnectionHelp />
        {connection && <DisconnectButton url={connection.url} />}
      </ScreenScrollView>
      <ScreenFooter>
        {errorText !== null && <Notice tone="red" icon="alert-circle" text={errorText} />}
        {testMutation.isSuccess && !formState.isDirty ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            label={testMutation.isPending ? t('erp.connection.testing') : t('erp.connection.submit')}
            isLoading={testMutation.isPending}
            onPress={() => void submitForm()}
          />
        )}
      </ScreenFooter>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </>
  );
}
