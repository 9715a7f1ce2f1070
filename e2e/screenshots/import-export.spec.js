import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { chooseImportFile, openImportExport, reviewImport, startImport } from '../support/imports';
import { stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, signIn } from '../support/session';

const FILE_NAME = 'salesrabbit-leads.csv';
const FILE_CONTENT = [
  'First Name,Last Name,Primary Phone,Address 1,City,State,Postal Code,Lead Status,Area',
  'Elena,Brooks,(480) 555-0142,1426 Larkspur Dr,Gilbert,AZ,85234,Callback,North',
  'Marisol,Vega,480.555.0117,418 Juniper Ct,Gilbert,AZ,85234,Appointment,North',
  'Tom,Okafor,555-0199,92 W Alder St,Gilbert,AZ,85233,Customer,West',
  'Walter,Hsu,,,,,,Go Back,West',
  'Elena,Brooks,,1426 Larkspur Drive,Gilbert,AZ,85234,Callback,North',
].join('\n');

test('export and file selection', async ({ page }) => {
  await signIn(page, DEMO_MANAGER);
  await openImportExport(page);
  await captureScreen(page, 'import-export');
  await page.getByRole('button', { name: 'Import leads' }).click();
  await captureScreen(page, 'import-start');
  await chooseImportFile(page, '%PDF-1.7', 'proposal.pdf');
  await expect(page.getByText(/isn’t a table/)).toBeVisible();
  await captureScreen(page, 'import-refused');
});

test('import that is interrupted and resumed', async ({ page, context }) => {
  await signIn(page, await createAccount());
  await reviewImport(page, FILE_CONTENT, FILE_NAME);
  await captureScreen(page, 'import-review');
  await page.getByRole('button', { name: 'Column Area' }).click();
  await captureScreen(page, 'import-field-sheet');
  await page.getByRole('button', { name: 'Skip this column' }).click();
  await captureScreen(page, 'import-columns');

  await context.setOffline(true);
  await startImport(page);
  await captureScreen(page, 'import-paused');
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(page.getByLabel('100% done. 2 imported, 1 merged, 2 rejected')).toBeVisible();
  await captureScreen(page, 'import-finished');
});

test('import in progress', async ({ page }) => {
  await signIn(page, await createAccount());
  await reviewImport(page, FILE_CONTENT, FILE_NAME);
  await stallRequests(page, '/imports/batches');
  await startImport(page);
  await captureScreen(page, 'import-running');
});
