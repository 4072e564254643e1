import { expect, test, type Page } from '@playwright/test';
import { signInToPreview } from './support/sessions';

function getMenuTab(page: Page, name: string) {
  return page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name });
}

/** Returns the distance in whole pixels between the bottom of the menu and the top of a section. */
async function measureDistanceFromMenu(page: Page, sectionKey: string): Promise<number> {
  const menu = page.getByRole('tablist', { name: 'Sections' });
  const menuBottom = await menu.evaluate((element) => element.getBoundingClientRect().bottom);
  const section = page.getByTestId(`${sectionKey}-section`);
  const sectionTop = await section.evaluate((element) => element.getBoundingClientRect().top);
  return Math.floor(Math.abs(sectionTop - menuBottom));
}

test.beforeEach(async ({ page }) => {
  await signInToPreview(page, 'member');
  await page.getByRole('button', { name: /Committee in session/ }).click();
  await expect(page.getByRole('heading', { name: 'Methodology' })).not.toBeInViewport();
});

test('tapping Risk scrolls to the section with the score, criteria and methodology', async ({ page }) => {
  const riskSection = page.getByTestId('risk-section');

  await getMenuTab(page, 'Risk').click();

  await expect.poll(() => measureDistanceFromMenu(page, 'risk')).toBeLessThanOrEqual(1);
  await expect(riskSection.getByRole('img', { name: /^Score \d+ of 1000$/ })).toBeInViewport();
  await expect(riskSection.getByText(/^AI · weight/).first()).toBeInViewport();
  await expect(riskSection.getByRole('heading', { name: 'Methodology' })).toBeVisible();
});

test('the last section reaches the top of a viewport taller than its content', async ({ page }) => {
  await page.setViewportSize({ width: 430, height: 1400 });

  await getMenuTab(page, 'Decision').click();

  await expect.poll(() => measureDistanceFromMenu(page, 'decision')).toBeLessThanOrEqual(1);
});

test('scrolling to a section selects it in the menu, which stays in view', async ({ page }) => {
  await page.getByTestId('financial-section').evaluate((element) => element.scrollIntoView());

  await expect(getMenuTab(page, 'Financial')).toHaveAttribute('aria-selected', 'true');
  await expect(getMenuTab(page, 'Financial')).toBeInViewport();
});
