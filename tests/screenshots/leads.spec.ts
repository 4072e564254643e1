import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { signInToPreview } from '../e2e/support/sessions';
import { test } from './support/fixtures';
import { editSyncPages } from './support/syncPages';

const PROSPECT_NAME = 'Laticínios Vale Verde Ltda';
const LONG_NAME =
  'Cooperativa Agroindustrial dos Produtores de Café e Cereais do Vale do São Francisco Ltda.';
const REGISTERED_NUMBER = '12ABC34501DE35';

async function openFunnel(page: Page, t: TFunction, username = 'agent'): Promise<void> {
  await signInToPreview(page, username);
  await page.getByRole('tab', { name: t('app:tabs.Funnel') }).click();
}

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Makes one prospect the newest lead, with the longest name, the highest amount and `REGISTERED_NUMBER`. */
async function stubLargestLead(page: Page): Promise<void> {
  const overrides = {
    companyName: LONG_NAME,
    documentNumber: REGISTERED_NUMBER,
    requestedAmount: 1_000_000_000_00,
    updatedAt: new Date().toISOString(),
  };
  await editSyncPages(page, ({ leads }) => ({
    leads: leads.map((lead) => (lead.companyName === PROSPECT_NAME ? { ...lead, ...overrides } : lead)),
  }));
}

async function openEditForm(page: Page, t: TFunction, companyName: string): Promise<void> {
  await openFunnel(page, t);
  await page.getByRole('tabpanel').getByText(companyName).click();
  await clickButton(page, t('moreActions'));
  await clickButton(page, t('leadDetail:actions.edit'));
  await page.getByLabel(t('leads:fields.companyName')).waitFor();
}

test('funnel of an agent', async ({ page, t, captureScreen }) => {
  await openFunnel(page, t);
  await page.getByText(PROSPECT_NAME).last().waitFor();
  await captureScreen('funnel');

  await page.getByRole('tabpanel', { name: t('leads:stages.prospect') }).hover();
  await page.mouse.wheel(0, 200);
  await page.getByRole('group', { name: t('funnel:summary.inCommittee') }).waitFor({ state: 'hidden' });
  await captureScreen('funnel-scrolled');

  await clickButton(page, t('funnel:filter.title'));
  await page.getByRole('radio', { name: 'CRI' }).click();
  await captureScreen('funnel-filter');

  await clickButton(page, t('close'));
  await page.getByRole('tab', { name: t('leads:stages.client') }).click();
  await captureScreen('funnel-empty-column');
});

test('funnel of a committee member', async ({ page, t, captureScreen }) => {
  await stubLargestLead(page);
  await openFunnel(page, t, 'member');
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen('funnel-read-only');
});

test('funnel of an empty organization', async ({ page, t, captureScreen }) => {
  await openFunnel(page, t, 'empty-org-agent');
  await page.getByText(t('funnel:empty.noLeads.title')).waitFor();
  await captureScreen('funnel-empty');
});

test('funnel with a filter that matches nothing', async ({ page, t, captureScreen }) => {
  await openFunnel(page, t, 'multi-role');
  await clickButton(page, t('funnel:filter.title'));
  await page.getByRole('radio', { name: 'CRI' }).click();
  await clickButton(page, t('close'));
  await page.getByText(t('funnel:empty.noMatches.title')).waitFor();
  await captureScreen('funnel-no-matches');
});

test('stage picker', async ({ page, context, t, captureScreen }) => {
  await stubLargestLead(page);
  await openFunnel(page, t);
  await clickButton(page, t('funnel:card.moveButton', { name: LONG_NAME }));
  await captureScreen('stage-picker');

  await clickButton(page, t('leads:stagePicker.requiresReason'));
  await page.getByRole('radio', { name: t('leads:lostReason.common.rate') }).click();
  await captureScreen('stage-picker-lost-reason');

  await context.setOffline(true);
  await clickButton(page, t('leads:lostReason.confirm'));
  await page.getByRole('tab', { name: t('leads:stages.lost') }).click();
  await captureScreen('funnel-moved-offline');

  await page
    .getByRole('tab', { name: t('leads:stages.committee') })
    .first()
    .click();
  await page
    .getByRole('tabpanel', { name: t('leads:stages.committee') })
    .getByRole('button')
    .nth(1)
    .click();
  await captureScreen('stage-picker-locked');
});

test('search', async ({ page, t, captureScreen }) => {
  const searchField = page.getByRole('textbox', { name: t('leads:search.field') });
  await stubLargestLead(page);
  await openFunnel(page, t);
  await clickButton(page, t('leads:search.title'));
  await page.getByText(t('leads:search.recent')).waitFor();
  await captureScreen('search');

  await searchField.fill('ria');
  await captureScreen('search-results');

  await searchField.fill('inexistente');
  await captureScreen('search-no-matches');
});

test('new lead form', async ({ page, t, captureScreen }) => {
  const documentNumberField = page.getByLabel(t('leads:fields.documentNumber'));
  await stubLargestLead(page);
  await openFunnel(page, t);
  await clickButton(page, t('leads:form.newTitle'));
  await captureScreen('lead-form');

  await documentNumberField.fill('11222333000180');
  await clickButton(page, t('leads:form.save'));
  await captureScreen('lead-form-errors');

  await page.getByLabel(t('leads:fields.companyName')).fill('Serra Azul Metais');
  await page.getByLabel(t('leads:fields.requestedAmount')).fill('750000');
  await documentNumberField.fill(REGISTERED_NUMBER);
  await captureScreen('lead-form-duplicate');

  await page.getByRole('radio', { name: t('leads:stages.lost') }).click();
  await page.getByLabel(t('leads:fields.contactPhone')).pressSequentially('11987654321');
  await page.getByLabel(t('leads:fields.notes')).click();
  await captureScreen('lead-form-contact');
});

test('form of a lead in committee', async ({ page, t, captureScreen }) => {
  await openEditForm(page, t, 'Plásticos Guaíra');
  await captureScreen('lead-form-locked');
});

test('review of a conflicting lead edit', async ({ page, t, captureScreen }) => {
  await openEditForm(page, t, PROSPECT_NAME);
  await page.route('**/leads/*', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), version: 0 } }),
  );
  await page.getByRole('radio', { name: 'CRA' }).click();
  await page.getByRole('textbox', { name: t('leads:fields.notes') }).fill('Prefere visitas pela manhã.');
  await clickButton(page, t('leads:form.save'));
  await clickButton(page, t('outbox:banner.attention', { count: 1 }));
  await clickButton(page, t('outbox:recoveries.review'));
  await page.getByText(t('leads:review.title')).waitFor();
  await captureScreen('lead-form-review');
});

test('lead picker', async ({ page, t, captureScreen }) => {
  await signInToPreview(page, 'agent');
  await clickButton(page, t('today:addTask'));
  await clickButton(page, t('tasks:form.lead'));
  await page.getByRole('dialog').getByText('Plásticos Guaíra').waitFor();
  await captureScreen('lead-picker');
});
