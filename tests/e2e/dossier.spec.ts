import { expect, test, type Page } from '@playwright/test';
import { expectSectionAtTop } from './support/dossier';
import { signInToPreview } from './support/sessions';

function getMenuTab(page: Page, name: string) {
  return page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name });
}

test.beforeEach(async ({ page }) => {
  await signInToPreview(page, 'member');
  await page.getByRole('button', { name: /Committee in session/ }).click();
  await expect(page.getByRole('heading', { name: 'Methodology' })).not.toBeInViewport();
});

test('tapping Risk scrolls to the section with the score, criteria and methodology', async ({ page }) => {
  const riskSection = page.getByTestId('risk-section');

  await getMenuTab(page, 'Risk').click();

  await expectSectionAtTop(page, 'risk');
  await expect(riskSection.getByRole('img', { name: /^Score \d+ of 1000$/ })).toBeInViewport();
  await expect(riskSection.getByText(/^AI · weight/).first()).toBeInViewport();
  await expect(riskSection.getByRole('heading', { name: 'Methodology' })).toBeInViewport();
});

test('the last section reaches the top of a viewport taller than its content', async ({ page }) => {
  await page.setViewportSize({ width: 430, height: 1400 });

  await getMenuTab(page, 'Decision').click();

  await expectSectionAtTop(page, 'decision');
});

test('scrolling to a section selects it in the menu, which stays in view', async ({ page }) => {
  await page.getByTestId('financial-section').evaluate((element) => element.scrollIntoView());

  await expect(getMenuTab(page, 'Financial')).toHaveAttribute('aria-selected', 'true');
  await expect(getMenuTab(page, 'Financial')).toBeInViewport();
});
