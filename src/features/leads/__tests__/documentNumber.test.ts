import {
  hasDocumentNumberFormat,
  hasValidCheckDigits,
  maskDocumentNumber,
  normalizeDocumentNumber,
} from '../model/documentNumber';

test.each([
  ['529.982.247-25', '52998224725'],
  [' 11.222.333/0001-81 ', '11222333000181'],
  ['12.abc.345/01de-35', '12ABC34501DE35'],
])('normalizes %j to %s', (text, expectedNumber) => {
  expect(normalizeDocumentNumber(text)).toBe(expectedNumber);
});

test.each([
  ['a CPF', '52998224725', true],
  ['a CNPJ', '11222333000181', true],
  ['an alphanumeric CNPJ', '12abc34501de35', true],
  ['12 digits', '112223330001', false],
  ['15 digits', '112223330001811', false],
  ['a CPF with a letter', '5299822A725', false],
  ['letters as check digits', '12ABC34501DEAB', false],
  ['a non-ASCII letter whose upper case is ASCII', '12ABC34501Dſ35', false],
])('the format check of %s (%s) returns %s', (_description, text, expectedResult) => {
  expect(hasDocumentNumberFormat(normalizeDocumentNumber(text))).toBe(expectedResult);
});

test.each([
  ['a CPF', '52998224725', true],
  ['a CNPJ', '11222333000181', true],
  ['an alphanumeric CNPJ', '12ABC34501DE35', true],
  ['a wrong first check digit', '52998224715', false],
  ['a wrong second check digit', '11222333000180', false],
  ['a wrong letter', '12ABD34501DE35', false],
  ['one repeated digit', '77777777777', false],
])('the check digit test of %s (%s) returns %s', (_description, documentNumber, expectedResult) => {
  expect(hasValidCheckDigits(documentNumber)).toBe(expectedResult);
});

test.each([
  ['5299', '529.9'],
  ['529.', '529'],
  ['52998224725', '529.982.247-25'],
  ['112.223.330-001', '11.222.333/0001'],
  ['12a', '12.A'],
  ['11.222.333/0001-811', '11.222.333/0001-811'],
])('masks typed %j as %j', (text, expectedText) => {
  expect(maskDocumentNumber(text)).toBe(expectedText);
});

test.each([
  '11222333000181\n',
  'CNPJ: 11.222.333/0001-81',
  'cnpj/MF nº 11.222.333/0001–81',
  '\u202A11 222 333 0001 81\u202C',
])('extracts the number from pasted %j', (text) => {
  expect(maskDocumentNumber(text)).toBe('11.222.333/0001-81');
});

test('does not read a pasted CPF label as the first letters of a CNPJ', () => {
  expect(maskDocumentNumber('CPF-529.982.247-25')).toBe('529.982.247-25');
});

test.each(['!13723705000189', '74600269000145_', '529.982.247-25***', '5,2998224725'])(
  'keeps the invalid characters of %j',
  (text) => {
    expect(maskDocumentNumber(text)).toBe(text);
  },
);
