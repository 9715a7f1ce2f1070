import { createUniqueEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton, fillFields } from '../support/forms';
import { getColumn } from '../support/pipeline';
import { openTab } from '../support/session';

const STAGE_LABELS = [
  'Knocked',
  'Interested',
  'Appointment Set',
  'Proposal Sent',
  'Signed',
  'Permitting',
  'Installed',
];

test('a fresh sign-up makes a manager whose board has 7 empty columns', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Start or join a team');
  await fillFields(page, {
    'Your name': 'Dana Reed',
    'Team name': 'Desert Sun Solar',
    Email: createUniqueEmail(),
    Password: 'test-password',
  });
  await clickButton(page, 'Create team');

  await openTab(page, 'More');
  await expect(page.getByText('Desert Sun Solar · Manager')).toBeVisible();
  await openTab(page, 'Pipeline');
  await expect(page.getByRole('button', { name: 'Log your first knock' })).toBeVisible();
  for (const stageLabel of STAGE_LABELS) {
    await expect(getColumn(page, stageLabel).getByText('0', { exact: true })).toBeVisible();
  }
});
