import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { ErrorBody, LeadRecord, VisitRecord } from '../../src/shared/api';
import type { Change } from '../../src/store';
import { signInToApi, signInToPreview } from '../e2e/support/sessions';
import { buildLeadCreation, buildLeadUpdate, buildTaskCreation } from '../support/changes';
import { test } from './support/fixtures';
import { restartWithOutbox } from './support/storedOutbox';

const MEGABYTE = 1024 ** 2;
const LONG_COMPANY_NAME =
  'Cooperativa Agroindustrial dos Produtores de Leite e Derivados do Vale do Jequitinhonha SA';

let lead: LeadRecord;
let visit: VisitRecord;

test.beforeAll(async () => {
  const apiClient = await signInToApi('agent');
  [lead] = (await apiClient.get('/leads/search', { params: { q: 'Metalúrgica Serra Azul' } })).data.items;
  [visit] = (await apiClient.get('/visits', { params: { leadId: lead.id } })).data.items;
});

test.beforeEach(async ({ page, t }) => {
  await signInToPreview(page, 'agent');
  await page.getByRole('tab', { name: t('app:tabs.Settings') }).click();
  await page.getByText(t('outbox:statuses.synced')).waitFor();
});

function markRefused(change: Change, code: string, currentRecord?: ErrorBody['currentRecord']) {
  const status = code === 'version_conflict' ? 'conflict' : 'refused';
  return { ...change, status, lastError: { code, message: '', currentRecord } } as const;
}

function buildDocumentUpload(leadId: string): Change {
  return {
    op: 'uploadDocument',
    recordId: randomUUID(),
    title: 'Balanço 2026',
    payload: { leadId, category: 'financials', title: 'Balanço 2026', fileName: 'balanço-2026.pdf' },
    file: { storageName: 'balance.pdf', mimeType: 'application/pdf', sizeBytes: 2.1 * MEGABYTE },
  };
}

function buildVideoUpload(): Change {
  return {
    op: 'uploadMedia',
    recordId: randomUUID(),
    title: visit.purpose,
    payload: { parentType: 'visit', parentId: visit.id, kind: 'video', fileName: 'prensas.mp4' },
    file: { storageName: 'video.mp4', mimeType: 'video/mp4', sizeBytes: 0.4 * MEGABYTE },
  };
}

async function openPendingUploads(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('app:tabs.Settings') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('outbox:title')}`) }).click();
  await page.getByRole('heading', { name: t('outbox:title') }).waitFor();
}

test('nothing pending', async ({ page, t, captureScreen }) => {
  await openPendingUploads(page, t);
  await captureScreen('pending-uploads-empty');
});

test('sending, then offline', async ({ page, context, t, captureScreen }) => {
  const leadCreation = buildLeadCreation();
  await restartWithOutbox(page, [
    buildVideoUpload(),
    buildDocumentUpload(lead.id),
    leadCreation,
    buildTaskCreation({ leadId: leadCreation.recordId }),
  ]);
  await page.getByText(t('outbox:banner.sending', { count: 4 })).waitFor();
  await captureScreen('banner-sending');

  await openPendingUploads(page, t);
  await captureScreen('pending-uploads-sending');

  await context.setOffline(true);
  await page.getByText(t('outbox:notices.offline')).waitFor();
  await captureScreen('pending-uploads-offline');
});

test('server unreachable', async ({ page, t, captureScreen }) => {
  await page.route(/\/(sync|tasks)(\?|$)/, (route) => route.abort());
  await restartWithOutbox(page, [buildTaskCreation({ leadId: lead.id })]);
  await page.getByText(t('outbox:banner.unreachable', { count: 1 })).waitFor();
  await captureScreen('banner-unreachable');

  await openPendingUploads(page, t);
  await captureScreen('pending-uploads-unreachable');
});

test('a refused file and a conflict', async ({ page, t, captureScreen }) => {
  const leadUpdate = {
    ...buildLeadUpdate(lead.id, { version: 1, notes: 'Prefere 36 meses.' }),
    title: lead.companyName,
  };
  await restartWithOutbox(page, [
    markRefused(buildDocumentUpload(lead.id), 'storage_full'),
    markRefused(leadUpdate, 'version_conflict'),
  ]);
  await page.getByText(t('outbox:banner.attention', { count: 2 })).waitFor();
  await captureScreen('banner-attention');

  await openPendingUploads(page, t);
  await captureScreen('pending-uploads-attention');

  await page.getByText('Balanço 2026').click();
  await captureScreen('pending-uploads-file-details');
});

test('a duplicate lead', async ({ page, t, captureScreen }) => {
  const leadCreation = buildLeadCreation({
    companyName: LONG_COMPANY_NAME,
    requestedAmount: 1_000_000_000_00,
  });
  await restartWithOutbox(page, [
    markRefused(leadCreation, 'duplicate_document_number', lead),
    buildTaskCreation({ leadId: leadCreation.recordId }),
  ]);
  await openPendingUploads(page, t);
  await page.getByText(t('outbox:duplicate.move')).waitFor();
  await captureScreen('pending-uploads-duplicate');

  await page.getByText(LONG_COMPANY_NAME, { exact: true }).last().click();
  await captureScreen('pending-uploads-lead-details');
});

test('work whose lead was deleted', async ({ page, t, captureScreen }) => {
  const deletedLeadId = randomUUID();
  await restartWithOutbox(page, [
    markRefused(buildDocumentUpload(deletedLeadId), 'not_found'),
    markRefused(buildLeadUpdate(deletedLeadId, { version: 1, notes: 'Prefere 36 meses.' }), 'not_found'),
  ]);
  await openPendingUploads(page, t);
  await captureScreen('pending-uploads-lead-deleted');

  await page.getByRole('button', { name: t('outbox:recoveries.move') }).click();
  await captureScreen('pending-uploads-move');
});
