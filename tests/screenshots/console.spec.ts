import { CONSOLE_PAGES, signInToConsole } from '../e2e/support/console';
import { test } from './support/fixtures';

for (const { name, username, section, openPage } of CONSOLE_PAGES) {
  test(`console ${name}`, async ({ page, captureScreen }) => {
    await signInToConsole(page, username, section);
    await openPage?.(page);
    await captureScreen(`console-${name}`);
  });
}
