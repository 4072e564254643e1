import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import type { LeadRecord } from '../../src/shared/api';
import { createApiClient } from '../support/server/apiClient';
import { pressControl, server, signInAs } from './support/app';

const LEAD_TERMS = { requestedAmount: 750_000_00, product: 'CCB' };

async function openFunnelAs(username: string): Promise<void> {
  await signInAs(username);
  await pressControl('tab', 'Funnel');
  await screen.findByText(/In progress|The funnel is empty/);
}

async function submitNewLead(companyName: string, documentNumber: string): Promise<void> {
  await pressControl('button', 'New lead');
  await fireEventAsync.changeText(screen.getByLabelText('Company name'), companyName);
  await fireEventAsync.changeText(screen.getByLabelText('CNPJ or CPF'), documentNumber);
  await fireEventAsync.changeText(screen.getByLabelText('Requested amount'), '750000');
  await pressControl('button', 'Save lead');
}

async function fetchCompanyNames(apiClient: AxiosInstance, query: string): Promise<string[]> {
  const response = await apiClient.get('/leads/search', { params: { q: query } });
  return response.data.items.map((lead: LeadRecord) => lead.companyName);
}

test('the first lead of an organization appears in the Prospect column with count 1', async () => {
  const apiClient = await createApiClient(server, 'empty-org-agent');
  await openFunnelAs('empty-org-agent');

  await submitNewLead('Olaria Bom Barro', '11.222.333/0001-81');
  await pressControl('button', 'Back');

  const column = within(screen.getByLabelText('Prospect'));
  expect(column.getByRole('heading', { name: 'Prospect: 1 lead, R$ 750,000.00' })).toBeOnTheScreen();
  expect(column.getByText('Olaria Bom Barro')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchCompanyNames(apiClient, '11222333000181')).toEqual(['Olaria Bom Barro']),
  );
});

test('a second lead with the same number is blocked and links to the first', async () => {
  const apiClient = await createApiClient(server, 'agent');
  await apiClient.post('/leads', {
    ...LEAD_TERMS,
    companyName: 'Moinho Trigo Fino',
    documentNumber: '12ABC34501DE35',
  });
  await openFunnelAs('agent');

  await submitNewLead('Trigo Fino Alimentos', '12.abc.345/01de-35');
  await pressControl('button', 'Open Moinho Trigo Fino');

  expect(screen.getByRole('tab', { name: 'Activity' })).toBeOnTheScreen();
  expect(screen.getByText('Moinho Trigo Fino')).toBeOnTheScreen();
  expect(await act(() => fetchCompanyNames(apiClient, '12ABC34501DE35'))).toEqual(['Moinho Trigo Fino']);
});

describe('a won lead', () => {
  beforeAll(async () => {
    const apiClient = await createApiClient(server, 'agent2');
    await apiClient.post('/leads', {
      ...LEAD_TERMS,
      companyName: 'Açúcar União do Agreste',
      documentNumber: '11444777000161',
      stage: 'won',
    });
  });

  test.each([
    ['name', 'agreste acucar'],
    ['document number', '11.444.777/0001-61'],
  ])('is found by its %s, with a Won badge', async (_description, query) => {
    await openFunnelAs('agent');
    await pressControl('button', 'Search leads');

    await fireEventAsync.changeText(screen.getByLabelText('Name, CNPJ or CPF'), query);

    const result = await screen.findByRole('button', { name: /Açúcar União do Agreste/ });
    expect(within(result).getByText('Won')).toBeOnTheScreen();
  });
});
