import { getLanguage } from '../i18n';

const BYTES_PER_KILOBYTE = 1024;

// Constructing a formatter calls into the platform on Hermes, which is too slow to do for each row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(minimumFractionDigits: number, maximumFractionDigits: number): Intl.NumberFormat {
  const language = getLanguage();
  const cacheKey = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

/** Intl formats a negative `value` that rounds to zero as "-0". */
function dropNegativeZero(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits)) === 0 ? 0 : value;
}

/** Formats `value` without trailing zeros: "1.500", "9,2". */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return getNumberFormat(0, maximumFractionDigits).format(dropNegativeZero(value, maximumFractionDigits));
}

/** Formats `value` with exactly `fractionDigits` decimals: "1,40". */
export function formatDecimal(value: number, fractionDigits = 2): string {
  return getNumberFormat(fractionDigits, fractionDigits).format(dropNegativeZero(value, fractionDigits));
}

/** Formats a `ratio` of 0.094 as "9,4%". */
export function formatPercent(ratio: number, fractionDigits = 1): string {
  return `${formatDecimal(ratio * 100, fractionDigits)}%`;
}

/** Formats 185 as "1,85%". */
export function formatBasisPoints(basisPoints: number): string {
  return `${formatDecimal(basisPoints / 100)}%`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) {
    return `${kilobytes}\u00A0KB`;
  }
  return `${formatNumber(sizeBytes / BYTES_PER_KILOBYTE ** 2, 1)}\u00A0MB`;
}
