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
  /** The error that led here. It is shown until the first test. */
  initialErrorCode?: ErrorCode;
}

export function ConnectionForm({ connection, initialErrorCode }: ConnectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { control, setFocus, handleSubmit, reset, formState, canKeepApiKey } = useConnectionForm(connection);
  const connectionTest = useTestConnection();

  const submitForm = handleSubmit((credentials) => {
    Keyboard.dismiss();
    connectionTest.mutate(credentials, { onSuccess: () => reset({ ...credentials, apiKey: '' }) });
  });

  const initialErrorText = connectionTest.isIdle && initialErrorCode ? t(`errors.${initialErrorCode}`) : null;
  const errorText = connectionTest.error ? getErrorMessage(t, connectionTest.error) : initialErrorText;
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
          isEditable={!connectionTest.isPending}
          onSubmit={() => void submitForm()}
        />
        <ConnectionHelp />
        {connection && <DisconnectButton url={connection.url} />}
      </ScreenScrollView>
      <ScreenFooter>
        {errorText !== null && <Notice tone="red" icon="alert-circle" text={errorText} />}
        {connectionTest.isSuccess && !formState.isDirty ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            label={connectionTest.isPending ? t('erp.connection.testing') : t('erp.connection.submit')}
            isLoading={connectionTest.isPending}
            onPress={() => void submitForm()}
          />
        )}
      </ScreenFooter>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </>
  );
}
