import { parseAmount } from '../../lib';

/** Whether `text` is `previousText` with one character typed or deleted, or was typed over all of it. */
export function isKeystroke(previousText: string, text: string): boolean {
  if (text.length <= 1) {
    return true;
  }
  const [shorterText, longerText] =
    text.length < previousText.length ? [text, previousText] : [previousText, text];
  return (
    longerText.length === shorterText.length + 1 &&
    longerText
      .split('')
      .some((_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText)
  );
}

/** Reads the digits of `text` as cents. Returns null once the user has deleted the last significant digit. */
export function readTypedCents(previousText: string, text: string): number | null {
  const digits = text.replace(/\D/g, '');
  const cents = Number(digits);
  const isBackspace = previousText.startsWith(text);
  return digits === '' || (cents === 0 && isBackspace) ? null : cents;
}

/** Reads the text pasted beside or over `previousText` as reais. Returns null when it is not an amount. */
export function readPastedCents(previousText: string, text: string): number | null {
  return parseAmount(text) ?? parseAmount(text.replace(previousText, ''));
}
