import i18next from 'i18next';
import { NEW_LEAD_VALUES, type LeadFormValues } from '../model/formValues';
import { formatPhoneNumber } from '../model/phoneNumber';
import { buildLeadSchema } from '../model/schemas';

const REGISTERED_NUMBER = '52998224725';
const VALID_VALUES: LeadFormValues = {
  ...NEW_LEAD_VALUES,
  companyName: 'Transportes Ipê',
  documentNumber: '11.222.333/0001-81',
  requestedAmount: 950_000_00,
};

function parseValues(overrides: Partial<LeadFormValues>, storedPhoneNumber?: string) {
  const schema = buildLeadSchema(i18next.getFixedT('en', 'leads'), {
    isDuplicate: (documentNumber) => documentNumber === REGISTERED_NUMBER,
    storedPhoneNumber,
  });
  return schema.safeParse({ ...VALID_VALUES, ...overrides });
}

test.each<[Partial<LeadFormValues>, object]>([
  [{ companyName: '  Ipê Ltda ' }, { companyName: 'Ipê Ltda' }],
  [{ documentNumber: '12.ABC.345/01DE-35' }, { documentNumber: '12ABC34501DE35' }],
  [{ contactPhone: '(11) 98765-4321' }, { contactPhone: '+5511987654321' }],
  [{ contactPhone: ' ' }, { contactPhone: '' }],
  [{ requestedAmount: 1 }, { requestedAmount: 1 }],
  [{ requestedAmount: 1_000_000_000_00 }, { requestedAmount: 1_000_000_000_00 }],
  [{ stage: 'lost', lostReason: 'Gave up ' }, { lostReason: 'Gave up' }],
  [{ stage: 'proposal', lostReason: 'Gave up' }, { lostReason: null }],
])('converts %j to %j', (overrides, expectedFields) => {
  expect(parseValues(overrides).data).toMatchObject(expectedFields);
});

test.each<[string, keyof LeadFormValues, unknown, RegExp]>([
  ['a blank name', 'companyName', '  ', /Enter the company name/],
  ['an overlong name', 'companyName', 'a'.repeat(201), /at most 200 characters/],
  ['a partial number', 'documentNumber', '11.222.333/0001', /11 digits or a CNPJ with 14/],
  ['a symbol in the number', 'documentNumber', '11222333000181_', /Use only digits/],
  ['wrong check digits', 'documentNumber', '11.222.333/0001-80', /check digits/],
  ['a registered number', 'documentNumber', '529.982.247-25', /already registered/],
  ['a missing amount', 'requestedAmount', null, /greater than zero/],
  ['a zero amount', 'requestedAmount', 0, /greater than zero/],
  ['an amount over the limit', 'requestedAmount', 1_000_000_000_01, /1,000,000,000\.00/],
  ['a phone number without an area code', 'contactPhone', '98765-4321', /area code/],
  ['overlong notes', 'notes', 'a'.repeat(10_001), /at most 10,000 characters/],
])('refuses %s', (_description, fieldName, value, expectedMessage) => {
  const result = parseValues({ [fieldName]: value });

  expect(result.error?.issues[0]).toMatchObject({
    path: [fieldName],
    message: expect.stringMatching(expectedMessage),
  });
});

test('reports a missing lost reason together with other errors', () => {
  const result = parseValues({ stage: 'lost', requestedAmount: null });

  expect(result.error?.issues.flatMap((issue) => issue.path)).toEqual(['requestedAmount', 'lostReason']);
});

test('keeps a stored phone number that is no longer valid', () => {
  const storedPhoneNumber = '+551187654321';

  const result = parseValues({ contactPhone: formatPhoneNumber(storedPhoneNumber) }, storedPhoneNumber);

  expect(result.data?.contactPhone).toBe(storedPhoneNumber);
});
