import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { MediaItemRecord } from '../../src/shared/api';
import { signInToApi, signInToPreview } from '../e2e/support/sessions';
import { SAMPLE_PDF } from '../support/device/sampleFiles';
import { buildMediaItem } from '../support/records';
import { test } from './support/fixtures';
import { editSyncPages } from './support/syncPages';

const LONG_NAME = 'Companhia Brasileira de Distribuição, Logística Integrada e Armazéns Gerais do Sul Ltda.';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function openCommittees(page: Page, t: TFunction, username: string): Promise<void> {
  await signInToPreview(page, username);
  await page.getByRole('tab', { name: t('committees:title') }).click();
}

async function openMeetingInSession(page: Page, t: TFunction, username: string): Promise<void> {
  await openCommittees(page, t, username);
  await pressButton(page, new RegExp(t('committees:statuses.in_session')));
  await page.getByRole('checkbox', { name: 'Bruno Lima' }).waitFor();
}

function buildAttachments(committeeId: string): MediaItemRecord[] {
  const parent = { parentType: 'meeting', parentId: committeeId } as const;
  return [
    buildMediaItem({ ...parent, kind: 'audio', durationSec: 600 }),
    buildMediaItem({ ...parent, kind: 'audio', durationSec: null }),
    buildMediaItem({
      ...parent,
      kind: 'file',
      fileName: 'Parecer jurídico.pdf',
      mimeType: 'application/pdf',
    }),
  ];
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('committees and a scheduled meeting', async ({ page, t, captureScreen }) => {
  await openCommittees(page, t, 'secretary');
  const meetingRow = page.getByRole('button', { name: `, ${t('committees:itemCount', { count: 3 })}` });
  await meetingRow.waitFor();
  await captureScreen('committees');

  await pressButton(page, t('committees:schedule.title'));
  await captureScreen('committees-schedule');

  await pressButton(page, t('close'));
  await meetingRow.click();
  await captureScreen('meeting-scheduled');

  await pressButton(page, t('meeting:agenda.edit'));
  await captureScreen('meeting-agenda-editor');
});

test('committees without meetings', async ({ page, t, captureScreen }) => {
  await openCommittees(page, t, 'empty-org-agent');
  await page.getByText(t('committees:empty.upcomingTitle')).waitFor();
  await captureScreen('committees-empty');
});

test('past meetings', async ({ page, t, captureScreen }) => {
  await editSyncPages(page, ({ committees }) => ({
    committees: committees.map((committee) =>
      committee.status === 'scheduled'
        ? { ...committee, status: 'closed', cancelledAt: new Date().toISOString() }
        : committee,
    ),
    mediaItems: committees.filter(({ closedAt }) => closedAt).flatMap(({ id }) => buildAttachments(id)),
  }));
  await openCommittees(page, t, 'member');
  await page.getByRole('tab', { name: t('committees:periods.past') }).click();
  await page.getByText(t('committees:statuses.cancelled')).first().waitFor();
  await captureScreen('committees-past');

  await pressButton(page, new RegExp(t('committees:statuses.cancelled')));
  await captureScreen('meeting-cancelled');

  await pressButton(page, t('back'));
  await pressButton(page, new RegExp(t('committees:itemCount', { count: 2 })));
  await captureScreen('meeting-closed');

  await scrollToTop(page.getByRole('heading', { name: t('recording:title') }));
  await captureScreen('meeting-closed-attachments');
});

test('a meeting with a long name and the largest amount, as an agent', async ({ page, t, captureScreen }) => {
  await editSyncPages(page, ({ agendaItems }) => ({
    agendaItems: agendaItems.map((item) =>
      item.order === 2 ? { ...item, companyName: LONG_NAME, requestedAmount: 1_000_000_000_00 } : item,
    ),
  }));
  await openMeetingInSession(page, t, 'agent');
  await captureScreen('meeting-agent');

  await scrollToTop(page.getByRole('heading', { name: t('meeting:agenda.title') }));
  await captureScreen('meeting-agent-agenda');
});

test('deciding and closing', async ({ page, t, captureScreen }) => {
  await editSyncPages(page, ({ committees }) => ({
    committees: committees.filter(({ status }) => status !== 'scheduled'),
  }));
  await openMeetingInSession(page, t, 'secretary');
  await captureScreen('meeting-in-session');

  await pressButton(page, `${t('meeting:decision.action')}: Plásticos Guaíra`);
  await page.getByRole('radio', { name: t('meeting:decision.choices.rejected') }).click();
  await pressButton(page, t('meeting:decision.submit'));
  await captureScreen('meeting-decision-rejection');

  await page.getByRole('radio', { name: t('meeting:decision.choices.approved') }).click();
  await page.getByLabel(t('meeting:decision.justification')).fill('Voto de qualidade da presidência.');
  await page.getByLabel(t('meeting:terms.approvedAmount')).fill('1200000');
  await page.getByLabel(t('meeting:terms.monthlyRate')).fill('1,85');
  await page.getByLabel(t('meeting:terms.termMonths')).fill('0');
  await page.getByLabel(t('meeting:terms.validUntil')).pressSequentially('31122099');
  await captureScreen('meeting-decision-terms');

  await pressButton(page, t('close'));
  await pressButton(page, t('discard'));
  await pressButton(page, t('meeting:close.action'));
  await captureScreen('meeting-close');
});

test('recording and attaching offline', async ({ context, page, t, captureScreen }) => {
  await openMeetingInSession(page, t, 'secretary');
  await pressButton(page, t('recording:start'));
  await pressButton(page, t('recording:reminder.confirm'));
  await page.getByText('0:03').waitFor();
  await captureScreen('meeting-recording');

  await pressButton(page, t('back'));
  await captureScreen('committees-recording');

  await context.setOffline(true);
  await pressButton(page, t('recording:banner.recording'));
  await pressButton(page, t('recording:pause'));
  await page.getByText(t('recording:paused')).waitFor();
  await captureScreen('meeting-offline');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('meeting:files.attach'));
  await (
    await fileChooser
  ).setFiles({ name: 'Parecer jurídico.pdf', mimeType: 'application/pdf', buffer: SAMPLE_PDF });
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('meeting:files.attach') })
    .click();
  await page.getByRole('textbox').fill('Item 1 aprovado com limite menor.');
  await pressButton(page, new RegExp(t('recording:part', { number: 1 })));
  await pressButton(page, t('recording:player.pause'));
  await page.getByRole('slider').click();
  await page.getByText(t('meeting:files.attached')).waitFor({ state: 'hidden' });
  await scrollToTop(page.getByRole('heading', { name: t('recording:title') }));
  await captureScreen('meeting-playback');
});

test('a denied microphone and conflicting minutes', async ({ page, t, captureScreen }) => {
  const api = await signInToApi('secretary');
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.route('**/committees/*', async (route) => {
    const { data: committee } = await api.get(route.request().url());
    const minutes = 'Quórum confirmado. Denise apontou a concentração de clientes no item 2.';
    const currentRecord = { ...committee, minutes, changeSequence: Number.MAX_SAFE_INTEGER };
    await route.fulfill({ status: 409, json: { code: 'version_conflict', message: '', currentRecord } });
  });
  await openMeetingInSession(page, t, 'secretary');
  await pressButton(page, t('recording:start'));
  await pressButton(page, t('recording:reminder.confirm'));
  await captureScreen('meeting-microphone-denied');

  await page.getByRole('textbox').fill('Quórum confirmado. O item 1 foi aprovado com limite menor.');
  await page.getByText(t('meeting:unsentMinutes.conflict')).waitFor();
  await page.getByText(t('errors:version_conflict')).waitFor({ state: 'hidden' });
  await scrollToTop(page.getByRole('textbox'));
  await captureScreen('meeting-minutes-conflict');
});
