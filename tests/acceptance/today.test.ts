import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { listTaskTitles } from '../support/listRows';
import { createApiClient } from '../support/server/apiClient';
import { pressControl, server, signInAs } from './support/app';

async function addTask(title: string, priority: string, dueHour: number): Promise<void> {
  const dueAt = new Date(new Date().setHours(dueHour, 0, 0, 0));
  await pressControl('button', 'Add task');
  await fireEventAsync.changeText(screen.getByLabelText('Title'), title);
  await pressControl('radio', priority);
  await pressControl('button', /^Due:/);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', dueAt);
  await pressControl('button', 'Save task');
  await screen.findByRole('checkbox', { name: title });
}

test('a high-priority task due at 09:00 comes before a low-priority task due at 08:00 on Today', async () => {
  const apiClient = await createApiClient(server, 'empty-org-agent');
  await signInAs('empty-org-agent');
  await screen.findByText('No tasks today.');

  await addTask('Plan next week', 'Low', 8);
  await addTask('Visit the plant', 'High', 9);

  await waitFor(async () => expect((await apiClient.get('/tasks')).data.items).toHaveLength(2));
  expect(listTaskTitles()).toEqual(['Visit the plant', 'Plan next week']);
});
