import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  LONG_LEAD_FIELDS,
  dragCard,
  filterDeals,
  hoverStageTarget,
  searchDeals,
  showColumn,
  startCardDrag,
} from '../support/pipeline';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, DEMO_REP, openTab, signIn } from '../support/session';

async function openBoard(page, account) {
  await signIn(page, account);
  await openTab(page, 'Pipeline');
}

test('own board', async ({ page }) => {
  await openBoard(page, DEMO_REP);
  await showColumn(page, 'Appointment Set');
  await captureScreen(page, 'pipeline-board');
  await showColumn(page, 'Installed');
  await captureScreen(page, 'pipeline-lost-collapsed');
  await showColumn(page, 'Lost');
  await captureScreen(page, 'pipeline-lost-expanded');
  await searchDeals(page, 'ar');
  await captureScreen(page, 'pipeline-search');
  await page.getByRole('searchbox').fill('Zzyzx');
  await captureScreen(page, 'pipeline-no-results');
});

test('team board', async ({ page }) => {
  await openBoard(page, DEMO_MANAGER);
  await filterDeals(page, 'Whole team');
  await expect(page.getByText(/^Whole team · \d+ open/)).toBeVisible();
  await captureScreen(page, 'pipeline-team');
  await stallRequests(page, '/pipeline');
  await filterDeals(page, 'Luis');
  await captureScreen(page, 'pipeline-loading');
  await failRequests(page, '/pipeline');
  await filterDeals(page, 'Keisha');
  await captureScreen(page, 'pipeline-error');
  await page.getByRole('button', { name: 'Filter deals' }).click();
  await captureScreen(page, 'pipeline-filter');
});

test('empty board', async ({ page }) => {
  await openBoard(page, await createAccount());
  await captureScreen(page, 'pipeline-empty');
});

test('moving a deal', async ({ page, context }) => {
  const account = await createAccount();
  await createLead(account, LONG_LEAD_FIELDS);
  const { name } = await createLead(account, { systemKw: 8.4 });
  await openBoard(page, account);
  await captureScreen(page, 'pipeline-long-text');

  await startCardDrag(page, name);
  await hoverStageTarget(page, 'Appointment Set');
  await captureScreen(page, 'pipeline-drag');
  await page.mouse.up();
  await captureScreen(page, 'pipeline-appointment-prompt');
  await page.getByRole('button', { name: 'Not now' }).click();

  await showColumn(page, 'Appointment Set');
  await page.getByRole('button', { name: `Move ${name}` }).click();
  await captureScreen(page, 'pipeline-move-to');
  await page.getByRole('button', { name: 'Move to Lost' }).click();
  await page.getByRole('button', { name: 'Roof or shade' }).click();
  await captureScreen(page, 'pipeline-lost-reason');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await context.setOffline(true);
  await dragCard(page, name, 'Signed');
  await captureScreen(page, 'pipeline-deal-value');
  await page.getByLabel('Deal value').fill('31400');
  await page.getByRole('button', { name: 'Save value' }).click();
  await showColumn(page, 'Signed');
  await captureScreen(page, 'pipeline-pending');
});
