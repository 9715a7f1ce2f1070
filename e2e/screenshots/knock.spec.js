import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { createKnock, getAddressInput, openKnockCapture, saveKnock } from '../support/knocks';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;
const LONG_ADDRESS = '18250 North Camino de los Montañeses Apt 2104, Fountain Hills, AZ 85268';

const openKnockLog = (page) => clickButton(page, /knocks? today/);

test('Knock Capture with location', async ({ page, context }) => {
  const account = await createAccount();
  await createKnock(account, {
    address: '1426 Larkspur Dr',
    createdAt: new Date(Date.now() - THREE_DAYS_MS),
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 33.36, longitude: -111.76 });
  await signIn(page, account);
  await openKnockCapture(page);
  await expect(page.getByText('From your location')).toBeVisible();
  await page.getByLabel('Homeowner’s name').fill('Elena Brooks');
  await page.getByLabel('Phone', { exact: true }).fill('(480) 555-0142');
  await page.getByLabel('Note', { exact: true }).fill('South roof, bill about $240');
  await page.getByRole('radio', { name: 'Interested', exact: true }).click();
  await captureScreen(page, 'knock-capture');
  await clickButton(page, 'Close');
  await captureScreen(page, 'knock-capture-discard');
  await clickButton(page, 'Keep editing');

  await context.setOffline(true);
  await saveKnock(page, 'Not home', 'Save & next door');
  await captureScreen(page, 'knock-capture-next-door');
  await clickButton(page, 'Close');
  await openKnockLog(page);
  await captureScreen(page, 'knock-log-offline');
});

test('Knock Capture without location', async ({ page }) => {
  const manager = await createAccount();
  await createKnock(manager, { address: LONG_ADDRESS, interest: 'not_interested' });
  await signIn(page, await inviteRep(manager));
  await openKnockCapture(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'knock-capture-invalid');

  await getAddressInput(page).fill(LONG_ADDRESS);
  await expect(page.getByText('has a lead here')).toBeVisible();
  await page.getByRole('button', { name: 'Add to do-not-knock list' }).click();
  await captureScreen(page, 'do-not-knock-sheet');
  await page.getByRole('button', { name: 'Add to list' }).click();
  await getAddressInput(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'knock-capture-warnings');
});

test('knock log and return visits', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openKnockLog(page);
  await captureScreen(page, 'knock-log');
  await page
    .getByRole('button', { name: /Not home/ })
    .first()
    .click();
  await captureScreen(page, 'knock-log-actions');
  await page.getByRole('button', { name: 'Dismiss sheet' }).click({ position: { x: 20, y: 100 } });
  await page.getByRole('tab', { name: 'Go back' }).click();
  await captureScreen(page, 'go-back');
  await page
    .getByRole('button', { name: /\d (try|tries)/ })
    .first()
    .click();
  await captureScreen(page, 'knock-capture-return-visit');
});

test('empty knock log', async ({ page }) => {
  await signIn(page, await createAccount());
  await openKnockLog(page);
  await captureScreen(page, 'knock-log-empty');
  await page.getByRole('tab', { name: 'Go back' }).click();
  await captureScreen(page, 'go-back-empty');
});

test('do-not-knock list', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Do not knock' }).click();
  await captureScreen(page, 'do-not-knock-empty');

  await page.getByRole('button', { name: 'Paste a list' }).click();
  const lines = ['418 Juniper Ct, Gilbert', '92 W Alder St, Gilbert', LONG_ADDRESS, 'Saguaro Way'];
  await page.getByLabel('Addresses', { exact: true }).fill(lines.join('\n'));
  await page.getByLabel('Reason').fill('City no-solicitation list');
  await page.getByRole('button', { name: 'Add addresses' }).click();
  await captureScreen(page, 'do-not-knock-paste');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen(page, 'do-not-knock');
  await clickButton(page, 'Remove 418 Juniper Ct');
  await captureScreen(page, 'do-not-knock-remove');
  await clickButton(page, 'Cancel');
  await page.getByLabel('Search addresses').fill('Mesquite');
  await captureScreen(page, 'do-not-knock-no-results');
});
