import i18next from 'i18next';
import { buildStatement } from '../../../../tests/support/records';
import {
  buildFormValues,
  buildStatementSchema,
  suggestFiscalYear,
  type StatementFormValues,
} from '../model/statementForm';

const CURRENT_YEAR = 2027;

function findFieldErrors(overrides: Partial<StatementFormValues>) {
  const schema = buildStatementSchema(i18next.getFixedT(null, 'scoring'), CURRENT_YEAR);
  const { error } = schema.safeParse({ ...buildFormValues(2025, buildStatement()), ...overrides });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

describe('the statement schema', () => {
  it.each(['2000', '2027', ' 2025 '])('accepts the fiscal year "%s"', (fiscalYear) => {
    expect(findFieldErrors({ fiscalYear })).toEqual({});
  });

  it.each(['', '25', '1999', '2028', '2.025', '31/12/2025'])('refuses the fiscal year "%s"', (fiscalYear) => {
    expect(findFieldErrors({ fiscalYear })).toEqual({ fiscalYear: 'Enter a year from 2000 to 2027.' });
  });

  it('accepts zero sales and liabilities', () => {
    expect(findFieldErrors({ netSales: 0, currentLiabilities: 0, totalLiabilities: 0 })).toEqual({});
  });

  it('refuses current assets above total assets', () => {
    expect(findFieldErrors({ currentAssets: 101, totalAssets: 100 })).toEqual({
      currentAssets: 'Current assets cannot exceed total assets.',
    });
  });

  it('refuses current liabilities above total liabilities', () => {
    expect(findFieldErrors({ currentLiabilities: 101, totalLiabilities: 100 })).toEqual({
      currentLiabilities: 'Current liabilities cannot exceed total liabilities.',
    });
  });

  it('compares a subtotal with its total while another figure is empty', () => {
    expect(findFieldErrors({ netSales: null, currentAssets: 101, totalAssets: 100 })).toHaveProperty(
      'currentAssets',
    );
  });

  it('reports an empty total on that field alone', () => {
    expect(findFieldErrors({ totalAssets: null })).toEqual({
      totalAssets: 'Enter the amount, or 0 if there is none.',
    });
  });
});

test.each([
  { enteredYears: [], expectedYear: 2026 },
  { enteredYears: [2026, 2025], expectedYear: 2024 },
  { enteredYears: [2026, 2024], expectedYear: 2025 },
])('the suggested year after $enteredYears is $expectedYear', ({ enteredYears, expectedYear }) => {
  const statements = enteredYears.map((fiscalYear) => buildStatement({ fiscalYear }));

  expect(suggestFiscalYear(statements, CURRENT_YEAR)).toBe(expectedYear);
});
