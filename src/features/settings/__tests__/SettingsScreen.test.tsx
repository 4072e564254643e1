import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildTaskCreation, buildVisitChanges } from '../../../../tests/support/changes';
import { pressButton } from '../../../../tests/support/interactions';
import {
  ADMIN,
  AGENT,
  buildAgendaItem,
  buildCommittee,
  buildLead,
  SECRETARY,
  VOTER,
} from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { draftChanged, selectEntries, selectIsSignedIn } from '../../../store';
import { saveChanges } from '../../../sync';
import { saveCommentDraft } from '../../committees/model/castVote';
import { editMinutes } from '../../committees/model/minutes';
import { DOCUMENT_DRAFT_TYPE, loadDocumentDraft } from '../../documents/model/drafts';
import { storeDraft } from '../../drafts/model/formDrafts';
import { loadVisitDraft, VISIT_DRAFT_TYPE } from '../../visits/model/drafts';

const LEAD = buildLead();
const COMMITTEE = buildCommittee({ status: 'in_session', attendeeIds: [VOTER.id] });
const AGENDA_ITEM = buildAgendaItem(COMMITTEE, LEAD);

function renderSettings({ user = AGENT, isOffline = false } = {}) {
  const records = { leads: [LEAD], committees: [COMMITTEE], agendaItems: [AGENDA_ITEM] };
  return renderScreen('Tabs', { screen: 'Settings' }, { user, isOffline, records });
}

async function renderSettingsWithUnsentVisit() {
  const app = await renderSettings({ isOffline: true });
  await act(() => app.store.dispatch(saveChanges(buildVisitChanges(LEAD.id, app.services.fileStore, 2))));
  return app;
}

describe('the profile', () => {
  it('shows the user, the organization, the roles and the voting right', async () => {
    await renderSettings({ user: VOTER });

    for (const text of [
      'Bruno Lima',
      'bruno@example.com',
      'Horizonte Securitizadora',
      'Committee member',
      'Can vote',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('follows a change made by an admin', async () => {
    const { receiveChanges } = await renderSettings({ user: VOTER });

    await receiveChanges({ users: [{ ...VOTER, canVote: false }] });

    expect(screen.getByText('No voting right')).toBeOnTheScreen();
  });
});

describe('the sync status', () => {
  it('shows when the last sync ended', async () => {
    await renderSettings();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced: \w+ \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('counts a visit with its files, and a task, as two pending uploads', async () => {
    const { store } = await renderSettingsWithUnsentVisit();

    await act(() => store.dispatch(saveChanges([buildTaskCreation()])));

    expect(screen.getByText('2 changes not sent')).toBeOnTheScreen();
  });
});

describe('the preferences', () => {
  it('changes the language', async () => {
    await renderSettings();

    await pressButton(/^Language/);
    await pressButton(/Português/);

    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('changes the appearance', async () => {
    const { services } = await renderSettings();

    await pressButton(/^Appearance/);
    await pressButton('Dark');

    await waitFor(() => expect(services.system.appearance).toBe('dark'));
  });
});

describe('the web console link', () => {
  it.each([ADMIN, VOTER, SECRETARY])('opens the console for the roles $roles', async (user) => {
    const { services } = await renderSettings({ user });

    await fireEventAsync.press(screen.getByRole('link', { name: /Web console/ }));

    expect(services.system.openedUrls).toEqual(['https://alcada.example.com/console']);
  });

  it('is hidden from an agent', async () => {
    await renderSettings();

    expect(screen.queryByText('Web console')).not.toBeOnTheScreen();
  });

  it('gives the address when no browser opens', async () => {
    const { services } = await renderSettings({ user: ADMIN });
    jest.spyOn(services.system, 'openUrl').mockRejectedValue(new Error('No activity handles the URL'));

    await fireEventAsync.press(screen.getByRole('link', { name: /Web console/ }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/alcada\.example\.com\/console$/);
  });
});

describe('signing out', () => {
  it('needs no confirmation when everything is sent', async () => {
    const { services } = await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('Sign in with your organization')).toBeOnTheScreen();
    expect(services.dialogs.requests).toEqual([]);
  });

  it('asks first while offline, because signing in needs a connection', async () => {
    const { services } = await renderSettings({ isOffline: true });
    services.dialogs.isConfirmed = false;

    await pressButton('Sign out');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Sign out while offline?' }]);
  });

  it('offers to review the pending uploads', async () => {
    const { navigation } = await renderSettingsWithUnsentVisit();

    await pressButton('Sign out');
    await pressButton(/Review pending uploads/);

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('PendingUploads'));
  });

  it('offers to finish a visit draft when the outbox is empty', async () => {
    const { store } = await renderSettings();
    const draft = { ...store.dispatch(loadVisitDraft(LEAD.id)), findings: 'Two shifts running' };
    await act(async () => store.dispatch(storeDraft(VISIT_DRAFT_TYPE, draft)));

    await pressButton('Sign out');
    await pressButton(/Finish your visit report/);

    expect(await screen.findByDisplayValue('Two shifts running')).toBeOnTheScreen();
  });

  it('offers to finish a document draft', async () => {
    const { store } = await renderSettings();
    const draft = { ...store.dispatch(loadDocumentDraft(LEAD.id)).initialDraft, title: 'Signed guarantee' };
    await act(async () => store.dispatch(storeDraft(DOCUMENT_DRAFT_TYPE, draft)));

    await pressButton('Sign out');
    await pressButton(/Finish attaching your document/);

    expect(await screen.findByDisplayValue('Signed guarantee')).toBeOnTheScreen();
  });

  it('offers to review a draft of the minutes', async () => {
    const { store } = await renderSettings({ user: SECRETARY });
    await act(async () => store.dispatch(editMinutes(COMMITTEE, 'Quorum confirmed')));

    await pressButton('Sign out');
    await pressButton(/Review the minutes and recording/);

    expect(await screen.findByDisplayValue('Quorum confirmed')).toBeOnTheScreen();
  });

  it('offers to review a vote comment', async () => {
    const { store } = await renderSettings({ user: VOTER });
    await act(async () => store.dispatch(saveCommentDraft(AGENDA_ITEM.id, 'Needs a guarantor')));

    await pressButton('Sign out');
    await pressButton(/Review your vote comment/);

    expect(await screen.findByDisplayValue('Needs a guarantor')).toBeOnTheScreen();
  });

  it('keeps the session and the unsent work when the confirmation is cancelled', async () => {
    const { store, services } = await renderSettingsWithUnsentVisit();
    services.dialogs.isConfirmed = false;

    await pressButton('Sign out');
    await pressButton('Discard and sign out');

    await waitFor(() => expect(services.dialogs.requests).toHaveLength(1));
    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(selectEntries(store.getState())).toHaveLength(3);
  });

  it('leaves no token, record, entry, draft, file, cached image or reminder on the phone', async () => {
    const { store, services } = await renderSettingsWithUnsentVisit();
    const { fileStore, keyValueStore, recordStore, reminderScheduler, tokenStore } = services;
    await act(async () => store.dispatch(draftChanged({ key: 'note', value: 'Confidential draft' })));
    reminderScheduler.scheduledReminders = [
      { taskId: 'task-id', title: 'Call', body: '', triggerAt: new Date() },
    ];
    fileStore.clearCachesCallCount = 0;

    await pressButton('Sign out');
    await pressButton('Discard and sign out');

    await waitFor(() =>
      expect([...keyValueStore.items.values()].join()).not.toMatch(
        /Plant inspection|Confidential draft|Ana Souza/,
      ),
    );
    expect(tokenStore.token).toBeNull();
    expect(recordStore.rows.size).toBe(0);
    expect(fileStore.listStorageNames()).toEqual([]);
    expect(fileStore.clearCachesCallCount).toBe(1);
    expect(reminderScheduler.scheduledReminders).toEqual([]);
  });
});
