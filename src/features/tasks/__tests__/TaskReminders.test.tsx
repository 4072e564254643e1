import { act, screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../tests/support/device';
import { buildLead, buildTask } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { PermissionStatus } from '../../../shared/device';
import { preferencesChanged } from '../../../store';

const lead = buildLead({ companyName: 'Transportes Ipê' });
const task = buildTask({
  title: 'Call back',
  leadId: lead.id,
  dueAt: '2027-01-08T14:30:00-03:00',
  reminder: true,
});
const records = { leads: [lead], tasks: [task, buildTask({ dueAt: task.dueAt, reminder: false })] };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:41') }));

async function renderApp(permission: PermissionStatus = 'granted') {
  const services = createFakeDeviceServices();
  services.reminderScheduler.permission = permission;
  const app = await renderScreen('Tabs', undefined, { records, services });
  return { ...app, scheduler: services.reminderScheduler };
}

describe('scheduling', () => {
  it('includes only the tasks whose reminder is enabled', async () => {
    const { scheduler } = await renderApp();

    expect(scheduler.scheduledReminders).toEqual([
      {
        taskId: task.id,
        title: 'Call back',
        body: 'Due at 14:30 · Transportes Ipê',
        triggerAt: new Date(task.dueAt),
      },
    ]);
  });

  it('follows a task rescheduled on another phone', async () => {
    const { scheduler, receiveChanges } = await renderApp();
    const dueAt = '2027-01-09T12:00:00Z';

    await receiveChanges({ tasks: [{ ...task, dueAt }] });

    expect(scheduler.scheduledReminders).toMatchObject([{ triggerAt: new Date(dueAt) }]);
  });

  it.each([
    ['completed', { tasks: [{ ...task, done: true, doneAt: '2027-01-08T12:00:00Z' }] }],
    ['deleted', { deletions: [{ collection: 'tasks' as const, id: task.id }] }],
  ])('cancels the reminder of a task %s on another phone', async (_description, changes) => {
    const { scheduler, receiveChanges } = await renderApp();

    await receiveChanges(changes);

    expect(scheduler.scheduledReminders).toEqual([]);
  });

  it('follows a language change', async () => {
    const { scheduler, store } = await renderApp();

    await act(async () => store.dispatch(preferencesChanged({ language: 'pt-BR' })));

    expect(scheduler.scheduledReminders).toMatchObject([{ body: 'Prazo: 14:30 · Transportes Ipê' }]);
  });

  it('requests permission when a reminder was set on another phone', async () => {
    const { scheduler } = await renderApp('undetermined');

    expect(scheduler.scheduledReminders).toHaveLength(1);
  });

  it('schedules nothing while notifications are denied', async () => {
    const { scheduler } = await renderApp('denied');

    expect(scheduler.scheduledReminders).toEqual([]);
  });

  it('resumes after notifications are allowed in the system settings', async () => {
    const { scheduler, services } = await renderApp('denied');

    scheduler.permission = 'granted';
    await act(async () => services.system.setForeground(true));

    expect(scheduler.scheduledReminders).toHaveLength(1);
  });
});

describe('pressing a reminder', () => {
  it('opens its task above a form that is already open', async () => {
    const { services } = await renderScreen('TaskForm', { title: 'Unsaved task' }, { records });

    await act(async () => services.reminderScheduler.pressReminder(task.id));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call back');
  });

  it('opens its task after a cold start', async () => {
    const services = createFakeDeviceServices();
    jest.spyOn(services.reminderScheduler, 'addPressListener').mockImplementationOnce((listener) => {
      listener(task.id);
      return jest.fn();
    });

    await renderScreen('Tabs', undefined, { records, services });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call back');
  });
});
