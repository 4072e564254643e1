import fc from 'fast-check';
import { applyLanguage } from '../../i18n';
import { formatAmount, formatCompactAmount, formatWholeAmount, parseAmount } from '../amounts';

const convertSpacesToNoBreak = (text: string) => text.replaceAll(' ', '\u00A0');

describe('formatAmount', () => {
  it.each([
    ['pt-BR', 123_456, 'R$ 1.234,56'],
    ['pt-BR', 0, 'R$ 0,00'],
    ['pt-BR', -5, '-R$ 0,05'],
    ['pt-BR', 100_000_000_000, 'R$ 1.000.000.000,00'],
    ['en', 123_456, 'R$ 1,234.56'],
  ] as const)('in %s formats %d cents as %s', (language, cents, expectedText) => {
    applyLanguage(language);

    expect(formatAmount(cents)).toBe(convertSpacesToNoBreak(expectedText));
  });
});

describe('formatWholeAmount', () => {
  it.each([
    [240_000_049, 'R$ 2.400.000'],
    [240_000_050, 'R$ 2.400.001'],
    [-150_000, '-R$ 1.500'],
    [-49, 'R$ 0'],
  ])('rounds %d cents to %s', (cents, expectedText) => {
    applyLanguage('pt-BR');

    expect(formatWholeAmount(cents)).toBe(convertSpacesToNoBreak(expectedText));
  });
});

describe('formatCompactAmount', () => {
  it.each([
    ['pt-BR', 99_900, 'R$ 999'],
    ['pt-BR', 99_950, 'R$ 1 mil'],
    ['pt-BR', 99_994_900, 'R$ 999,9 mil'],
    ['pt-BR', 99_995_000, 'R$ 1 mi'],
    ['pt-BR', 100_000_000_000, 'R$ 1 bi'],
    ['en', 920_000_000, 'R$ 9.2M'],
    ['en', -1_500_000, '-R$ 15K'],
  ] as const)('in %s formats %d cents as %s', (language, cents, expectedText) => {
    applyLanguage(language);

    expect(formatCompactAmount(cents)).toBe(convertSpacesToNoBreak(expectedText));
  });
});

describe('parseAmount', () => {
  it.each([
    ['R$ 1.234,56', 123_456],
    ['R$1,234.56', 123_456],
    [' r$ 750000 ', 75_000_000],
    ['1.234', 123_400],
    ['1,234', 123_400],
    ['1,5', 150],
    ['19.99', 1999],
    ['-R$ 50,00', -5000],
    ['R$ −50', -5000],
    ['(1.200,00)', -120_000],
    ['-0,00', 0],
  ])('reads "%s" as %d cents', (text, expectedCents) => {
    expect(parseAmount(text)).toBe(expectedCents);
  });

  it.each(['', 'R$', 'abc', '1e3', 'US$ 10', '1.23.456', '1.234.56', '0,123', '--5', '9'.repeat(20)])(
    'returns null for "%s"',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  it.each(['en', 'pt-BR'] as const)('inverts formatAmount in %s', (language) => {
    applyLanguage(language);

    fc.assert(
      fc.property(fc.integer({ min: -1e14, max: 1e14 }), (cents) => {
        expect(parseAmount(formatAmount(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});
