import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionSummary } from '../../domain/sessionSummary';
import { BlindModeDialog } from '../sessions/prompts/BlindModeDialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Blind mode can be enabled only before the first count, so a draft session shows the option outside its menu. */
export function BlindModeOffer({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="eye-off"
          tone="neutral"
          title={t('dashboard.blindOffer.title')}
          subtitle={t('dashboard.blindOffer.description')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && <BlindModeDialog session={session} totals={totals} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
