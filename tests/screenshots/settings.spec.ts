import { signInToPreview } from '../e2e/support/sessions';
import { buildLeadCreation, buildTaskCreation } from '../support/changes';
import { test } from './support/fixtures';
import { restartWithOutbox } from './support/storedOutbox';

test('settings of a user with several roles', async ({ page, t, captureScreen }) => {
  await signInToPreview(page, 'multi-role');
  await page.getByRole('tab', { name: t('app:tabs.Settings') }).click();
  await page.getByText(t('outbox:statuses.synced')).waitFor();
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings:signOut.label') }).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  for (const preference of ['language', 'appearance'] as const) {
    await page.getByRole('button', { name: t(`settings:${preference}.label`) }).click();
    await captureScreen(`settings-${preference}`);
    await page.getByRole('button', { name: t('close') }).click();
  }
});

test('signing out offline with unsent work', async ({ page, context, t, captureScreen }) => {
  await signInToPreview(page, 'agent');
  await restartWithOutbox(page, [buildLeadCreation(), buildTaskCreation()]);
  await page.getByRole('tab', { name: t('app:tabs.Settings') }).click();
  await context.setOffline(true);
  await captureScreen('settings-offline');

  await page.getByRole('button', { name: t('settings:signOut.label') }).click();
  await captureScreen('settings-sign-out');
});
