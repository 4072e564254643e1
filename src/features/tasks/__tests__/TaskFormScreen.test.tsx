import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildLead, buildTask } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { selectTasksById, type AppStore } from '../../../store';

const DENIED_MESSAGE = 'Notifications are off for Alçada, so this phone will not remind you.';
const task = buildTask({ title: 'Call back', dueAt: '2027-01-08T17:30:00Z' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:41') }));

function listTasks(store: AppStore) {
  return [...selectTasksById(store.getState()).values()];
}

function selectOption(name: string): Promise<void> {
  return fireEventAsync.press(screen.getByRole('radio', { name }));
}

function enableReminder(): Promise<void> {
  return fireEventAsync(screen.getByLabelText('Remind me'), 'valueChange', true);
}

async function saveTask(): Promise<void> {
  await pressButton('Save task');
  await screen.findByText(/^Task saved/);
}

it('saves a new task for a lead while offline', async () => {
  const lead = buildLead();
  const { store } = await renderScreen(
    'TaskForm',
    { leadId: lead.id },
    { records: { leads: [lead] }, isOffline: true },
  );
  await fillField('Title', 'Visit the plant');
  await selectOption('High');
  await selectOption('Tomorrow');

  await saveTask();

  expect(listTasks(store)).toMatchObject([
    { title: 'Visit the plant', priority: 'high', dueAt: '2027-01-09T13:00:00.000Z', leadId: lead.id },
  ]);
});

it('requires a title', async () => {
  await renderScreen('TaskForm', {});

  await pressButton('Save task');

  expect(await screen.findByText('Enter a title for the task.')).toBeOnTheScreen();
});

it('keeps the form when the phone cannot store the task', async () => {
  const { services } = await renderScreen('TaskForm', {});
  await fillField('Title', 'Visit the plant');
  services.keyValueStore.failsWrites = true;

  await pressButton('Save task');

  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Visit the plant');
});

it('saves the typed text as a new task when the task is deleted elsewhere', async () => {
  const { store, receiveChanges } = await renderScreen(
    'TaskForm',
    { taskId: task.id },
    { records: { tasks: [task] } },
  );
  await fillField('Title', 'Call back about the rate');
  await receiveChanges({ deletions: [{ collection: 'tasks', id: task.id }] });

  await saveTask();

  expect(listTasks(store)).toMatchObject([{ title: 'Call back about the rate' }]);
});

it('says that a task deleted earlier is no longer available', async () => {
  await renderScreen('TaskForm', { taskId: task.id });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

it('does not offer to open a linked lead that no longer exists', async () => {
  const tasks = [{ ...task, leadId: 'deleted-lead-id' }];

  await renderScreen('TaskForm', { taskId: task.id }, { records: { tasks } });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(task.title);
  expect(screen.queryByRole('button', { name: 'Open lead' })).toBeNull();
});

it('deletes the task and closes the form', async () => {
  const { store, navigation } = await renderScreen(
    'TaskForm',
    { taskId: task.id },
    { records: { tasks: [task] } },
  );

  await pressButton('Delete task');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Today'));
  expect(listTasks(store)).toEqual([]);
});

describe('the reminder', () => {
  it('is scheduled once the user allows notifications', async () => {
    const { services } = await renderScreen('TaskForm', { title: 'Call back' });
    services.reminderScheduler.permission = 'undetermined';

    await enableReminder();
    await saveTask();

    expect(services.reminderScheduler.scheduledReminders).toMatchObject([{ title: 'Call back' }]);
  });

  it('shows a warning when notifications are denied', async () => {
    const { services } = await renderScreen('TaskForm', {});
    services.reminderScheduler.permission = 'denied';

    await enableReminder();

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  it('hides its warning after notifications are allowed in the system settings', async () => {
    const { services } = await renderScreen('TaskForm', {});
    services.reminderScheduler.permission = 'denied';
    await enableReminder();

    services.reminderScheduler.permission = 'granted';
    await act(async () => services.system.setForeground(true));

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});
