import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmImport, type ImportOperation } from '../../hooks/import/useConfirmImport';
import { Button } from '../ui/Button';
import { ProgressDialog } from '../ui/ProgressDialog';
import { ScreenFooter } from '../ui/Screen';

interface ConfirmFooterProps extends ImportOperation {
  label: string;
  disabled?: boolean;
}

export function ConfirmFooter({ label, disabled, ...operation }: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, progressFraction, cancel } = useConfirmImport();
  return (
    <ScreenFooter>
      <Button label={label} disabled={disabled || isPending || isSuccess} onPress={() => mutate(operation)} />
      {isPending && <ProgressDialog title={t('importer.progress')} fraction={progressFraction} onCancel={cancel} />}
    </ScreenFooter>
  );
}
