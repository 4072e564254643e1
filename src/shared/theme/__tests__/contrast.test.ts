import { THEMES } from '../themes';

// WCAG 2 level AA for text of normal size.
const MIN_CONTRAST_RATIO = 4.5;

function computeLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['backdropTop', 'background', 'card', 'field'] as const;

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors, tones }) => {
  it.each([
    ...SURFACES.map((surface) => ['text', surface] as const),
    ...SURFACES.map((surface) => ['textMuted', surface] as const),
    ['text', 'raisedSurface'],
    ['textPlaceholder', 'field'],
    ['textOnSummary', 'summaryStart'],
    ['textMutedOnSummary', 'summaryStart'],
    ['textOnAccent', 'summaryAccent'],
  ] as const)('%s is readable on %s', (foreground, background) => {
    const ratio = computeContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.entries(tones))(
    'the %s tone is readable on its tint and on every surface',
    (_name, tone) => {
      const backgrounds = [tone.tint, ...SURFACES.map((surface) => colors[surface])];

      const ratios = backgrounds.map((background) => computeContrastRatio(tone.color, background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  it.each([
    ['a primary button label', colors.textOnBrand, tones.brand.color],
    ['a toast message', THEMES.dark.colors.text, colors.toast],
    ['a toast action', THEMES.dark.tones.brand.color, colors.toast],
  ])('%s is readable', (_name, foreground, background) => {
    expect(computeContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
