import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildLead, buildStatement } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { selectEntries } from '../../../store';
import { syncRecords } from '../../../sync';

const LEAD = buildLead();
const STATEMENT = buildStatement({ leadId: LEAD.id, fiscalYear: 2023, version: 3 });

const TEXTS_BY_LABEL = {
  'Fiscal year': '2024',
  'Net sales': 'R$ 12.400.000,00',
  'Operating profit (EBIT)': '950.000',
  'Net profit or loss': '410000',
  'Depreciation and amortization': '0',
  'Current assets': '4.000.000',
  'Total assets': '9.000.000',
  'Current liabilities': '3.000.000',
  'Total liabilities': '5.500.000',
  'Retained earnings or losses': '(120.000,50)',
};

function renderForm(fiscalYear?: number) {
  const records = { leads: [LEAD], financialStatements: [STATEMENT] };
  return renderScreen('StatementForm', { leadId: LEAD.id, fiscalYear }, { records, isOffline: true });
}

async function fillForm(overrides: Partial<typeof TEXTS_BY_LABEL> = {}) {
  for (const [label, text] of Object.entries({ ...TEXTS_BY_LABEL, ...overrides })) {
    await fillField(label, text);
  }
}

describe('a new statement', () => {
  it('is queued offline in cents, with version 0', async () => {
    const { store } = await renderForm();
    await fillForm();

    await pressButton('Save statement');

    const expectedPayload = {
      leadId: LEAD.id,
      fiscalYear: 2024,
      version: 0,
      netSales: 12_400_000_00,
      depreciation: 0,
      retainedEarnings: -120_000_50,
    };
    expect(selectEntries(store.getState())).toMatchObject([
      { op: 'saveStatement', payload: expectedPayload },
    ]);
  });

  it('takes a loss without a minus key', async () => {
    const { store } = await renderForm();
    await fillForm();

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Negative: Net profit or loss' }));
    await pressButton('Save statement');

    expect(selectEntries(store.getState())).toMatchObject([{ payload: { netProfit: -410_000_00 } }]);
  });

  it('shows a field message for current assets above total assets', async () => {
    await renderForm();
    await fillForm({ 'Total assets': '100' });

    await pressButton('Save statement');

    expect(screen.getByText('Current assets cannot exceed total assets.')).toBeOnTheScreen();
  });

  it('clears that message when the total is corrected', async () => {
    await renderForm();
    await fillForm({ 'Total assets': '100' });
    await pressButton('Save statement');

    await fillField('Total assets', '9.000.000');

    expect(screen.queryByText('Current assets cannot exceed total assets.')).toBeNull();
  });

  it('warns when total liabilities appear to include equity', async () => {
    await renderForm();

    await fillForm({ 'Total liabilities': '9.000.000' });

    expect(screen.getByText(/Check that they do not include equity/)).toBeOnTheScreen();
  });

  it('replaces the statement of the same year once confirmed', async () => {
    const { store, services } = await renderForm();
    services.dialogs.isConfirmed = true;
    await fillForm({ 'Fiscal year': '2023' });

    await pressButton('Save statement');

    expect(selectEntries(store.getState())).toMatchObject([
      { recordId: STATEMENT.id, payload: { version: 3 } },
    ]);
  });

  it('is not queued when the replacement is declined', async () => {
    const { store, services } = await renderForm();
    services.dialogs.isConfirmed = false;
    await fillForm({ 'Fiscal year': '2023' });

    await pressButton('Save statement');

    expect(selectEntries(store.getState())).toEqual([]);
  });

  it('keeps its figures when the lead is deleted', async () => {
    const { receiveChanges } = await renderScreen(
      'StatementForm',
      { leadId: LEAD.id },
      { records: { leads: [LEAD] } },
    );
    await fillField('Net sales', '1500');

    await receiveChanges({ deletions: [{ collection: 'leads', id: LEAD.id }] });

    expect(screen.getByLabelText('Net sales')).toHaveDisplayValue('R$ 1,500.00');
    expect(screen.getByText(/This lead no longer exists/)).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  it('shows who entered the figures and when', async () => {
    await renderForm(2023);

    expect(screen.getByText(/Entered by Ana Souza on 4 Jan 2027/)).toBeOnTheScreen();
  });

  it('carries the version that the form opened with', async () => {
    const { store, services, receiveChanges } = await renderForm(2023);
    await act(async () => services.networkMonitor.setOnline(true));
    await receiveChanges({ financialStatements: [{ ...STATEMENT, version: 4 }] });
    await fillField('Net sales', '1500');

    await pressButton('Save statement');

    expect(selectEntries(store.getState())).toMatchObject([
      { recordId: STATEMENT.id, payload: { version: 3 } },
    ]);
  });
});

describe('reviewing a conflicting correction', () => {
  async function renderReview() {
    const { store, server, services, navigation } = await renderForm(2023);
    await fillField('Net sales', '1500');
    await pressButton('Save statement');
    const currentRecord = { ...STATEMENT, netSales: 2000_00, version: 4, changeSequence: 100 };
    server.setError(`PUT /leads/${LEAD.id}/financial-statements/2023`, 409, {
      code: 'version_conflict',
      currentRecord,
    });
    await act(async () => {
      services.networkMonitor.setOnline(true);
      await store.dispatch(syncRecords());
      services.networkMonitor.setOnline(false);
    });
    const entryId = selectEntries(store.getState())[0]?.id;
    await act(async () => navigation.navigate('StatementForm', { leadId: LEAD.id, entryId }));
    return store;
  }

  it('shows the refused figure beside the saved one', async () => {
    await renderReview();

    expect(screen.getByLabelText('Net sales')).toHaveDisplayValue('R$ 1,500.00');
    expect(screen.getByText('Currently saved: R$ 2,000.00')).toBeOnTheScreen();
  });

  it('replaces the refused entry with one based on the current version', async () => {
    const store = await renderReview();

    await pressButton('Save statement');

    expect(selectEntries(store.getState())).toMatchObject([
      { status: 'pending', payload: { version: 4, netSales: 1500_00 } },
    ]);
  });
});
