import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Change, OutboxEntry } from '../../../src/store';
import { INITIAL_DELIVERY_STATE, isFileEntry } from '../../../src/store/outbox/entry';
import { SERVER_URL } from '../../e2e/support/environment';

type DeliveryState = Pick<OutboxEntry, 'status' | 'lastError'>;

/**
 * Restarts the signed-in preview with `changes` in its outbox. Later writes get no response,
 * so the entries stay queued and the seeded data is unchanged.
 */
export async function restartWithOutbox(
  page: Page,
  changes: (Change & Partial<DeliveryState>)[],
): Promise<void> {
  const createdAt = new Date().toISOString();
  const entries = changes.map((change): OutboxEntry => ({
    ...INITIAL_DELIVERY_STATE,
    ...change,
    id: randomUUID(),
    createdAt,
  }));
  await page.context().route(`${SERVER_URL}/**`, async (route) => {
    if (route.request().method() === 'GET') {
      await route.continue();
    }
  });
  await storeFiles(
    page,
    entries.filter(isFileEntry).map(({ file }) => file.storageName),
  );
  await page.addInitScript((entriesJson) => {
    const storedOutbox = JSON.parse(localStorage.getItem('persist:outbox') ?? '{}');
    localStorage.setItem('persist:outbox', JSON.stringify({ ...storedOutbox, entries: entriesJson }));
  }, JSON.stringify(entries));
  await page.reload();
}

function storeFiles(page: Page, storageNames: string[]): Promise<void> {
  return page.evaluate(async (names) => {
    const request = indexedDB.open('alcada');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    names.forEach((name) => transaction.objectStore('files').put(new Blob([name]), name));
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, storageNames);
}
