import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** One IconButton. */
  action?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** Shown in place of the title. */
  children?: ReactNode;
}

/** The header of a pushed screen: a centred title between round buttons. */
export function ScreenHeader({ title, action, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        {children ?? (
          <AppText role="heading" variant="section" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        )}
        <View style={styles.action}>{action}</View>
      </View>
    </FontScaleLimit>
  );
}

/** The header of a tab that shows no session. */
export function TabHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
