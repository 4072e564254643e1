import type { Page } from '@playwright/test';
import { createApiClient, getAccount } from '../../support/server/apiClient';
import { createHttpsAgent } from '../../support/server/devServer';
import { DATA_DIRECTORY, PREVIEW_URL, SERVER_URL } from './environment';

/** Fills the server's sign-in page, in either language. */
export async function submitCredentials(page: Page, username: string): Promise<void> {
  const { email, password } = getAccount(username);
  await page.getByLabel(/^E-?mail/).fill(email);
  await page.getByLabel(/^(Password|Senha)/).fill(password);
  await page.keyboard.press('Enter');
}

export async function signInToPreview(page: Page, username: string): Promise<void> {
  await page.goto(PREVIEW_URL);
  await page.getByRole('button', { name: /Sign in with|Entrar com/ }).click();
  await submitCredentials(page, username);
  await page.getByRole('tab', { name: /Today|Hoje/ }).waitFor();
}

export function signInToApi(username: string) {
  return createApiClient({ url: SERVER_URL, httpsAgent: createHttpsAgent(DATA_DIRECTORY) }, username);
}
