import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildRatios, EVALUATION } from '../../../../tests/support/evaluations';
import { pressButton } from '../../../../tests/support/interactions';
import {
  buildAgendaItem,
  buildLead,
  buildMediaItem,
  buildStatement,
  buildVisit,
  SECRETARY,
} from '../../../../tests/support/records';
import type { SectionKey } from '../model/sections';
import { COMMITTEE, ITEM, LEAD, renderAgendaItem } from './renderAgendaItem';

const FROZEN_AT = '2027-01-08T13:10:00Z';
const AFTER_FREEZE = '2027-01-08T13:20:00Z';

function getSection(key: SectionKey) {
  return within(screen.getByTestId(`${key}-section`));
}

function buildVisitWithPhoto(uploadedAt = FROZEN_AT) {
  const photo = buildMediaItem({ uploadedAt });
  const visit = buildVisit({
    id: photo.parentId,
    leadId: LEAD.id,
    address: 'Rua das Forjas, 120',
    mediaIds: [photo.id],
  });
  return { visits: [visit], mediaItems: [photo] };
}

describe('Client data', () => {
  it('shows the request, its people and the visit findings offline', async () => {
    const visits = [buildVisit({ leadId: LEAD.id, findings: 'Two shifts are running.' })];

    await renderAgendaItem({ records: { visits }, isOffline: true });

    for (const text of ['R$ 2,400,000.00', 'Ana Souza', 'Helena Prado', 'Two shifts are running.']) {
      expect(getSection('client').getByText(text)).toBeOnTheScreen();
    }
  });

  it('marks a visit corrected after the evaluation was frozen', async () => {
    const visits = [buildVisit({ leadId: LEAD.id, correctedAt: AFTER_FREEZE })];

    await renderAgendaItem({ item: { frozenAt: FROZEN_AT }, records: { visits } });

    expect(getSection('client').getByText('Corrected after voting began')).toBeOnTheScreen();
  });
});

describe('Photos', () => {
  it('opens a photo in the viewer with its date and location', async () => {
    await renderAgendaItem({ records: buildVisitWithPhoto() });

    await pressButton('Photo 1 of 1');

    expect(screen.getByText('4 Jan 2027 · Rua das Forjas, 120')).toBeOnTheScreen();
  });

  it('marks a photo uploaded after the evaluation was frozen', async () => {
    await renderAgendaItem({ item: { frozenAt: FROZEN_AT }, records: buildVisitWithPhoto(AFTER_FREEZE) });

    expect(getSection('photos').getByText('Added after voting began')).toBeOnTheScreen();
  });
});

describe('Financial', () => {
  it('charts the selected ratio', async () => {
    await renderAgendaItem({ item: EVALUATION });

    await fireEventAsync.press(screen.getByRole('radio', { name: /^Sales growth/ }));

    expect(
      screen.getByLabelText('Trend chart. Sales growth. 2024: Unavailable; 2025: -14.2%'),
    ).toBeOnTheScreen();
  });

  it('pages back through the years that do not fit', async () => {
    const valuesByYear = Object.fromEntries(
      Array.from({ length: 26 }, (_, index) => [2000 + index, index / 100]),
    );
    await renderAgendaItem({ item: { ...EVALUATION, ratios: buildRatios(valuesByYear) } });

    await pressButton('Earlier years');

    expect(screen.getByRole('radio', { name: /^Operating margin/ })).toHaveTextContent(/24\.0%$/);
  });

  it('shows the statement figures in thousands on request', async () => {
    await renderAgendaItem({ item: EVALUATION });

    await pressButton('Show statement figures');

    expect(getSection('financial').getByLabelText(/^Net sales/)).toHaveTextContent(/10,000$/);
  });
});

describe('Risk', () => {
  it("gives a criterion's source and weight", async () => {
    await renderAgendaItem({ item: EVALUATION });

    expect(getSection('risk').getByText('AI · weight 27%')).toBeOnTheScreen();
  });

  it('expands the methodology to its last paragraph', async () => {
    await renderAgendaItem({ item: EVALUATION });

    await pressButton('Read all');

    expect(getSection('risk').getByText('The committee makes the decision.')).toBeOnTheScreen();
  });

  it.each([
    { options: {}, expectedReason: /needs at least one financial statement/ },
    {
      options: { item: { pendingReason: 'model_unavailable' as const } },
      expectedReason: /model is unavailable/,
    },
    { options: { item: { frozenAt: FROZEN_AT } }, expectedReason: /There was no score/ },
    {
      options: { records: { financialStatements: [buildStatement({ leadId: LEAD.id })] } },
      expectedReason: /synced and evaluated/,
    },
  ])('explains a pending evaluation with $expectedReason', async ({ options, expectedReason }) => {
    await renderAgendaItem(options);

    expect(getSection('risk').getByText('Pending evaluation')).toBeOnTheScreen();
    expect(getSection('risk').getByText(expectedReason)).toBeOnTheScreen();
  });

  it('shows the score when it arrives', async () => {
    const { receiveChanges } = await renderAgendaItem();

    await receiveChanges({ agendaItems: [{ ...ITEM, ...EVALUATION }] });

    expect(screen.getByLabelText('Score 742 of 1000')).toBeOnTheScreen();
  });
});

describe('Decision', () => {
  it('shows the approved terms', async () => {
    const terms = {
      approvedAmount: 2_000_000_00,
      monthlyRateBasisPoints: 185,
      termMonths: 24,
      guarantees: 'The press line.',
      conditions: null,
      validUntil: '2027-03-01',
    };

    await renderAgendaItem({ item: { status: 'decided', decision: 'approved', terms } });

    for (const text of [
      'Approved',
      'R$ 2,000,000.00',
      '1.85% a month',
      '24 months',
      '1 Mar 2027',
      'The press line.',
    ]) {
      expect(getSection('decision').getByText(text)).toBeOnTheScreen();
    }
  });

  it('lets a secretary open the decision sheet', async () => {
    await renderAgendaItem({ user: SECRETARY });

    await pressButton('Record decision');

    expect(screen.getByRole('radio', { name: /^Postpone/ })).toBeOnTheScreen();
  });

  it('does not offer the decision to a member', async () => {
    await renderAgendaItem();

    expect(screen.queryByRole('button', { name: 'Record decision' })).toBeNull();
  });
});

test.each([
  { buttonName: 'Previous item', order: 1, expectedPosition: /^Item 1 of 2/ },
  { buttonName: 'Skip to the next item', order: 3, expectedPosition: /^Item 2 of 2/ },
])('"$buttonName" opens the adjacent item', async ({ buttonName, order, expectedPosition }) => {
  const agendaItems = [{ ...ITEM, order: 2 }, buildAgendaItem(COMMITTEE, buildLead(), { order })];
  await renderAgendaItem({ records: { agendaItems } });

  await pressButton(buttonName);

  expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
});

test('a scroll in progress follows its section when a preceding section is resized', async () => {
  await renderAgendaItem();
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Decision' }));

  await fireEventAsync(screen.getByTestId('risk-section'), 'layout', {
    nativeEvent: { layout: { height: 900 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 901, animated: true });
});

test('an item that no longer exists says so', async () => {
  await renderAgendaItem({ records: { agendaItems: [] } });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
