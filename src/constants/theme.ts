import type { TextStyle } from 'react-native';

export type ToneName = 'brand' | 'neutral' | 'green' | 'yellow' | 'orange' | 'red';

export interface Tone {
  /** Dots and chart bars. */
  fill: string;
  /** The background of badges and icon tiles. */
  container: string;
  /** Text and icons, on `container` or on a surface. */
  text: string;
}

interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  backdrop: string;
  pressedOverlay: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
}

function createTheme(isDark: boolean, colors: Colors, severityTones: Omit<Theme['tones'], 'brand' | 'neutral'>): Theme {
  const brand: Tone = { fill: colors.primary, container: colors.primaryContainer, text: colors.onPrimaryContainer };
  const neutral: Tone = { fill: colors.border, container: colors.surfaceMuted, text: colors.textSecondary };
  return { isDark, colors, tones: { brand, neutral, ...severityTones } };
}

export const LIGHT_THEME: Theme = createTheme(
  false,
  {
    background: '#F9FAFB',
    surface: '#FFFFFF',
    surfaceMuted: '#F3F4F6',
    border: '#E5E7EB',
    text: '#111827',
    textSecondary: '#5B6472',
    primary: '#FA8C4C',
    onPrimary: '#352109',
    primaryContainer: '#FFF0E5',
    onPrimaryContainer: '#B4460E',
    backdrop: 'rgba(17, 24, 39, 0.45)',
    pressedOverlay: 'rgba(17, 24, 39, 0.1)',
  },
  {
    green: { fill: '#16A34A', container: '#DCFCE7', text: '#166534' },
    yellow: { fill: '#EAB308', container: '#FEF9C3', text: '#854D0E' },
    orange: { fill: '#EA580C', container: '#FFEDD5', text: '#9A3412' },
    red: { fill: '#DC2626', container: '#FEE2E2', text: '#B91C1C' },
  },
);

export const DARK_THEME: Theme = createTheme(
  true,
  {
    background: '#141210',
    surface: '#1F1C1A',
    surfaceMuted: '#2A2623',
    border: '#3A3531',
    text: '#FAFAF9',
    textSecondary: '#A8A29E',
    primary: LIGHT_THEME.colors.primary,
    onPrimary: LIGHT_THEME.colors.onPrimary,
    primaryContainer: '#33241A',
    onPrimaryContainer: '#FDA873',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    pressedOverlay: 'rgba(250, 250, 249, 0.14)',
  },
  {
    green: { fill: '#22C55E', container: '#15301F', text: '#86EFAC' },
    yellow: { fill: '#EAB308', container: '#352E0E', text: '#FDE047' },
    orange: { fill: '#F97316', container: '#3F2410', text: '#FDBA74' },
    red: { fill: '#F87171', container: '#421A1A', text: '#FCA5A5' },
  },
);

/** Premium content has this background in both themes. */
export const PREMIUM_GRADIENT = ['#14110D', '#352109', '#8A500F'] as const;

/** Dims the camera image around the scanner's frame, so that the controls over it are legible. */
export const CAMERA_SCRIM = 'rgba(20, 18, 16, 0.62)';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 10, input: 12, button: 14, card: 16, banner: 20, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  button: 52,
  iconTile: 36,
  /** Keeps a column readable on a tablet. */
  maxContentWidth: 640,
} as const;

export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.04)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.14)',
} as const;

// Android cannot select a weight within one custom family, so each weight is its own family.
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

/** How far text grows with the system text size. */
export const MAX_FONT_SCALES = { scrolling: 2, fixed: 1.3 } as const;

export const TEXT_VARIANTS = {
  quantity: { fontFamily: FONTS.extraBold, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  display: { fontFamily: FONTS.extraBold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  key: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 26 },
  section: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  overline: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
