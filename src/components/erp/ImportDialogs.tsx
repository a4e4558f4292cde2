import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../domain/errors';
import type { ErpImportMutation } from '../../hooks/erp/useErpImport';
import { getErrorMessage } from '../../locales/errorMessage';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ProgressDialog } from '../ui/ProgressDialog';

/** The progress of an import, and the offer to leave out products without stock when it is too large. */
export function ImportDialogs({ mutation }: { mutation: ErpImportMutation }): ReactElement | null {
  const { t } = useTranslation();
  if (mutation.isPending) {
    return (
      <ProgressDialog
        title={t('erp.import.progressTitle')}
        message={t('erp.import.progressMessage')}
        fraction={mutation.progressFraction}
        onCancel={mutation.cancel}
      />
    );
  }
  if (getErrorCode(mutation.error) !== 'erp_too_many_items') return null;
  return (
    <ConfirmDialog
      title={t('erp.import.tooLargeTitle')}
      message={getErrorMessage(t, mutation.error)}
      confirmLabel={t('erp.import.stockedOnly')}
      onConfirm={() => mutation.mutate('stocked')}
      onCancel={mutation.reset}
    />
  );
}
