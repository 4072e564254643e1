import { expect, test } from '@playwright/test';
import { PREVIEW_URL } from './support/environment';
import { submitCredentials } from './support/sessions';

test.use({ ignoreHTTPSErrors: false });

test('a browser that does not trust the development certificate is led through accepting it', async ({
  page,
}) => {
  await page.goto(PREVIEW_URL);

  await page.getByRole('button', { name: 'Open the server page' }).click();
  await page.locator('#details-button').click();
  await page.locator('#proceed-link').click();
  await page.getByRole('button', { name: 'Sign in with your organization' }).click();
  await submitCredentials(page, 'agent');

  await expect(page.getByText('Collect the signed proposal')).toBeVisible();
});
