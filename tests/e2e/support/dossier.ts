import { expect, type Page } from '@playwright/test';
import type { SectionKey } from '../../../src/features/committees/model/sections';

/** Waits until the section starts directly below the section menu. */
export async function expectSectionAtTop(page: Page, sectionKey: SectionKey): Promise<void> {
  await expect.poll(() => measureDistanceFromMenu(page, sectionKey)).toBeLessThan(3);
}

async function measureDistanceFromMenu(page: Page, sectionKey: SectionKey): Promise<number> {
  const menu = page.getByRole('tablist');
  const menuBottom = await menu.evaluate((element) => element.getBoundingClientRect().bottom);
  const section = page.getByTestId(`${sectionKey}-section`);
  const sectionTop = await section.evaluate((element) => element.getBoundingClientRect().top);
  return Math.abs(sectionTop - menuBottom);
}
