import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'pt-BR', use: { locale: 'pt-BR' } },
  ],
});
