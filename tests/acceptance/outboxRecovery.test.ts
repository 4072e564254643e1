import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import type { LeadRecord, TaskRecord } from '../../src/shared/api';
import type { FakeDeviceServices } from '../support/device';
import { generateCnpj } from '../support/documentNumbers';
import { createApiClient } from '../support/server/apiClient';
import { pressControl, server, signInAs } from './support/app';

async function createLead(apiClient: AxiosInstance, companyName: string): Promise<LeadRecord> {
  const payload = {
    companyName,
    documentNumber: generateCnpj(),
    requestedAmount: 750_000_00,
    product: 'CCB',
  };
  return (await apiClient.post('/leads', payload)).data;
}

async function openFunnelAsAgent(): Promise<FakeDeviceServices> {
  const services = await signInAs('agent');
  await pressControl('tab', 'Funnel');
  await screen.findByText(/In progress/);
  return services;
}

async function setOnline({ networkMonitor }: FakeDeviceServices, isOnline: boolean): Promise<void> {
  await act(async () => networkMonitor.setOnline(isOnline));
}

async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

test('typed text survives a 409, and can be reviewed and saved again', async () => {
  const colleagueClient = await createApiClient(server, 'agent2');
  const lead = await createLead(colleagueClient, 'Curtume Couro Bom');
  const services = await openFunnelAsAgent();
  await setOnline(services, false);
  await act(() =>
    colleagueClient.patch(`/leads/${lead.id}`, { version: lead.version, contactName: 'Iara Melo' }),
  );
  await pressControl('button', 'Search leads');
  await typeText('Name, CNPJ or CPF', 'Curtume');
  await pressControl('button', /Curtume Couro Bom/);
  await pressControl('button', 'More actions');
  await pressControl('button', 'Edit lead');
  await typeText('Notes', 'Wants 36 months');
  await pressControl('button', 'Save lead');

  await setOnline(services, true);
  await screen.findByText('Changed by someone else; reloaded.');
  await pressControl('button', '1 change needs your attention');
  await pressControl('button', 'Review my edit: Curtume Couro Bom');
  await pressControl('button', 'Save lead');

  await waitFor(async () => {
    const response = await colleagueClient.get(`/leads/${lead.id}`);
    expect(response.data).toMatchObject({ notes: 'Wants 36 months', contactName: 'Iara Melo' });
  });
});

describe('a lead created offline with a number that a colleague has just registered', () => {
  /** Leaves Pending uploads open, with the duplicate refused and its task waiting. Returns the colleague's lead. */
  async function createDuplicateWithTask(existingName: string): Promise<LeadRecord> {
    const colleagueClient = await createApiClient(server, 'agent2');
    const services = await openFunnelAsAgent();
    await setOnline(services, false);
    const existingLead = await act(() => createLead(colleagueClient, existingName));
    await pressControl('button', 'New lead');
    await typeText('Company name', 'Cachaçaria Duplicada');
    await typeText('CNPJ or CPF', existingLead.documentNumber);
    await typeText('Requested amount', '750000');
    await pressControl('button', 'Save lead');
    await pressControl('button', 'New task');
    await typeText('Title', 'Bring the proposal');
    await pressControl('button', 'Save task');
    await setOnline(services, true);
    await pressControl('button', '1 change needs your attention');
    return existingLead;
  }

  test('links to the existing lead', async () => {
    await createDuplicateWithTask('Engenho Cana Doce');

    await pressControl('button', 'Open Engenho Cana Doce');

    expect(await screen.findByText('Engenho Cana Doce')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Activity' })).toBeOnTheScreen();
  });

  test('has its queued task moved to the existing lead', async () => {
    const agentClient = await createApiClient(server, 'agent');
    const existingLead = await createDuplicateWithTask('Alambique Serra Alta');

    await pressControl('button', 'Move my work to that lead');
    await screen.findByText('Nothing to send');

    const response = await act(() => agentClient.get<{ items: TaskRecord[] }>('/tasks'));
    expect(response.data.items.filter((task) => task.leadId === existingLead.id)).toMatchObject([
      { title: 'Bring the proposal' },
    ]);
  });
});
