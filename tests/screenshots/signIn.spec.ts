import { PREVIEW_URL } from '../e2e/support/environment';
import { submitCredentials } from '../e2e/support/sessions';
import { test } from './support/fixtures';

test('sign-in without a membership', async ({ page, t, captureScreen }) => {
  const signInButton = page.getByRole('button', { name: t('auth:signIn') });
  await page.goto(PREVIEW_URL);
  await signInButton.waitFor();
  await captureScreen('sign-in');

  await signInButton.click();
  await page.waitForURL(/authorize/);
  await captureScreen('sign-in-page');

  await submitCredentials(page, 'no-membership');
  await page.getByText(t('errors:membership_required')).waitFor();
  await captureScreen('sign-in-not-authorized');
});
