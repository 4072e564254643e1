import type { Page } from '@playwright/test';
import { SERVER_URL } from './environment';
import { submitCredentials } from './sessions';

const LEAD_FILE = [
  'Razão social;CNPJ;Valor solicitado;Produto',
  'Olaria Barro Forte;00.987.654/9901-18;R$ 1.234,56;CCB',
  'Curtume Rio Pardo;1,23E+13;80.000,00;CRA',
].join('\n');

export async function signInToConsole(page: Page, username: string, section: string): Promise<void> {
  await page.goto(SERVER_URL);
  await submitCredentials(page, username);
  await page.getByRole('button', { name: /^(Sign out|Sair)$/ }).waitFor();
  await page.goto(`${SERVER_URL}/console/${section}`);
}

export async function uploadLeadFile(page: Page): Promise<void> {
  const file = { name: 'leads.csv', mimeType: 'text/csv', buffer: Buffer.from(LEAD_FILE) };
  await page.getByLabel(/^(Spreadsheet|Planilha)$/).setInputFiles(file);
  await page.getByRole('button', { name: /Preview import|Ver prévia/ }).click();
  await page.waitForURL('**/imports/*');
}

export async function openFirstRow(page: Page): Promise<void> {
  await page.getByRole('listitem').first().click();
  await page.waitForURL('**/console/*/*');
}

export const CONSOLE_PAGES = [
  { name: 'members', username: 'admin', section: 'members' },
  { name: 'member', username: 'admin', section: 'members', openPage: openFirstRow },
  { name: 'invitation-form', username: 'admin', section: 'members/invitations/new' },
  { name: 'leads', username: 'admin', section: 'leads' },
  { name: 'import-preview', username: 'admin', section: 'leads', openPage: uploadLeadFile },
  { name: 'audit-log', username: 'admin', section: 'audit' },
  { name: 'organization', username: 'admin', section: 'organization' },
  { name: 'credit-analysis', username: 'member', section: 'analysis' },
  { name: 'agenda-item', username: 'member', section: 'analysis', openPage: openFirstRow },
];
