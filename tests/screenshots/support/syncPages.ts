import type { Page } from '@playwright/test';
import type { SyncPage } from '../../../src/shared/api/schema';

/** Changes the records that the app downloads, and leaves the seeded database as it is. */
export async function editSyncPages(
  page: Page,
  getOverrides: (syncPage: SyncPage) => Partial<SyncPage>,
): Promise<void> {
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch();
    const syncPage: SyncPage = await response.json();
    await route.fulfill({ response, json: { ...syncPage, ...getOverrides(syncPage) } });
  });
}
