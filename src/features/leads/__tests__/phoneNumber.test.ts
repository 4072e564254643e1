import { formatPhoneNumber, maskPhoneNumber, parsePhoneNumber } from '../model/phoneNumber';

test.each([
  ['(11) 98765-4321', '+5511987654321'],
  ['11 3333-4444', '+551133334444'],
  ['5511987654321', '+5511987654321'],
  ['0 21 11 98765-4321', '+5511987654321'],
  ['\u202A+55 11 98765‑4321\u202C', '+5511987654321'],
  ['Tel.: (11) 98765-4321', '+5511987654321'],
  ['+351 912 345 678', '+351912345678'],
])('parses %j as %s', (text, expectedNumber) => {
  expect(parsePhoneNumber(text)).toBe(expectedNumber);
});

test.each([
  ['no area code', '98765-4321'],
  ['a missing digit', '(11) 98765-432'],
  ['an unassigned area code', '(20) 98765-4321'],
  ['an extension', '(11) 3333-4444 x20'],
  ['an extension in Portuguese', '(11) 3333-4444 ramal 2'],
  ['a second number', '(11) 3333-4444 / 98765-4321'],
])('refuses a number with %s', (_description, text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test.each([
  ['+5511987654321', '(11) 98765-4321'],
  ['+351912345678', '+351 912 345 678'],
  ['', ''],
])('formats %j as %j', (e164Number, expectedText) => {
  expect(formatPhoneNumber(e164Number)).toBe(expectedText);
});

test.each([
  ['formats a typed digit', '(11) 98765', '(11) 987654', '(11) 98765-4'],
  ['formats a pasted number', '', '11987654321', '(11) 98765-4321'],
  ['lets a parenthesis be deleted', '(11)', '(11', '(11'],
  ['does not format text with an extension', '', '1133334444 r. 2', '1133334444 r. 2'],
])('the mask %s', (_description, previousText, text, expectedText) => {
  expect(maskPhoneNumber(text, previousText)).toBe(expectedText);
});
