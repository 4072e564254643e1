import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { listTaskTitles } from '../../../../tests/support/listRows';
import { ADMIN, buildLead, buildTask } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { TaskRecord } from '../../../shared/api';
import { selectEntries, selectTasksById } from '../../../store';
import { TaskCheckbox } from '../../tasks/components/TaskCheckbox';

// Each render of a row renders its checkbox, whose calls therefore identify the rendered rows.
jest.mock('../../tasks/components/TaskCheckbox', () => ({
  TaskCheckbox: jest.fn(jest.requireActual('../../tasks/components/TaskCheckbox').TaskCheckbox),
}));

const lead = buildLead();
const task = buildTask({ title: 'Visit the plant', leadId: lead.id, dueAt: '2027-01-08T14:30' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:41') }));

function renderToday(tasks: TaskRecord[]) {
  return renderScreen('Tabs', { screen: 'Today' }, { records: { leads: [lead], tasks }, isOffline: true });
}

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function completeTask(title: string): Promise<void> {
  await fireEventAsync.press(screen.getByRole('checkbox', { name: title }));
  await screen.findByText('Task completed');
}

describe('the list', () => {
  it("orders overdue and today's tasks by priority, then by due time", async () => {
    await renderToday([
      buildTask({ title: 'Low, overdue', priority: 'low', dueAt: '2027-01-06T08:00' }),
      buildTask({ title: 'High, 11:00', priority: 'high', dueAt: '2027-01-08T11:00' }),
      buildTask({ title: 'Medium, 07:00', priority: 'medium', dueAt: '2027-01-08T07:00' }),
      buildTask({ title: 'High, 09:00', priority: 'high', dueAt: '2027-01-08T09:00' }),
    ]);

    expect(listTaskTitles()).toEqual(['High, 09:00', 'High, 11:00', 'Medium, 07:00', 'Low, overdue']);
  });

  it('includes a task due 23:30 in São Paulo, when it is already tomorrow in UTC', async () => {
    await renderToday([
      buildTask({ title: '23:30', dueAt: '2027-01-09T02:30:00Z' }),
      buildTask({ title: 'Midnight', dueAt: '2027-01-09T03:00:00Z' }),
    ]);

    expect(listTaskTitles()).toEqual(['23:30']);
  });

  it('rolls over at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59'));
    await renderToday([task, buildTask({ title: 'Saturday call', dueAt: '2027-01-09T09:00' })]);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday 14:30')).toBeOnTheScreen();
    expect(listTaskTitles()).toEqual(['Visit the plant', 'Saturday call']);
  });

  it("is summarized with today's figures", async () => {
    await renderToday([
      task,
      buildTask({ dueAt: '2027-01-08T08:00' }),
      buildTask({ dueAt: '2027-01-07T16:00' }),
      buildTask({ done: true, doneAt: '2027-01-08T08:00' }),
      buildTask({ done: true, doneAt: '2027-01-07T08:00' }),
    ]);

    expect(screen.getByText('3 tasks to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('Overdue: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Due today: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done: 1')).toBeOnTheScreen();
  });

  it('names the next task when there is none today', async () => {
    await renderToday([buildTask({ title: 'Confirm the guarantors', dueAt: '2027-01-11T10:00' })]);

    expect(screen.getByText('No tasks today.')).toBeOnTheScreen();
    expect(screen.getByText('Next: Confirm the guarantors Monday 10:00')).toBeOnTheScreen();
  });

  it('offers no task action to someone who is only an admin', async () => {
    await renderScreen('Tabs', { screen: 'Today' }, { user: ADMIN });

    expect(screen.getByText(/^As an admin/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /task/ })).toBeNull();
  });
});

describe('completing a task', () => {
  it('is saved while its row is still animating out', async () => {
    const { store } = await renderToday([task]);

    await fireEventAsync.press(screen.getByRole('checkbox', { name: task.title }));

    expect(selectEntries(store.getState())).toMatchObject([{ recordId: task.id, payload: { done: true } }]);
    expect(screen.getByRole('checkbox', { name: task.title })).toBeChecked();
  });

  it('removes it from the list', async () => {
    await renderToday([task]);

    await completeTask(task.title);

    await waitFor(() => expect(listTaskTitles()).toEqual([]));
  });

  it('plays a haptic effect', async () => {
    const { services } = await renderToday([task]);

    await completeTask(task.title);

    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('can be undone', async () => {
    await renderToday([task]);
    await completeTask(task.title);

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: task.title })).not.toBeChecked();
  });

  it('leaves it open when the phone cannot store the change', async () => {
    const { services } = await renderToday([task]);
    services.keyValueStore.failsWrites = true;

    await fireEventAsync.press(screen.getByRole('checkbox', { name: task.title }));

    expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: task.title })).not.toBeChecked();
  });

  it('re-renders no other row', async () => {
    await renderToday([
      buildTask({ title: 'Row above', priority: 'high' }),
      task,
      buildTask({ title: 'Row below', priority: 'low', leadId: lead.id }),
    ]);
    jest.mocked(TaskCheckbox).mockClear();

    await completeTask(task.title);

    const renderedTitles = jest.mocked(TaskCheckbox).mock.calls.map(([{ label }]) => label);
    expect(new Set(renderedTitles)).toEqual(new Set([task.title]));
  });
});

describe("a task's menu", () => {
  it('opens the linked lead', async () => {
    const { navigation } = await renderToday([task]);
    await pressButton(/Visit the plant/);

    await pressButton(/Open lead/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: lead.id } });
  });

  it('moves the task to the same time tomorrow', async () => {
    const { store } = await renderToday([task]);
    await pressButton(/Visit the plant/);

    await pressButton(/Move to tomorrow/);

    await screen.findByText('Rescheduled · Tomorrow 14:30');
    expect(selectTasksById(store.getState()).get(task.id)?.dueAt).toBe('2027-01-09T17:30:00.000Z');
  });

  it('keeps the task when its deletion is cancelled', async () => {
    const { services } = await renderToday([task]);
    services.dialogs.isConfirmed = false;
    await pressButton(/Visit the plant/);

    await pressButton('Delete task');

    expect(services.dialogs.requests).toMatchObject([{ title: 'Delete this task?' }]);
    expect(listTaskTitles()).toEqual([task.title]);
  });
});
