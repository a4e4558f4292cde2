import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type TextVariant } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface IconHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
  titleVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a card or panel: an icon tile beside a title and a subtitle. */
export function IconHeading({
  icon,
  title,
  subtitle,
  titleVariant = 'section',
  style,
}: IconHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant={titleVariant}>
          {title}
        </AppText>
        <AppText variant="secondary" color="neutral">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
