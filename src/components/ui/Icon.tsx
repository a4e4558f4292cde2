import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { useTheme } from '../../hooks/useTheme';
import { getContentColor, type ContentColor } from './AppText';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative. The control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={getContentColor(useTheme(), color)} />;
}
