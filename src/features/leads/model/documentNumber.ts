// CPF and CNPJ, including the alphanumeric CNPJ of IN RFB 2.229/2024.

const CPF_LENGTH = 11;
const CNPJ_LENGTH = 14;
const SEPARATOR_PATTERN = /[./\-\s]/g;
const DOCUMENT_NUMBER_PATTERN = /^(\d{11}|[0-9A-Z]{12}\d{2})$/;
const PARTIAL_CPF_PATTERN = /^\d{0,11}$/;
const ALPHANUMERIC_PATTERN = /^[0-9A-Z]*$/;
// Text copied from a contract or a chat can have a label, such as "CNPJ/MF nº", typographic dashes and
// invisible formatting characters.
const PASTED_LABEL_PATTERN = /^\s*(CNPJ|CPF)(\/[A-Z]+)?[:.\-\s]+(n\.?[º°]:?)?/i;
const DASH_PATTERN = /\p{Dash_Punctuation}/gu;
const INVISIBLE_CHARACTER_PATTERN = /\p{Format}/gu;

// Weights from right to left.
const CPF_WEIGHTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const CNPJ_WEIGHTS = [2, 3, 4, 5, 6, 7, 8, 9, 2, 3, 4, 5, 6];

// Each separator is keyed by the index of the character that follows it.
const CPF_SEPARATORS: Record<number, string> = { 3: '.', 6: '.', 9: '-' };
const CNPJ_SEPARATORS: Record<number, string> = { 2: '.', 5: '.', 8: '/', 12: '-' };

/** Returns `text` as the server stores it: in upper case, without separators. */
export function normalizeDocumentNumber(text: string): string {
  // Unrestricted, `toUpperCase` would map some non-ASCII letters to valid ASCII ones.
  return text.replace(SEPARATOR_PATTERN, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export function hasValidCharacters(documentNumber: string): boolean {
  return ALPHANUMERIC_PATTERN.test(documentNumber);
}

export function hasDocumentNumberFormat(documentNumber: string): boolean {
  return DOCUMENT_NUMBER_PATTERN.test(documentNumber);
}

/** One repeated digit passes the modulo 11 test but is never issued, so it is invalid too. */
export function hasValidCheckDigits(documentNumber: string): boolean {
  const weights = documentNumber.length === CPF_LENGTH ? CPF_WEIGHTS : CNPJ_WEIGHTS;
  const base = documentNumber.slice(0, -2);
  const expectedNumber = appendCheckDigit(appendCheckDigit(base, weights), weights);
  return documentNumber === expectedNumber && new Set(documentNumber).size > 1;
}

/** True while more characters could complete `text`. That includes 11 digits, which may start a CNPJ. */
export function isPartialDocumentNumber(text: string): boolean {
  const documentNumber = normalizeDocumentNumber(text);
  return hasValidCharacters(documentNumber) && documentNumber.length < CNPJ_LENGTH;
}

/** Adds the separators to a normalized `documentNumber`, which may be partial. */
export function formatDocumentNumber(documentNumber: string): string {
  const separators = PARTIAL_CPF_PATTERN.test(documentNumber) ? CPF_SEPARATORS : CNPJ_SEPARATORS;
  return [...documentNumber].map((character, index) => (separators[index] ?? '') + character).join('');
}

/**
 * Formats typed or pasted `text`. Invalid and excess characters are kept for validation to report,
 * because removing them could yield a valid number that the user did not enter.
 */
export function maskDocumentNumber(text: string): string {
  const plainText = text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(DASH_PATTERN, '-');
  const documentNumber = normalizeDocumentNumber(plainText.replace(PASTED_LABEL_PATTERN, ''));
  return hasValidCharacters(documentNumber) ? formatDocumentNumber(documentNumber) : plainText;
}

function appendCheckDigit(characters: string, weights: number[]): string {
  const values = [...characters].reverse().map((character) => character.charCodeAt(0) - '0'.charCodeAt(0));
  const remainder = values.reduce((sum, value, index) => sum + value * (weights[index] ?? 0), 0) % 11;
  return `${characters}${remainder < 2 ? 0 : 11 - remainder}`;
}
