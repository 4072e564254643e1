import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildLead, OTHER_AGENT } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';

const OWN_LEAD = buildLead({ companyName: 'Transportes Ipê' });
const OTHER_LEAD = buildLead({ companyName: 'Padaria São João', stage: 'lost', ownerId: OTHER_AGENT.id });

async function renderSearch(query: string) {
  const view = await renderScreen('Search', undefined, {
    records: { leads: [OWN_LEAD, OTHER_LEAD] },
    isOffline: true,
  });
  await fireEventAsync.changeText(screen.getByLabelText('Name, CNPJ or CPF'), query);
  return view;
}

test("lists the user's recent leads until the query has three characters", async () => {
  await renderSearch('pa');

  expect(screen.getByText('Type at least 3 characters.')).toBeOnTheScreen();
  expect(screen.getByText(OWN_LEAD.companyName)).toBeOnTheScreen();
  expect(screen.queryByText(OTHER_LEAD.companyName)).toBeNull();
});

test("finds another agent's lost lead offline, with its stage badge", async () => {
  await renderSearch('sao joao');

  expect(screen.getByRole('button', { name: /Padaria São João/ })).toHaveTextContent(/Lost/);
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('shows the empty state when nothing matches', async () => {
  await renderSearch('inexistente');

  expect(screen.getByText('No lead found')).toBeOnTheScreen();
});

test('the clear button empties the query', async () => {
  await renderSearch('padaria');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByLabelText('Name, CNPJ or CPF')).toHaveDisplayValue('');
});

test('a result opens its lead', async () => {
  const { navigation } = await renderSearch('padaria');

  await fireEventAsync.press(screen.getByText(OTHER_LEAD.companyName));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'LeadDetail',
    params: { leadId: OTHER_LEAD.id },
  });
});
