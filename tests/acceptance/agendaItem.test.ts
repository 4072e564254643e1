import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SECTION_KEYS } from '../../src/features/committees/model/sections';
import type { CommitteeRecord } from '../../src/shared/api';
import { scoring } from '../../src/shared/i18n/en/scoring';
import { createApiClient } from '../support/server/apiClient';
import { pressControl, signInAs } from './support/app';
import { server } from './support/server';

const VOTE_BUTTON_NAME = /^(Approve|Reject|Abstain)$/;
const SECTION_HEIGHT = 1000;

/** Opens a seeded item of the meeting in session that starts without votes. */
async function openAgendaItemAs(username: string) {
  await signInAs(username);
  await pressControl('tab', 'Committees');
  await pressControl('button', /In session/);
  await pressControl('button', /Cerâmica Barro Forte/);
  await screen.findByText('Your vote');
}

async function closeMeetingInSession() {
  const secretary = await createApiClient(server, 'secretary');
  const response = await secretary.get<{ items: CommitteeRecord[] }>('/committees');
  const committee = response.data.items.find(({ status }) => status === 'in_session');
  await secretary.post(`/committees/${committee?.id}/close`, {});
}

/** Jest has no layout. tests/e2e/dossier.spec.ts covers real scrolling. */
async function reportSectionLayouts() {
  for (const key of SECTION_KEYS) {
    const event = { nativeEvent: { layout: { height: SECTION_HEIGHT } } };
    await fireEventAsync(screen.getByTestId(`${key}-section`), 'layout', event);
  }
}

test('a member without voting rights sees no vote buttons on an item in session', async () => {
  await openAgendaItemAs('nonvoting-member');

  expect(screen.queryAllByRole('radio', { name: VOTE_BUTTON_NAME })).toHaveLength(0);
  expect(screen.getByText('You do not have voting rights.')).toBeOnTheScreen();
});

test('voting Approve and then Reject leaves one reject and zero approve', async () => {
  await openAgendaItemAs('member');
  await pressControl('radio', 'Approve');
  await screen.findByRole('radio', { name: 'Approve', checked: true, disabled: false });

  await pressControl('radio', 'Reject');

  expect(await screen.findByLabelText('0 approve, 1 reject, 0 abstain')).toBeOnTheScreen();
});

test('tapping Risk in the section menu scrolls to the score, criteria and methodology', async () => {
  await openAgendaItemAs('member');
  await reportSectionLayouts();

  await pressControl('tab', 'Risk');

  const riskSection = within(screen.getByTestId('risk-section'));
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 3 * SECTION_HEIGHT + 1,
    animated: true,
  });
  expect(riskSection.getByLabelText(/^Score \d+ of 1000$/)).toBeOnTheScreen();
  expect(riskSection.getAllByText(/^AI · weight/)).toHaveLength(6);
  expect(riskSection.getByText('Methodology')).toBeOnTheScreen();
});

test('an item pending evaluation gets its score after a statement is entered in the app', async () => {
  await signInAs('member');
  await pressControl('tab', 'Committees');
  await pressControl('button', /^3 agenda items · R\$/);
  await pressControl('button', /Hotel Maré Mansa/);
  await pressControl('button', 'Add statement');
  for (const label of Object.values(scoring.figures)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), '500.000,00');
  }

  await pressControl('button', 'Save statement');

  expect(await screen.findByLabelText(/^Score \d+ of 1000$/)).toBeOnTheScreen();
});

// Runs last, because a closed meeting cannot be reopened.
test('the vote buttons are disabled once the secretary closes the meeting', async () => {
  await openAgendaItemAs('member2');

  await act(closeMeetingInSession);

  expect(await screen.findByText('The meeting is closed. Votes are final.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: VOTE_BUTTON_NAME, disabled: true })).toHaveLength(3);
});
