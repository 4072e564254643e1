export const today = {
  addTask: 'Add task',
  summary: {
    label: 'Your day',
    remaining_zero: 'All done',
    remaining_one: '{{count}} task to go',
    remaining_other: '{{count}} tasks to go',
    progress: '{{doneCount}} of {{totalCount}} done',
    overdue: 'Overdue',
    dueToday: 'Due today',
    done: 'Done',
  },
  empty: {
    title: 'No tasks today.',
    nextTask: 'Next: {{title}}\n{{dueAt}}',
    noNextTask: 'Plan a call, a visit or a follow-up.',
  },
  readOnly: {
    message:
      'As an admin you can follow leads and committees here. Members and roles are managed in the web console.',
    openFunnel: 'Open the funnel',
  },
};
