import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AGENT, buildLead, OTHER_AGENT, VOTER } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { LeadRecord } from '../../../shared/api';
import { selectEntries } from '../../../store';

const LEAD = buildLead({ companyName: 'Transportes Ipê', product: 'CCB', requestedAmount: 950_000_00 });
const OTHER_AGENT_LEAD = buildLead({
  companyName: 'Café Três Rios',
  product: 'FIDC',
  ownerId: OTHER_AGENT.id,
});

function renderFunnel(leads: LeadRecord[], user = AGENT) {
  return renderScreen('Tabs', { screen: 'Funnel' }, { user, records: { leads }, isOffline: true });
}

function getColumn(stageName: string) {
  return within(screen.getByLabelText(stageName));
}

async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function chooseStage(stageName: string): Promise<void> {
  await pressControl('button', 'Move Transportes Ipê to another stage');
  await pressControl('button', stageName);
}

/** Scrolls the nearest scroll view that contains `element`. */
async function scrollParent(
  element: ReturnType<typeof screen.getByText>,
  offset: { x?: number; y?: number },
) {
  await fireEventAsync.scroll(element, {
    nativeEvent: {
      contentOffset: { x: 0, y: 0, ...offset },
      contentSize: { width: 5000, height: 5000 },
      layoutMeasurement: { width: 390, height: 500 },
    },
  });
}

describe('columns', () => {
  test("count and total the agent's own leads", async () => {
    await renderFunnel([LEAD, buildLead({ requestedAmount: 50_000_00 }), OTHER_AGENT_LEAD]);

    expect(screen.getByRole('heading', { name: 'Prospect: 2 leads, R$ 1,000,000.00' })).toBeOnTheScreen();
  });

  test('list the most recently updated lead first', async () => {
    await renderFunnel([LEAD, buildLead({ companyName: 'Gráfica Azul', updatedAt: '2027-01-05T12:00:00Z' })]);

    expect(screen.getByLabelText('Prospect')).toHaveTextContent(/Gráfica Azul.*Transportes Ipê/);
  });

  test('a pressed stage chip stays selected while the pager passes other stages', async () => {
    await renderFunnel([LEAD]);
    await pressControl('tab', 'Won 0');

    await scrollParent(screen.getByLabelText('Prospect'), { x: Dimensions.get('window').width });

    expect(screen.getByRole('tab', { name: 'Won 0' })).toBeSelected();
  });

  test('swiping to the next column selects its chip', async () => {
    await renderFunnel([LEAD]);

    await scrollParent(screen.getByLabelText('Prospect'), { x: Dimensions.get('window').width });

    expect(screen.getByRole('tab', { name: 'Qualified 0' })).toBeSelected();
  });

  test('scrolling a column collapses the summary', async () => {
    await renderFunnel([LEAD]);

    await scrollParent(screen.getByText(LEAD.companyName), { y: 200 });

    expect(screen.getByText('In progress · 1 lead', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a card opens its lead', async () => {
    const { navigation } = await renderFunnel([LEAD]);

    await fireEventAsync.press(screen.getByText(LEAD.companyName));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: LEAD.id } });
  });
});

describe('filters', () => {
  test("everyone's leads include those of other agents, with the owner's name", async () => {
    await renderFunnel([LEAD, OTHER_AGENT_LEAD]);
    await pressControl('button', 'Filter leads');

    await pressControl('radio', "Everyone's leads");
    await pressControl('button', 'Show 2 leads');

    expect(getColumn('Prospect').getByText(OTHER_AGENT.name)).toBeOnTheScreen();
  });

  test('a product hides the leads of other products', async () => {
    await renderFunnel([LEAD, OTHER_AGENT_LEAD], VOTER);
    await pressControl('button', 'Filter leads');

    await pressControl('radio', 'FIDC');
    await pressControl('button', 'Show 1 lead');

    expect(screen.getByText(OTHER_AGENT_LEAD.companyName)).toBeOnTheScreen();
    expect(screen.queryByText(LEAD.companyName)).toBeNull();
  });

  test('the owner filter can be cleared after the user loses the agent role', async () => {
    const records = { leads: [LEAD, OTHER_AGENT_LEAD] };
    const { receiveChanges } = await renderScreen('Tabs', { screen: 'Funnel' }, { records });
    await receiveChanges({ users: [{ ...AGENT, roles: ['member'] }] });
    await pressControl('button', 'Filter leads');

    await pressControl('radio', "Everyone's leads");

    expect(screen.getByRole('button', { name: 'Show 2 leads' })).toBeOnTheScreen();
  });

  test('a filter that hides every lead offers to show them all', async () => {
    await renderFunnel([OTHER_AGENT_LEAD]);

    await pressControl('button', 'Show all leads');

    expect(screen.getByText(OTHER_AGENT_LEAD.companyName)).toBeOnTheScreen();
  });
});

test('a committee member can neither create nor move leads', async () => {
  await renderFunnel([LEAD], VOTER);

  expect(screen.getByText(LEAD.companyName)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New lead|to another stage/ })).toBeNull();
});

describe('the stage picker', () => {
  test('opens on a long press, with haptic feedback', async () => {
    const { services } = await renderFunnel([LEAD]);

    await fireEventAsync(screen.getByText(LEAD.companyName), 'longPress');

    expect(screen.getByRole('heading', { name: 'Move to stage' })).toBeOnTheScreen();
    expect(services.haptics.playedEffects).toEqual(['impact']);
  });

  test("opens from the card's accessibility action", async () => {
    await renderFunnel([LEAD]);

    await fireEventAsync(screen.getByText(LEAD.companyName), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(screen.getByRole('heading', { name: 'Move to stage' })).toBeOnTheScreen();
  });

  test('moves the card to the chosen column', async () => {
    await renderFunnel([LEAD]);

    await chooseStage('Qualified');

    expect(await getColumn('Qualified').findByText(LEAD.companyName)).toBeOnTheScreen();
    await waitFor(() => expect(getColumn('Prospect').queryByText(LEAD.companyName)).not.toBeOnTheScreen());
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('queues a backward move only if it is confirmed (%s)', async (isConfirmed, expectedEntryCount) => {
    const { store, services } = await renderFunnel([{ ...LEAD, stage: 'proposal' }]);
    services.dialogs.isConfirmed = isConfirmed;

    await chooseStage('Prospect');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Move back to Prospect?' }]);
    expect(selectEntries(store.getState())).toHaveLength(expectedEntryCount);
  });

  test('requires a reason for a lost lead', async () => {
    const { store } = await renderFunnel([LEAD]);
    await chooseStage('Lost');

    await pressControl('button', 'Mark as lost');

    expect(screen.getByText('Say why this lead was lost.')).toBeOnTheScreen();
    expect(selectEntries(store.getState())).toEqual([]);
  });

  test('queues a lost lead with its reason', async () => {
    const { store } = await renderFunnel([LEAD]);
    await chooseStage('Lost');

    await pressControl('radio', 'Rate too high');
    await pressControl('button', 'Mark as lost');

    expect(selectEntries(store.getState())).toMatchObject([
      { recordId: LEAD.id, payload: { version: 1, stage: 'lost', lostReason: 'Rate too high' } },
    ]);
  });

  test('keeps the lost reason when the phone cannot store the move', async () => {
    const { services } = await renderFunnel([LEAD]);
    await chooseStage('Lost');
    await fireEventAsync.changeText(screen.getByLabelText('Reason for the loss'), 'Sold the plant');
    services.keyValueStore.failsWrites = true;

    await pressControl('button', 'Mark as lost');

    expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason for the loss')).toHaveDisplayValue('Sold the plant');
  });

  test('disables Won for a rejected lead and says why', async () => {
    await renderFunnel([{ ...LEAD, latestDecision: 'rejected' }]);

    await pressControl('button', /to another stage/);

    expect(screen.getByRole('button', { name: 'Won', disabled: true })).toHaveTextContent(
      /send it to committee again/,
    );
  });

  test('explains the lock of a lead in committee instead of listing stages', async () => {
    await renderFunnel([{ ...LEAD, stage: 'committee', isLocked: true }]);

    await pressControl('button', /to another stage/);

    expect(screen.getByText(/This lead is in committee/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Won' })).toBeNull();
  });
});
