import path from 'node:path';
import { defineConfig } from '@playwright/test';
import {
  DATA_DIRECTORY,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './tests/e2e/support/environment';

export default defineConfig({
  testDir: 'tests/e2e',
  // The tests share one server and its database.
  workers: 1,
  // The first page load waits for Metro to bundle the preview.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    ignoreHTTPSErrors: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: [
    {
      command: `rm -rf "${DATA_DIRECTORY}" && .venv/bin/python -m dev --port ${SERVER_PORT} --data-directory "${DATA_DIRECTORY}" --preview-origin ${PREVIEW_URL}`,
      cwd: path.join(__dirname, 'server'),
      url: `${SERVER_URL}/health`,
      ignoreHTTPSErrors: true,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start dev/preview --web --localhost --port ${PREVIEW_PORT}`,
      cwd: __dirname,
      env: { EXPO_PUBLIC_SERVER_URL: SERVER_URL, BROWSER: 'none' },
      port: PREVIEW_PORT,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
