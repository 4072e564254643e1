import path from 'node:path';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { en } from '../../../src/shared/i18n/en';
import { pt } from '../../../src/shared/i18n/pt';
import { findSeriousViolations } from '../../e2e/support/accessibility';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
// Both lists end with the value that tests run with.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
// The browser and Metro log these when a test goes offline or provokes a refusal.
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|WebSocket|Disconnected from Metro/;

interface Fixtures {
  /** Translates with the app's own strings, in the language of the current project. */
  t: TFunction;
  /** Saves the current screen at each width and colour scheme, and checks it with axe. */
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  t: async ({ locale }, provideFixture) => {
    const resources = { en, 'pt-BR': pt };
    await provideFixture(
      await createInstance().init({
        lng: locale,
        resources,
        defaultNS: 'common',
        interpolation: { escapeValue: false },
      }),
    );
  },

  captureScreen: async ({ page }, provideFixture, { project }) => {
    const loggedWarnings = collectWarnings(page);
    await provideFixture((name) => captureVariants(page, path.join(OUTPUT_DIRECTORY, project.name, name)));
    expect(loggedWarnings).toEqual([]);
  },
});

function collectWarnings(page: Page): string[] {
  const warnings: string[] = [];
  page.on('pageerror', (error) => warnings.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
      warnings.push(message.text());
    }
  });
  return warnings;
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForRendering(page);
      await page.screenshot({
        path: `${pathPrefix}-${colorScheme}-${viewport.width}.png`,
        fullPage: true,
        animations: 'disabled',
      });
    }
    expect.soft(await findSeriousViolations(page), `${pathPrefix}-${colorScheme}`).toEqual([]);
  }
}

/** A measured layout settles over several frames, and the browser is idle only after the last one. */
function waitForRendering(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
    }
  });
}
