import { signInToPreview } from '../e2e/support/sessions';
import { test } from './support/fixtures';
import { editSyncPages } from './support/syncPages';

const TASK_TITLE = 'Collect the signed proposal';

test('Today and the task lists', async ({ page, context, t, captureScreen }) => {
  await signInToPreview(page, 'agent');
  await page.getByText(TASK_TITLE).waitFor();
  await captureScreen('today');

  await page.getByRole('button', { name: t('tasks:list.title') }).click();
  await captureScreen('tasks-upcoming');
  await page.getByRole('tab', { name: t('tasks:list.completed.tab') }).click();
  await captureScreen('tasks-completed');

  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: TASK_TITLE }).click();
  await page.getByText(t('tasks:toasts.completed')).waitFor();
  await captureScreen('today-undo');
});

test("a task's menu and form", async ({ page, t, captureScreen }) => {
  await signInToPreview(page, 'agent');
  await page.getByRole('button', { name: TASK_TITLE }).click();
  await captureScreen('task-menu');

  await page.getByRole('button', { name: t('tasks:editTask') }).click();
  await page.getByRole('switch', { name: t('tasks:form.reminder') }).click();
  await page.getByText(t('tasks:reminders.permissionDenied')).waitFor();
  await captureScreen('task-form-notifications-denied');
});

test('a day without tasks', async ({ page, t, captureScreen }) => {
  await editSyncPages(page, ({ tasks }) => ({
    tasks: tasks.filter(({ title }) => title === 'Confirm the guarantors'),
  }));
  await signInToPreview(page, 'agent');
  await page.getByText(t('today:empty.title')).waitFor();
  await captureScreen('today-empty');

  await page.getByRole('button', { name: t('tasks:list.title') }).click();
  await page.getByRole('tab', { name: t('tasks:list.completed.tab') }).click();
  await captureScreen('tasks-empty');

  await page.getByRole('button', { name: t('tasks:newTask') }).click();
  await page.getByRole('button', { name: t('tasks:form.save') }).click();
  await page.getByText(t('tasks:form.titleRequired')).waitFor();
  await captureScreen('task-form-new');
});

test('Today of a committee member', async ({ page, captureScreen }) => {
  await editSyncPages(page, ({ tasks }) => ({ tasks: tasks.map((task) => ({ ...task, reminder: true })) }));
  await signInToPreview(page, 'member');
  await page.getByRole('checkbox').waitFor();
  await captureScreen('today-member');
});

test('Today of an admin', async ({ page, t, captureScreen }) => {
  await signInToPreview(page, 'admin');
  await page.getByText(t('today:readOnly.message')).waitFor();
  await captureScreen('today-admin');
});
