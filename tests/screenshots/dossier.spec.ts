import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { SECTION_KEYS, type SectionKey } from '../../src/features/committees/model/sections';
import type { AgendaItemRecord } from '../../src/shared/api';
import { expectSectionAtTop } from '../e2e/support/dossier';
import { signInToPreview } from '../e2e/support/sessions';
import { buildRatios } from '../support/evaluations';
import { test } from './support/fixtures';
import { editSyncPages } from './support/syncPages';

const OPEN_ITEM_NAME = 'Plásticos Guaíra';
const LONG_NAME =
  'Companhia Industrial de Embalagens Plásticas e Derivados Petroquímicos do Vale do Guaíra SA';

function overrideOpenItem(page: Page, overrides: Partial<AgendaItemRecord>): Promise<void> {
  return editSyncPages(page, ({ agendaItems }) => ({
    agendaItems: agendaItems.map((item) =>
      item.companyName === OPEN_ITEM_NAME ? { ...item, ...overrides } : item,
    ),
  }));
}

async function openItemAwaitingVote(page: Page, t: TFunction) {
  await signInToPreview(page, 'member');
  await page.getByRole('button', { name: t('committees:votePrompt.title') }).click();
}

async function openCommitteesTab(page: Page, t: TFunction, username: string) {
  await signInToPreview(page, username);
  await page.getByRole('tab', { name: t('committees:title') }).click();
}

async function selectSection(page: Page, t: TFunction, key: SectionKey) {
  await page.getByRole('tab', { name: t(`agendaItem:sections.${key}`) }).click();
  await expectSectionAtTop(page, key);
}

test('dossier sections', async ({ page, t, captureScreen }) => {
  await openItemAwaitingVote(page, t);
  for (const key of SECTION_KEYS) {
    await selectSection(page, t, key);
    await captureScreen(`agenda-item-${key}`);
  }

  await page.getByRole('radio', { name: t('agendaItem:vote.choices.approve') }).click();
  await captureScreen('agenda-item-vote-confirmation');

  await page.getByRole('button', { name: t('cancel') }).click();
  await page.getByRole('button', { name: t('scoring:methodology.showAll') }).click();
  await selectSection(page, t, 'risk');
  await captureScreen('agenda-item-methodology');

  await page.getByRole('button', { name: t('scoring:table.showFigures') }).click();
  await page.getByText(t('scoring:table.hideFigures')).evaluate((element) => element.scrollIntoView());
  await captureScreen('agenda-item-figures');

  await page.context().setOffline(true);
  await page.getByLabel(t('agendaItem:vote.comment')).fill('Com as injetoras em garantia.');
  await selectSection(page, t, 'decision');
  await captureScreen('agenda-item-offline');
});

test('dossier with extreme values and late changes', async ({ page, t, captureScreen }) => {
  await overrideOpenItem(page, {
    companyName: LONG_NAME,
    requestedAmount: 1_000_000_000_00,
    frozenAt: '2020-01-01T12:00:00Z',
    ratios: buildRatios({
      2017: 0.21,
      2018: -0.34,
      2019: -1.12,
      2020: null,
      2021: 0.08,
      2023: 0.45,
      2024: 0.62,
      2025: -0.15,
    }),
  });
  await openItemAwaitingVote(page, t);
  for (const key of ['client', 'photos', 'financial', 'documents'] as const) {
    await selectSection(page, t, key);
    await captureScreen(`agenda-item-extreme-${key}`);
  }
});

test('pending evaluation and the statement form', async ({ page, t, captureScreen }) => {
  await openCommitteesTab(page, t, 'member');
  await page.getByText(`${t('committees:itemCount', { count: 3 })} · R$`).click();
  await page.getByText('Hotel Maré Mansa').click();
  await selectSection(page, t, 'financial');
  await captureScreen('agenda-item-pending');

  await page.getByRole('button', { name: t('scoring:statements.add') }).click();
  await captureScreen('statement-form');

  const textsByFigure = [
    ['currentAssets', '9500000'],
    ['totalAssets', '9000000'],
    ['totalLiabilities', '9000000'],
    ['retainedEarnings', '-1000000000'],
  ] as const;
  for (const [name, text] of textsByFigure) {
    await page.getByRole('textbox', { name: t(`scoring:figures.${name}`), exact: true }).fill(text);
  }
  await page.getByRole('button', { name: t('scoring:form.save') }).click();
  await page
    .getByRole('heading', { name: t('scoring:form.balanceSheet') })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen('statement-form-errors');
});

test('decision section for a secretary', async ({ page, t, captureScreen }) => {
  await openCommitteesTab(page, t, 'secretary');
  await page.getByRole('button', { name: t('committees:statuses.in_session') }).click();
  await page.getByText(OPEN_ITEM_NAME).click();
  await selectSection(page, t, 'decision');
  // This section is shorter than the viewport, so the browser loses its position when the viewport grows.
  await page
    .getByTestId('decision-section')
    .evaluate((element) => new ResizeObserver(() => element.scrollIntoView()).observe(element));
  await captureScreen('agenda-item-secretary');
});

test('decision section of a closed meeting', async ({ page, t, captureScreen }) => {
  await openCommitteesTab(page, t, 'member');
  await page.getByRole('tab', { name: t('committees:periods.past') }).click();
  await page.getByRole('button', { name: t('committees:itemCount', { count: 2 }) }).click();
  await page.getByText('Móveis Jequitibá').click();
  await selectSection(page, t, 'decision');
  await captureScreen('agenda-item-closed');
});
