import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { signInToPreview } from '../e2e/support/sessions';
import { test } from './support/fixtures';
import { editSyncPages } from './support/syncPages';

const LONG_NAME =
  'Companhia Brasileira de Distribuição de Máquinas e Implementos Agrícolas do Centro-Sul S.A.';

async function openSearch(page: Page, t: TFunction, username: string): Promise<void> {
  await signInToPreview(page, username);
  await page.getByRole('tab', { name: t('app:tabs.Funnel') }).click();
  await page.getByRole('button', { name: t('leads:search.title') }).click();
}

async function openLead(page: Page, t: TFunction, companyName: string): Promise<void> {
  await page.getByRole('textbox', { name: t('leads:search.field') }).fill(companyName);
  await page.getByRole('button', { name: companyName }).click();
  await page.getByRole('heading', { name: companyName }).waitFor();
}

async function showTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.click();
  await tab.evaluate((element) => element.scrollIntoView());
}

test('a lead in progress', async ({ page, t, captureScreen }) => {
  await openSearch(page, t, 'agent');
  await openLead(page, t, 'Metalúrgica Serra Azul');
  await captureScreen('lead');

  await showTab(page, t('leadDetail:tabs.activity'));
  await captureScreen('lead-activity');
  await showTab(page, t('leadDetail:tabs.committee'));
  await captureScreen('lead-dossier');

  await page.getByRole('button', { name: t('moreActions') }).click();
  await captureScreen('lead-menu');
});

test('a lead in committee', async ({ page, t, captureScreen }) => {
  await openSearch(page, t, 'agent');
  await openLead(page, t, 'Plásticos Guaíra');
  await captureScreen('lead-in-committee');

  await showTab(page, t('leadDetail:tabs.committee'));
  await captureScreen('lead-open-item');
});

test('a lead won in committee', async ({ page, t, captureScreen }) => {
  await openSearch(page, t, 'agent');
  await openLead(page, t, 'Móveis Jequitibá');
  await captureScreen('lead-won');

  await page.getByRole('button', { name: t('leadDetail:outcome.showTerms') }).click();
  await captureScreen('lead-terms');
});

test('closed leads, read by a committee member', async ({ page, t, captureScreen }) => {
  await openSearch(page, t, 'member');
  await openLead(page, t, 'Farmácias Vida Plena');
  await captureScreen('lead-won-by-owner');

  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await openLead(page, t, 'Frigorífico Pampa Alto');
  await captureScreen('lead-lost');
  await showTab(page, t('leadDetail:tabs.committee'));
  await captureScreen('lead-committee-history');
});

test('a lead with long values, a refused change and no connection', async ({
  page,
  context,
  t,
  captureScreen,
}) => {
  const overrides = {
    companyName: LONG_NAME,
    requestedAmount: 1_000_000_000_00,
    notes: `${LONG_NAME} `.repeat(3),
  };
  await editSyncPages(page, ({ leads }) => ({
    leads: leads.map((lead) =>
      lead.companyName === 'Embalagens Rio Claro' ? { ...lead, ...overrides } : lead,
    ),
  }));
  await page.route('**/leads/*', (route) =>
    route.fulfill({ status: 403, json: { code: 'owner_required', message: '' } }),
  );
  await openSearch(page, t, 'agent');
  await openLead(page, t, LONG_NAME);
  await page.getByRole('button', { name: t('leads:stages.prospect') }).click();
  await page.getByRole('button', { name: t('leads:stages.qualified') }).click();
  await page.getByText(t('leadDetail:syncFailure.review')).waitFor();
  // The toast that reports the refusal quotes the name, and covers the header until it leaves.
  await page.getByText(`“${LONG_NAME}”`).waitFor({ state: 'hidden' });
  await context.setOffline(true);
  await captureScreen('lead-sync-failure');

  await showTab(page, t('leadDetail:tabs.activity'));
  await captureScreen('lead-no-activity');
});
