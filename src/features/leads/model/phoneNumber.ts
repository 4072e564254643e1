// The `min` metadata accepts a number without its area code, and the `mobile` metadata refuses landlines.
import { formatIncompletePhoneNumber, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'BR';
const MOBILE_DIGIT_COUNT = 11;
const DIALING_PREFIX_PATTERN = /^\W*(\+|0|55)/;
const MASKABLE_TEXT_PATTERN = /^[\d\s()+.-]*$/;

/** Returns `text` as E.164, or null unless it is one valid number. E.164 cannot hold an extension. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

/** Formats a Brazilian `e164Number` as "(11) 98765-4321", and any other with its country code. */
export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) {
    return e164Number;
  }
  return phoneNumber.country === DEFAULT_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** True while more digits could complete `text`. After a dialing prefix, the final length is unknown. */
export function isPartialPhoneNumber(text: string): boolean {
  return DIALING_PREFIX_PATTERN.test(text) || parseDigits(text).length < MOBILE_DIGIT_COUNT;
}

export function maskPhoneNumber(text: string, previousText: string): string {
  // Formatting would restore a deleted parenthesis, or join an extension or a second number to the first.
  const isSeparatorDeletion =
    text.length === previousText.length - 1 && parseDigits(text) === parseDigits(previousText);
  if (isSeparatorDeletion || !MASKABLE_TEXT_PATTERN.test(text)) {
    return text;
  }
  return formatIncompletePhoneNumber(text, DEFAULT_COUNTRY);
}
