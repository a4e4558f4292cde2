import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountSession } from '../../domain/session';
import { useSessionMutation } from '../../hooks/sessions/useSessionMutation';
import { setSessionCurrency } from '../../services/sessions/setSessionCurrency';
import { Button } from '../ui/Button';
import { CurrencySheet } from './CurrencySheet';

export function CurrencyButton({ session: { id, currencyCode } }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currencyMutation = useSessionMutation<string>({
    mutationFn: (context, code) => setSessionCurrency(context, id, code),
  });
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={currencyCode}
        trailingIcon="chevron-down"
        accessibilityLabel={t('variance.currency.change', { currencyCode })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          selectedCode={currencyCode}
          onSelect={currencyMutation.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
