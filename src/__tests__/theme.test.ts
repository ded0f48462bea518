import { accentColors, getAccentForeground, themes } from '../theme';

function getLuminance(color) {
  const [red, green, blue] = color.match(/[\da-f]{2}/gi).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'income', 'danger'].flatMap((token) =>
    ['background', 'surface', 'surfaceMuted', 'dangerContainer'].map(
      (background) => [token, background],
    ),
  ),
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['primary', 'primaryContainer'],
  ['onHero', 'hero'],
  ['onHeroSecondary', 'hero'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

const GRAPHIC_PAIRS = [
  ['outline', 'background'],
  ['outline', 'surface'],
  ['heroOutline', 'hero'],
  ['heroAccent', 'hero'],
  ['chartIncome', 'surface'],
  ['chartExpense', 'surface'],
  ['switchTrack', 'surface'],
];

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colors } = themes[scheme];

  it.each(TEXT_PAIRS)('gives %s on %s a 4.5 contrast', (text, background) => {
    expect(
      getContrastRatio(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('gives %s on %s a 3 contrast', (mark, background) => {
    expect(
      getContrastRatio(colors[mark], colors[background]),
    ).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.entries(accentColors))(
    'gives the %s accent a 3 contrast on a surface',
    (_name, color) => {
      expect(
        getContrastRatio(getAccentForeground(color, scheme), colors.surface),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
