import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, openFromMore, signIn } from '../support/session';
import { inviteRep } from '../support/team';

async function openTeam(page, account = DEMO_MANAGER) {
  await signIn(page, account);
  await openFromMore(page, 'Team');
}

test('team and its invites', async ({ page }) => {
  await openTeam(page);
  await expect(page.getByText('sam@example.com')).toBeVisible();
  await captureScreen(page, 'team');
  await clickButton(page, 'Invite a rep');
  await captureScreen(page, 'team-invite-sheet');
  await clickButton(page, 'Cancel');
  await clickButton(page, /sam@example.com/);
  await captureScreen(page, 'team-invite-menu');
});

test('team while offline', async ({ context, page }) => {
  await openTeam(page);
  await expect(page.getByText('sam@example.com')).toBeVisible();
  await clickButton(page, 'Back');
  await context.setOffline(true);
  await openFromMore(page, 'Team');
  await captureScreen(page, 'team-offline');
});

test('member sheets', async ({ page }) => {
  await openTeam(page);
  await clickButton(page, /Luis Ortega/);
  await captureScreen(page, 'team-member-menu');
  await clickButton(page, /Commission rate/);
  await captureScreen(page, 'team-rate-sheet');
  await clickButton(page, 'Cancel');
  await clickButton(page, /Luis Ortega/);
  await clickButton(page, /Remove from team/);
  await captureScreen(page, 'member-picker');
  await page.getByRole('radio', { name: 'Keisha' }).click();
  await captureScreen(page, 'team-remove-dialog');
});

test('team settings', async ({ page }) => {
  await openTeam(page);
  await clickButton(page, 'Team settings');
  await captureScreen(page, 'team-settings');
  await clickButton(page, /Arizona time/);
  await expect(page.getByText('Eastern time')).toBeVisible();
  await captureScreen(page, 'time-zone-sheet');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'time-zone-sheet-no-results');
});

test('team of one', async ({ page }) => {
  await openTeam(page, await createAccount());
  await expect(page.getByText('Just you so far')).toBeVisible();
  await captureScreen(page, 'team-empty');
});

test('team with long names', async ({ page }) => {
  const manager = await createAccount({ teamName: 'Greater Southwest Renewable Energy Partners' });
  await inviteRep(manager, { displayName: 'Maximiliano Featherstonehaugh-Villanueva' });
  await openTeam(page, manager);
  await expect(page.getByText('Maximiliano')).toBeVisible();
  await captureScreen(page, 'team-long-text');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`team ${state}`, async ({ page }) => {
    await interceptRequests(page, '/members');
    await openTeam(page);
    await captureScreen(page, `team-${state}`);
  });
}
