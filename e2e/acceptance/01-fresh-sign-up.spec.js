import { expect, test } from '../support/fixtures';
import { getColumn } from '../support/pipeline';
import { openTab, signUp } from '../support/session';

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
  await signUp(page);

  await openTab(page, 'More');
  await expect(page.getByText('Desert Sun Solar · Manager')).toBeVisible();
  await openTab(page, 'Pipeline');
  await expect(page.getByRole('button', { name: 'Log your first knock' })).toBeVisible();
  for (const stageLabel of STAGE_LABELS) {
    await expect(getColumn(page, stageLabel).getByText('0', { exact: true })).toBeVisible();
  }
});
