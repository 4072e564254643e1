import moment from 'moment';

const MAX_RATE_BASIS_POINTS = 100_00;
const MAX_TERM_MONTHS = 600;
const DATE_FORMATS = ['D/M/YYYY', 'D/M/YY', 'YYYY/M/D'];

/** Converts "1,85", "1.85" or "1,85% a.m." to basis points. Returns null unless it is a rate up to 100%. */
export function parseMonthlyRate(text: string): number | null {
  const numberText = text.replace(/%|a\.?\s?m\.?/gi, '').trim();
  if (!/^(\d+[.,]?|\d*[.,]\d{1,2}0*)$/.test(numberText)) {
    return null;
  }
  const basisPoints = Math.round(Number(numberText.replace(',', '.')) * 100);
  return basisPoints <= MAX_RATE_BASIS_POINTS ? basisPoints : null;
}

/** Reads "36" or "36 meses". Returns null unless it is a whole number of months from 1 to 600. */
export function parseTermMonths(text: string): number | null {
  const termMonths = Number(/^(\d+)\s*(m[eê]s|meses|months?)?$/i.exec(text.trim())?.[1]);
  return termMonths >= 1 && termMonths <= MAX_TERM_MONTHS ? termMonths : null;
}

/** Converts a day-first or ISO 8601 date to YYYY-MM-DD. Returns null if it is invalid or in the past. */
export function parseValidUntil(text: string): string | null {
  // Strict parsing of D and M refuses a leading zero.
  const normalizedText = text.trim().replace(/[.-]/g, '/').replace(/\b0/g, '');
  const date = moment(normalizedText, DATE_FORMATS, true);
  return date.isSameOrAfter(moment(), 'day') ? date.format('YYYY-MM-DD') : null;
}

/** Inserts the slashes of DD/MM/YYYY, which a number pad lacks. */
export function maskDate(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}
