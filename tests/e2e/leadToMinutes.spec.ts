import { expect, test, type Browser, type Page } from '@playwright/test';
import { signInToPreview } from './support/sessions';

const COMPANY_NAME = 'Curtume Pedra Branca';
// The next seeded meeting has three items before this lead joins it.
const MEETING_PATTERN = /4 (agenda )?items/;

async function openSignedInPage(browser: Browser, username: string): Promise<Page> {
  const page = await browser.newPage();
  await signInToPreview(page, username);
  return page;
}

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('a lead goes from prospect to a win recorded in the minutes', async ({ browser }) => {
  const agentPage = await openSignedInPage(browser, 'agent2');
  const secretaryPage = await openSignedInPage(browser, 'secretary');
  const voterPage = await openSignedInPage(browser, 'member2');

  await test.step('the agent creates a lead and sends it to committee', async () => {
    await agentPage.getByRole('tab', { name: 'Funnel' }).click();
    await clickButton(agentPage, 'New lead');
    await agentPage.getByLabel('Company name').fill(COMPANY_NAME);
    await agentPage.getByLabel('CNPJ or CPF').fill('12.abc.345/01de-35');
    await agentPage.getByLabel('Requested amount').fill('R$ 750.000,00');
    await clickButton(agentPage, 'Save lead');
    await clickButton(agentPage, 'Send to committee');
    await clickButton(agentPage, 'Send');

    await expect(agentPage.getByRole('button', { name: 'Withdraw from committee' })).toBeVisible();
  });

  await test.step('the secretary starts the meeting and marks attendance', async () => {
    await secretaryPage.getByRole('tab', { name: 'Committees' }).click();
    await clickButton(secretaryPage, MEETING_PATTERN);
    await clickButton(secretaryPage, 'Start meeting');
    await clickButton(secretaryPage, 'Start');
    for (const name of ['Bruno Lima', 'Denise Faria', 'Rita Gomes']) {
      await secretaryPage.getByRole('checkbox', { name }).click();
    }

    await expect(secretaryPage.getByText('3 voters present · quorum is 3')).toBeVisible();
  });

  await test.step('a member votes', async () => {
    await voterPage.getByRole('tab', { name: 'Committees' }).click();
    await clickButton(voterPage, MEETING_PATTERN);
    await clickButton(voterPage, new RegExp(COMPANY_NAME));
    await voterPage.getByRole('tab', { name: 'Decision' }).click();
    await voterPage.getByRole('radio', { name: 'Approve' }).click();
    await clickButton(voterPage, 'Confirm');

    await expect(secretaryPage.getByRole('img', { name: '1 approve, 0 reject, 0 abstain' })).toBeVisible();
  });

  await test.step('the secretary approves with terms and closes the meeting', async () => {
    await clickButton(secretaryPage, `Decide: ${COMPANY_NAME}`);
    await secretaryPage.getByRole('radio', { name: 'Approve' }).click();
    await secretaryPage.getByLabel('Approved amount').fill('700000');
    await secretaryPage.getByLabel('Monthly rate').fill('1,85');
    await clickButton(secretaryPage, 'Record decision');
    await secretaryPage.getByRole('dialog').waitFor({ state: 'hidden' });
    await secretaryPage.getByRole('textbox', { name: 'Minutes' }).fill('Approved with a lower amount.');
    await clickButton(secretaryPage, 'Close meeting');
    await clickButton(secretaryPage, 'Close and lock voting');

    await expect(secretaryPage.getByText('Minutes (PDF)')).toBeVisible();
  });

  await test.step('the agent sees the win, its terms and the extract without refreshing', async () => {
    await expect(agentPage.getByRole('button', { name: 'Stage: Won' })).toBeVisible();
    await expect(agentPage.getByText('The committee approved R$ 700,000.00.')).toBeVisible();

    await agentPage.getByRole('tab', { name: 'Documents' }).click();

    await expect(agentPage.getByText(/Minutes extract/)).toBeVisible();
  });
});
