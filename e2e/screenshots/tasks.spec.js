import { createAccount } from '../support/api';
import { test } from '../support/fixtures';
import { stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, openTab, signIn } from '../support/session';

const LONG_TITLE =
  'Ask the homeowners association whether panels on the street-facing roof need a hearing first';

async function openTasks(page, account) {
  await signIn(page, account);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Tasks/ }).click();
}

test('tasks and the task form', async ({ page }) => {
  await openTasks(page, DEMO_MANAGER);
  await captureScreen(page, 'tasks');
  await openTab(page, 'Done');
  await captureScreen(page, 'tasks-done');
  await openTab(page, 'To do');
  await page.getByRole('button', { name: 'Call back Priya Nair' }).click();
  await captureScreen(page, 'task-form-edit');
  await page.getByRole('button', { name: 'Delete task' }).click();
  await captureScreen(page, 'task-form-delete');
});

test('tasks while loading', async ({ page }) => {
  await stallRequests(page, '/sync');
  await openTasks(page, await createAccount());
  await captureScreen(page, 'tasks-loading');
});

test('the first task, added offline', async ({ page, context }) => {
  await openTasks(page, await createAccount());
  await captureScreen(page, 'tasks-empty');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add task' }).click();
  await captureScreen(page, 'task-form');
  await page.getByLabel('What needs doing?').fill(LONG_TITLE);
  await page.getByRole('button', { name: 'Save task' }).click();
  await captureScreen(page, 'tasks-offline');
});
