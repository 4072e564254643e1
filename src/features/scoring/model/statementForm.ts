import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { FinancialStatementRecord } from '../../../shared/api';

const MIN_FISCAL_YEAR = 2000;

export const INCOME_STATEMENT_FIGURES = ['netSales', 'operatingProfit', 'netProfit', 'depreciation'] as const;
export const BALANCE_SHEET_FIGURES = [
  'currentAssets',
  'totalAssets',
  'currentLiabilities',
  'totalLiabilities',
  'retainedEarnings',
] as const;
export const FIGURE_NAMES = [...INCOME_STATEMENT_FIGURES, ...BALANCE_SHEET_FIGURES];

export type FigureName = (typeof FIGURE_NAMES)[number];

export const SIGNED_FIGURES: readonly FigureName[] = ['operatingProfit', 'netProfit', 'retainedEarnings'];

export type StatementValues = Pick<FinancialStatementRecord, FigureName | 'fiscalYear'>;
export type StatementFormValues = Record<FigureName, number | null> & { fiscalYear: string };

export function buildStatementSchema(
  t: TFunction<'scoring'>,
  currentYear: number,
): z.ZodType<StatementValues, StatementFormValues> {
  const yearMessage = t('form.errors.yearRange', { minimum: MIN_FISCAL_YEAR, maximum: currentYear });
  const fiscalYear = z
    .string()
    .trim()
    .regex(/^\d{4}$/, yearMessage)
    .transform(Number)
    .pipe(z.number().min(MIN_FISCAL_YEAR, yearMessage).max(currentYear, yearMessage));
  // `AmountField` already limits the sign and the magnitude.
  const figure = z
    .number()
    .nullable()
    .pipe(z.number(t('form.errors.required')));

  return z
    .object({
      fiscalYear,
      netSales: figure,
      operatingProfit: figure,
      netProfit: figure,
      depreciation: figure,
      currentAssets: figure,
      totalAssets: figure,
      currentLiabilities: figure,
      totalLiabilities: figure,
      retainedEarnings: figure,
    })
    .check(
      buildSubtotalCheck('currentAssets', 'totalAssets', t('form.errors.currentAssets')),
      buildSubtotalCheck('currentLiabilities', 'totalLiabilities', t('form.errors.currentLiabilities')),
    );
}

function buildSubtotalCheck(subtotalName: FigureName, totalName: FigureName, message: string) {
  return z.refine<StatementValues>((values) => values[subtotalName] <= values[totalName], {
    path: [subtotalName],
    error: message,
    // By default, zod skips an object's checks while any of its fields is invalid.
    when: ({ issues }) => !issues.some(({ path }) => path?.[0] === subtotalName || path?.[0] === totalName),
  });
}

export function buildFormValues(fiscalYear: number, figures?: StatementValues): StatementFormValues {
  const figureEntries = FIGURE_NAMES.map((name) => [name, figures?.[name] ?? null]);
  return { ...Object.fromEntries(figureEntries), fiscalYear: String(fiscalYear) };
}

/** Returns the latest completed year that has no statement. */
export function suggestFiscalYear(statements: readonly StatementValues[], currentYear: number): number {
  const enteredYears = new Set(statements.map(({ fiscalYear }) => fiscalYear));
  let year = currentYear - 1;
  while (enteredYears.has(year)) {
    year -= 1;
  }
  return year;
}
