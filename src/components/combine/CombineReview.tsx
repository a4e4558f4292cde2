import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCombinePlan } from '../../hooks/import/useImportPlans';
import { getErrorMessage } from '../../locales/errorMessage';
import type { Backup } from '../../services/backup/backup';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { CombinePlanView } from './CombinePlanView';

interface CombineReviewProps {
  sessionId: string;
  backup: Backup;
  sourceCard: ReactElement;
}

export function CombineReview(props: CombineReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: plan, error, isPending } = useCombinePlan(props.sessionId, props.backup);
  const hasChanges = plan && (plan.newItems.length > 0 || plan.entries.some(({ action }) => action !== 'mine'));
  if (hasChanges) return <CombinePlanView plan={plan} {...props} />;
  return (
    <ScreenScrollView>
      {props.sourceCard}
      {isPending && <Skeleton blockHeights={[112, 140, 140]} />}
      {error && (
        <StateCard
          icon="alert-circle"
          tone="red"
          title={t('importer.start.refused')}
          message={getErrorMessage(t, error)}
        />
      )}
      {plan && (
        <StateCard
          icon="check-circle"
          tone="green"
          title={t('backup.combine.upToDate.title')}
          message={t('backup.combine.upToDate.message')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </StateCard>
      )}
    </ScreenScrollView>
  );
}
