import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StateCard } from '../../components/ui/StateCard';
import { VarianceTable } from '../../components/variance/VarianceTable';
import { SPACING } from '../../constants/theme';
import { VARIANCE_ORDERS, type VarianceOrder } from '../../domain/comparison';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { getItemCount } from '../../domain/summary';
import { useSessionTotals } from '../../hooks/sessions/useTotals';
import { useValueSummary } from '../../hooks/value/useValueSummary';
import type { RootScreenProps } from '../../navigation/routes';

export function VarianceScreen({ route }: RootScreenProps<'Variance'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('variance.title')} />
      <ActiveSessionView fallbackHeader={null}>
        {(session) =>
          isExpectedHidden(session) ? (
            <StateCard icon="eye-off" title={t('variance.blind.title')} message={t('variance.blind.message')} />
          ) : (
            <VarianceContent session={session} initialOrder={route.params?.order ?? 'severity'} />
          )
        }
      </ActiveSessionView>
    </Screen>
  );
}

interface VarianceContentProps {
  session: CountSession;
  initialOrder: VarianceOrder;
}

function VarianceContent({ session, initialOrder }: VarianceContentProps): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState(initialOrder);
  const totalsQuery = useSessionTotals(session.id);
  const hasCosts = Boolean(useValueSummary(session).data);
  const segments = VARIANCE_ORDERS.map((value) => ({ value, label: t(`variance.orders.${value}`) }));
  return (
    <View style={styles.content}>
      {hasCosts && <SegmentedControl segments={segments} selectedValue={order} onSelect={setOrder} />}
      <QueryView query={totalsQuery}>
        {(totals) =>
          getItemCount(totals, 'all') === 0 ? (
            <StateCard icon="package" title={t('variance.empty.title')} message={t('variance.empty.message')} />
          ) : (
            <VarianceTable key={order} session={session} totals={totals} order={order} />
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.md } });
