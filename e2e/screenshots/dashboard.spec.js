import { createAccount, createLead } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, DEMO_REP, openTab, signIn } from '../support/session';

async function openDashboard(page, account) {
  await signIn(page, account);
  await openTab(page, 'Dashboard');
}

const openStatement = (page) => page.getByRole('button', { name: /^Commission/i }).click();

test('team dashboard and statement', async ({ page }) => {
  await openDashboard(page, DEMO_MANAGER);
  await captureScreen(page, 'dashboard');
  await openTab(page, '30 days');
  await captureScreen(page, 'dashboard-30-days');
  await page.getByText(/of booked$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-funnel');
  await page.getByRole('button', { name: 'Sort reps by' }).click();
  await captureScreen(page, 'dashboard-sort-sheet');
  await page.getByRole('radio', { name: 'Commission' }).click();
  await openStatement(page);
  await captureScreen(page, 'commission-statement');
});

test('a rep’s dashboard, online and offline', async ({ page, context }) => {
  await openDashboard(page, DEMO_REP);
  await page.getByRole('tab', { name: 'Today' }).first().click();
  await expect(page.getByText('Per hour')).toBeVisible();
  await captureScreen(page, 'dashboard-today');
  await context.setOffline(true);
  await captureScreen(page, 'dashboard-offline');
});

test('dashboard after a restart without a connection', async ({ page }) => {
  await openDashboard(page, DEMO_REP);
  await expect(page.getByText('Per day')).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await openTab(page, 'Dashboard');
  await expect(page.getByText('as of today')).toBeVisible();
  await captureScreen(page, 'dashboard-offline-restart');
});

test('dashboard and statement of a new team', async ({ page }) => {
  await openDashboard(page, await createAccount());
  await captureScreen(page, 'dashboard-empty');
  await openStatement(page);
  await captureScreen(page, 'commission-statement-empty');
});

test('large amounts, long names and a lost deal', async ({ page }) => {
  const account = await createAccount();
  await account.api.patch('/team', { defaultCommissionRate: 0.08125 });
  const lostLead = await createLead(account, {
    name: 'Superstition Mountain Homeowners Association Clubhouse',
    dealValue: 98_765_432.1,
  });
  for (const lead of [lostLead, await createLead(account, { address: '92 W Alder St' })]) {
    await account.api.patch(`/leads/${lead.id}/stage`, { stage: 'signed' });
  }
  await account.api.patch(`/leads/${lostLead.id}/stage`, { stage: 'lost', lostReason: 'Renting' });
  await openDashboard(page, account);
  await captureScreen(page, 'dashboard-large-numbers');
  await openStatement(page);
  await captureScreen(page, 'commission-statement-long-text');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`dashboard and statement in the ${state} state`, async ({ page }) => {
    await interceptRequests(page, '/dashboard/commission');
    await interceptRequests(page, '/dashboard?period=30d');
    await openDashboard(page, DEMO_MANAGER);
    await openTab(page, '30 days');
    await captureScreen(page, `dashboard-${state}`);
    await openTab(page, '7 days');
    await openStatement(page);
    await captureScreen(page, `commission-statement-${state}`);
  });
}
