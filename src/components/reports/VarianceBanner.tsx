import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getItemCount, type StatusTotals } from '../../domain/summary';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function VarianceBanner({ totals }: { totals: StatusTotals }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('reports.varianceBanner.title');
  const summary = t('reports.varianceBanner.summary', { count: getItemCount(totals, 'variance') });
  return (
    <Card
      variant="banner"
      aria-label={`${title}, ${summary}`}
      onPress={() => navigation.navigate('Variance')}
      style={styles.banner}
    >
      <View style={styles.texts}>
        <AppText variant="overline" color="brand">
          {title}
        </AppText>
        <AppText variant="title">{summary}</AppText>
      </View>
      <Icon name="chevron-right" size={24} color="brand" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
