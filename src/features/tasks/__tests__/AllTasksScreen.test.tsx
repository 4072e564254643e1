import { fireEventAsync, screen } from '@testing-library/react-native';
import { sortByListPosition } from '../../../../tests/support/listRows';
import { buildTask } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';

const tasks = [
  buildTask({ title: 'Monday task', dueAt: '2027-01-11T10:00' }),
  buildTask({ title: 'Afternoon task', dueAt: '2027-01-08T14:30' }),
  buildTask({ title: 'Late task', dueAt: '2027-01-05T16:00' }),
  buildTask({ title: 'Finished earlier', done: true, doneAt: '2027-01-06T11:00' }),
  buildTask({ title: 'Finished last', done: true, doneAt: '2027-01-08T08:00' }),
];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:41') }));

function listHeadings(): string[] {
  return sortByListPosition(screen.getAllByRole('heading')).map((heading) => heading.props.children);
}

function openTab(name: string): Promise<void> {
  return fireEventAsync.press(screen.getByRole('tab', { name }));
}

it('groups the open tasks by day', async () => {
  await renderScreen('AllTasks', undefined, { records: { tasks } });

  expect(listHeadings()).toEqual(['All tasks', 'Overdue', 'Today', 'Monday, 11 January']);
});

it('groups the completed tasks by the day of completion, latest first', async () => {
  await renderScreen('AllTasks', undefined, { records: { tasks } });

  await openTab('Completed');

  expect(listHeadings()).toEqual(['All tasks', 'Today', 'Wednesday, 6 January']);
});

it('returns a reopened task to the upcoming list', async () => {
  await renderScreen('AllTasks', undefined, { records: { tasks } });
  await openTab('Completed');

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Finished last' }));
  await screen.findByText('Task reopened');
  await openTab('Upcoming');

  expect(await screen.findByRole('checkbox', { name: 'Finished last', checked: false })).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await renderScreen('AllTasks', undefined);

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});
