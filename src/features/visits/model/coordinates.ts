import { formatNumber } from '../../../shared/lib';

export interface Coordinates {
  lat: number;
  lng: number;
}

// Five decimal places are about one meter.
const DECIMAL_PLACES = 5;

// An angle needs a fraction or a degree sign, so that "-23,55" is never read as a pair of integers.
const DEGREES = String.raw`([+-]?)(\d+[.,]\d+|\d+(?=°))°?`;
const MINUTES_AND_SECONDS = String.raw`(?: ?(\d+(?:[.,]\d+)?)')?(?: ?(\d+(?:[.,]\d+)?)")?`;
// L and O are the Portuguese initials of east and west.
const PAIR_PATTERN = new RegExp(
  `^${DEGREES}${MINUTES_AND_SECONDS}(?: ?([NS]))?[ ,;/]+${DEGREES}${MINUTES_AND_SECONDS}(?: ?([EWLO]))?$`,
);
const GROUPS_PER_ANGLE = 5;

// The pin of a map link takes precedence over its viewport or query.
const MAP_PIN_PATTERN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const MAP_POSITION_PATTERN = /(?:[@=]|geo:)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;

/** Reads decimal degrees with points or commas, degrees with minutes and seconds, or a map link. */
export function parseCoordinates(text: string): Coordinates | null {
  const linkMatch = MAP_PIN_PATTERN.exec(text) ?? MAP_POSITION_PATTERN.exec(text);
  const pairText = linkMatch ? `${linkMatch[1]} ${linkMatch[2]}` : normalizePairText(text);
  const groups = PAIR_PATTERN.exec(pairText)?.slice(1);
  if (!groups) {
    return null;
  }
  return {
    lat: convertAngle(groups.slice(0, GROUPS_PER_ANGLE)),
    lng: convertAngle(groups.slice(GROUPS_PER_ANGLE)),
  };
}

export function isWithinRange({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** "-23.55052, -46.63331" in every language, which is what map apps accept. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_PLACES)}, ${lng.toFixed(DECIMAL_PLACES)}`;
}

/** "-23.55052, -46.63331 (±12 m)" */
export function formatLocation(location: Coordinates & { accuracyMeters: number | null }): string {
  const coordinatesText = formatCoordinates(location);
  return location.accuracyMeters === null
    ? coordinatesText
    : `${coordinatesText} (±${formatNumber(Math.ceil(location.accuracyMeters))}\u00A0m)`;
}

function normalizePairText(text: string): string {
  return text
    .toUpperCase()
    .replace(/(LATITUDE|LONGITUDE|LAT|LONG?|LNG)[.:]*|[()]/g, ' ')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function convertAngle([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const magnitude = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  const isNegative = sign === '-' || ['S', 'W', 'O'].includes(hemisphere ?? '');
  return isNegative ? -magnitude : magnitude;
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}
