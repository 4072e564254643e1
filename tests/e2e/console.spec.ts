import { expect, type Page, test } from '@playwright/test';
import { findSeriousViolations } from './support/accessibility';
import { CONSOLE_PAGES, openFirstRow, signInToConsole, uploadLeadFile } from './support/console';

async function openSignOutConfirmation(page: Page): Promise<void> {
  await signInToConsole(page, 'admin', 'members');
  await page.getByRole('link', { name: /admin@example\.com/ }).click();
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
}

function measureHorizontalOverflow(page: Page): Promise<number> {
  return page.locator('html').evaluate((root) => root.scrollWidth - root.clientWidth);
}

const BROWSER_OPTIONS = [
  { viewport: { width: 1280, height: 800 }, colorScheme: 'light', locale: 'en-US' },
  { viewport: { width: 320, height: 568 }, colorScheme: 'dark', locale: 'pt-BR' },
] as const;

for (const options of BROWSER_OPTIONS) {
  test.describe(`${options.viewport.width} px, ${options.colorScheme}, ${options.locale}`, () => {
    test.use(options);

    for (const { name, username, section, openPage } of CONSOLE_PAGES) {
      test(`${name} is accessible and fits the width`, async ({ page }) => {
        await signInToConsole(page, username, section);

        await openPage?.(page);

        expect(await findSeriousViolations(page)).toEqual([]);
        expect(await measureHorizontalOverflow(page)).toBe(0);
      });
    }
  });
}

test('a copied invitation link opens the account form', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInToConsole(page, 'admin', 'members/invitations/new');
  await page.getByLabel('Email').fill('new-agent@example.com');
  await page.getByRole('button', { name: 'Create invitation' }).click();

  await page.getByRole('button', { name: 'Copy link' }).click();
  await page.getByRole('button', { name: 'Copied' }).waitFor();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
});

test('cancelling a confirmation changes nothing', async ({ page }) => {
  await openSignOutConfirmation(page);

  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('link', { name: 'Members' }).click();

  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
});

test('signing out everywhere ends the console session too', async ({ page }) => {
  await openSignOutConfirmation(page);

  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an import adds the valid row and explains the other', async ({ page }) => {
  await signInToConsole(page, 'admin', 'leads');
  await uploadLeadFile(page);

  await page.getByLabel('Owner of the new leads').selectOption({ label: 'Ana Souza' });
  await page.getByRole('button', { name: 'Import 1 lead' }).click();

  await expect(page.getByRole('status')).toHaveText('1 lead imported.');
  await expect(page.getByRole('listitem')).toContainText('Excel turned the number into scientific notation');
});

test('the export downloads as a dated workbook', async ({ page }) => {
  await signInToConsole(page, 'admin', 'leads');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Export to Excel' }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/^leads-\d{4}-\d\d-\d\d\.xlsx$/);
});

test('a member adds an analyst criterion', async ({ page }) => {
  await signInToConsole(page, 'member', 'analysis');
  await openFirstRow(page);

  await page.getByLabel('Criterion').fill('Environmental licence');
  await page.getByLabel('Attention').check();
  await page.getByLabel('Rationale').fill('Expires in March.');
  await page.getByRole('button', { name: 'Add criterion' }).click();

  await expect(page.getByRole('article').filter({ hasText: 'Environmental licence' })).toContainText(
    'Attention',
  );
});
