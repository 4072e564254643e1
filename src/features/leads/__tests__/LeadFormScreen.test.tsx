import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildLeadUpdate } from '../../../../tests/support/changes';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildLead, OTHER_AGENT } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { LeadRecord, LeadUpdate } from '../../../shared/api';
import { selectEntries } from '../../../store';
import { saveChanges } from '../../../sync';

const FORMAT_MESSAGE = 'Enter a CPF with 11 digits or a CNPJ with 14 characters.';
const UNRELATED_LEAD = buildLead({ documentNumber: '52998224725' });

function renderNewForm(leads: LeadRecord[] = []) {
  return renderScreen('LeadForm', {}, { records: { leads }, isOffline: true });
}

function renderEditForm(lead: LeadRecord) {
  return renderScreen('LeadForm', { leadId: lead.id }, { records: { leads: [lead] } });
}

/** Opens the form on `edit`, which the server refused because it holds `currentLead`. */
async function renderConflictReview(currentLead: LeadRecord, edit: Omit<LeadUpdate, 'version'>) {
  const { store, server, services, navigation } = await renderScreen(
    'LeadDetail',
    { leadId: UNRELATED_LEAD.id },
    {
      records: { leads: [currentLead, UNRELATED_LEAD] },
    },
  );
  server.setError(`PATCH /leads/${currentLead.id}`, 409, {
    code: 'version_conflict',
    currentRecord: currentLead,
  });
  const payload = { ...edit, version: currentLead.version - 1 };
  await act(() => store.dispatch(saveChanges([buildLeadUpdate(currentLead.id, payload)])));
  await waitFor(() => expect(selectEntries(store.getState())).toMatchObject([{ status: 'conflict' }]));
  await act(async () => {
    services.networkMonitor.setOnline(false);
    navigation.navigate('LeadForm', { entryId: selectEntries(store.getState())[0]?.id });
  });
  return { store, navigation };
}

async function fillRequiredFields(): Promise<void> {
  await fillField('Company name', 'Transportes Ipê');
  await fillField('CNPJ or CPF', '11222333000181');
  await fillField('Requested amount', 'R$ 1.234,56');
}

describe('a new lead', () => {
  test('is queued with normalized values', async () => {
    const { store } = await renderNewForm();
    await fillRequiredFields();
    await fillField('Contact phone', '11987654321');

    await pressButton('Save lead');

    expect(selectEntries(store.getState())).toMatchObject([
      {
        op: 'createLead',
        payload: {
          documentNumber: '11222333000181',
          requestedAmount: 123456,
          contactPhone: '+5511987654321',
        },
      },
    ]);
  });

  test('opens in Lead detail after saving', async () => {
    const { store, navigation } = await renderNewForm();
    await fillRequiredFields();

    await pressButton('Save lead');

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'LeadDetail', params: { leadId: selectEntries(store.getState())[0]?.recordId } },
    ]);
  });

  test('shows the error of every missing field on save', async () => {
    await renderNewForm();

    await pressButton('Save lead');

    expect(screen.getByText('Enter the company name.')).toBeOnTheScreen();
    expect(screen.getByText(FORMAT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount greater than zero.')).toBeOnTheScreen();
  });

  test('stays in the form when the phone cannot store it', async () => {
    const { services } = await renderNewForm();
    await fillRequiredFields();
    services.keyValueStore.failsWrites = true;

    await pressButton('Save lead');

    expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Transportes Ipê');
  });

  test('is not queued with a registered number', async () => {
    const { store } = await renderNewForm([buildLead({ documentNumber: '11222333000181' })]);
    await fillRequiredFields();

    await pressButton('Save lead');

    expect(screen.getByText('This number is already registered.')).toBeOnTheScreen();
    expect(selectEntries(store.getState())).toEqual([]);
  });

  test('that the server refused is queued again with its correction', async () => {
    const { store, server, services, navigation } = await renderScreen('LeadForm', {});
    server.setError('POST /leads', 409, { code: 'duplicate_document_number' });
    await fillRequiredFields();
    await pressButton('Save lead');
    await waitFor(() => expect(selectEntries(store.getState())).toMatchObject([{ status: 'refused' }]));
    await act(async () => {
      services.networkMonitor.setOnline(false);
      navigation.navigate('LeadForm', { entryId: selectEntries(store.getState())[0]?.id });
    });

    await fillField('CNPJ or CPF', '52998224725');
    await pressButton('Save lead');

    expect(selectEntries(store.getState())).toMatchObject([
      {
        op: 'createLead',
        status: 'pending',
        payload: { companyName: 'Transportes Ipê', documentNumber: '52998224725' },
      },
    ]);
  });
});

describe('validation while typing', () => {
  test.each([
    ['CNPJ or CPF', '11222333000'],
    ['Contact phone', '119876'],
  ])('shows no error for a partial %s', async (label, text) => {
    await renderNewForm();

    await fillField(label, text);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['CNPJ or CPF', '11222333000180', /check digits do not match/],
    ['CNPJ or CPF', '11222!', /Use only digits/],
    ['Contact phone', '20987654321', /with its area code/],
    ['Requested amount', '1000000001', /cannot be more than/],
  ])(
    'shows the error of the %s %j, which more input cannot correct',
    async (label, text, expectedMessage) => {
      await renderNewForm();

      await fillField(label, text);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  test('shows the error of a partial number when its field loses focus', async () => {
    await renderNewForm();
    await fillField('CNPJ or CPF', '11222');

    await fireEventAsync(screen.getByLabelText('CNPJ or CPF'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(FORMAT_MESSAGE);
  });
});

test('the ABC switch replaces the number pad with a letter keyboard', async () => {
  await renderNewForm();

  await fireEventAsync.press(screen.getByRole('checkbox', { name: /has letters/ }));

  expect(screen.getByLabelText('CNPJ or CPF')).toHaveProp('keyboardType', 'default');
});

describe('an edit', () => {
  test('carries only the changed fields and the version that the form opened with', async () => {
    const lead = buildLead({ version: 3 });
    const { store, receiveChanges } = await renderEditForm(lead);
    await fillField('Notes', 'Prefers mornings');
    await receiveChanges({ leads: [{ ...lead, contactName: 'Marta Reis', version: 4 }] });

    await pressButton('Save lead');

    expect(selectEntries(store.getState())).toEqual([
      expect.objectContaining({ payload: { notes: 'Prefers mornings', version: 3 } }),
    ]);
  });

  test('queues nothing when no field has changed', async () => {
    const { store } = await renderEditForm(buildLead());

    await pressButton('Save lead');

    expect(selectEntries(store.getState())).toEqual([]);
  });

  test('is not saved when the user declines its backward move', async () => {
    const { store, services } = await renderEditForm(buildLead({ stage: 'proposal' }));
    services.dialogs.isConfirmed = false;
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Prospect' }));

    await pressButton('Save lead');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Move back to Prospect?' }]);
    expect(selectEntries(store.getState())).toEqual([]);
  });

  test('cannot change the locked fields of a lead in committee', async () => {
    await renderEditForm(buildLead({ stage: 'committee', isLocked: true }));

    expect(screen.getByText(/This lead is in committee/)).toBeOnTheScreen();
    expect(screen.getByLabelText('CNPJ or CPF')).toBeDisabled();
    expect(screen.getByLabelText('Requested amount')).toBeDisabled();
    expect(screen.queryAllByRole('radio', { disabled: false })).toEqual([]);
  });

  test("explains why another agent's lead cannot be won", async () => {
    await renderEditForm(buildLead({ ownerId: OTHER_AGENT.id }));

    expect(screen.queryByRole('radio', { name: 'Won' })).toBeNull();
    expect(screen.getByText(/Only the lead's owner can move it/)).toBeOnTheScreen();
  });

  test('can be saved as a new lead after the lead is deleted', async () => {
    const lead = buildLead();
    const { store, receiveChanges } = await renderEditForm(lead);
    await fillField('Notes', 'Prefers mornings');
    await receiveChanges({ deletions: [{ collection: 'leads', id: lead.id }] });

    await pressButton('Save as a new lead');

    expect(selectEntries(store.getState())).toMatchObject([
      { op: 'createLead', payload: { notes: 'Prefers mornings' } },
    ]);
  });

  test('of an unknown lead shows that it is no longer available', async () => {
    await renderScreen('LeadForm', { leadId: buildLead().id });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the review of a conflicting edit', () => {
  test('shows the current value and fills the form with the edited one', async () => {
    await renderConflictReview(buildLead({ notes: 'Their notes', version: 2 }), { notes: 'My notes' });

    expect(screen.getByText('Their notes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('My notes');
  });

  test('replaces the entry with an edit of the current version', async () => {
    const { store } = await renderConflictReview(buildLead({ version: 2 }), { notes: 'My notes' });

    await pressButton('Save lead');

    expect(selectEntries(store.getState())).toMatchObject([
      { status: 'pending', payload: { notes: 'My notes', version: 2 } },
    ]);
  });

  test("keeps another lead's screen in the stack after saving", async () => {
    const lead = buildLead({ version: 2 });
    const { navigation } = await renderConflictReview(lead, { notes: 'My notes' });

    await pressButton('Save lead');

    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'LeadDetail', params: { leadId: UNRELATED_LEAD.id } },
      { name: 'LeadDetail', params: { leadId: lead.id } },
    ]);
  });

  test('keeps the current value of a field that has since been locked', async () => {
    const lockedLead = buildLead({ stage: 'committee', isLocked: true, product: 'CCB', version: 2 });

    await renderConflictReview(lockedLead, { product: 'CRA' });

    expect(screen.getByRole('radio', { name: 'CCB' })).toBeChecked();
    expect(screen.getByText(/You can no longer make this change/)).toBeOnTheScreen();
  });
});
