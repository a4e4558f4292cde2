import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';

const WCAG_AA_CONTRAST_RATIO = 4.5;

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({ colors, tones }: Theme) {
  const textColors = [colors.text, ...Object.values(tones).map((tone) => tone.text)];
  const backgrounds = [colors.background, colors.surface, colors.surfaceMuted, colors.primaryContainer];
  return [
    { text: colors.onPrimary, background: colors.primary },
    ...Object.values(tones).map((tone) => ({ text: tone.text, background: tone.container })),
    ...textColors.flatMap((text) => backgrounds.map((background) => ({ text, background }))),
  ];
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, theme) => {
  it('meets WCAG AA for every text colour on each of its backgrounds', () => {
    const failingPairs = listColorPairs(theme).filter(
      ({ text, background }) => getContrastRatio(text, background) < WCAG_AA_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });
});
