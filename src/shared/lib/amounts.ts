import i18next from 'i18next';
import { formatDecimal, formatNumber } from './numbers';

/** The highest amount that can be requested or approved. */
export const MAX_AMOUNT_CENTS = 1_000_000_000_00;

const CENTS_PER_REAL = 100;

// Each `minimumReais` is where the next smaller unit would round up to 1,000.
const COMPACT_UNITS = [
  { name: 'billion', reais: 1e9, minimumReais: 999_950_000 },
  { name: 'million', reais: 1e6, minimumReais: 999_950 },
  { name: 'thousand', reais: 1e3, minimumReais: 999.5 },
] as const;

// A separator before three digits groups thousands, and one before one or two digits starts the
// cents, so no text has a different value in the two notations.
const BRAZILIAN_NOTATION = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const ENGLISH_NOTATION = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/;
const NEGATIVE_NOTATION = /^[-−]\s*(.+)$|^\((.+)\)$/;

function addCurrencyPrefix(cents: number, magnitudeText: string): string {
  return `${cents < 0 ? '-' : ''}R$\u00A0${magnitudeText}`;
}

/** "R$ 1.234,56" in Portuguese and "R$ 1,234.56" in English, with a no-break space. */
export function formatAmount(cents: number): string {
  return addCurrencyPrefix(cents, formatDecimal(Math.abs(cents) / CENTS_PER_REAL));
}

/** Rounds to whole reais: "R$ 2.400.000". */
export function formatWholeAmount(cents: number): string {
  const reais = Math.round(Math.abs(cents) / CENTS_PER_REAL);
  return addCurrencyPrefix(reais === 0 ? 0 : cents, formatNumber(reais));
}

/** "R$ 9,2 mi" in Portuguese and "R$ 9.2M" in English. */
export function formatCompactAmount(cents: number): string {
  const reais = Math.abs(cents) / CENTS_PER_REAL;
  const unit = COMPACT_UNITS.find(({ minimumReais }) => reais >= minimumReais);
  if (!unit) {
    return formatWholeAmount(cents);
  }
  const amount = addCurrencyPrefix(cents, formatNumber(reais / unit.reais, 1));
  return i18next.t(`compactAmount.${unit.name}`, { amount });
}

/** Converts `text`, an amount of reais in either notation, to cents. Returns null for any other text. */
export function parseAmount(text: string): number | null {
  const signedText = text.replace(/R\$\s*/i, '').trim();
  const negativeMatch = NEGATIVE_NOTATION.exec(signedText);
  const magnitudeText = negativeMatch?.[1] ?? negativeMatch?.[2] ?? signedText;
  const match = BRAZILIAN_NOTATION.exec(magnitudeText) ?? ENGLISH_NOTATION.exec(magnitudeText);
  if (!match) {
    return null;
  }
  const [, integerPart = '', fractionPart = ''] = match;
  const cents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  if (!Number.isSafeInteger(cents)) {
    return null;
  }
  return negativeMatch && cents > 0 ? -cents : cents;
}
