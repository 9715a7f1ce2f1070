import { createAccount } from '../support/api';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/forms';
import { chooseImportFile, openImportExport, reviewImport, startImport } from '../support/imports';
import { stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { DEMO_MANAGER, DEMO_REP, openFromMore, signIn } from '../support/session';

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
  await clickButton(page, /Import leads/);
  await captureScreen(page, 'import-start');
  await chooseImportFile(page, '%PDF-1.7', 'proposal.pdf');
  await expect(page.getByText(/isn’t a table/)).toBeVisible();
  await captureScreen(page, 'import-refused');
});

test('export for a rep', async ({ page }) => {
  await signIn(page, DEMO_REP);
  await openFromMore(page, 'Export');
  await captureScreen(page, 'export-rep');
  await clickButton(page, /^Commission statement/);
  await captureScreen(page, 'export-period-sheet');
});

test('import that is interrupted and resumed', async ({ page, context }) => {
  await signIn(page, await createAccount());
  await reviewImport(page, FILE_CONTENT, FILE_NAME);
  await captureScreen(page, 'import-review');
  await clickButton(page, /^Column Area/);
  await captureScreen(page, 'import-field-sheet');
  await clickButton(page, 'Skip this column');
  await captureScreen(page, 'import-columns');

  await context.setOffline(true);
  await startImport(page);
  await captureScreen(page, 'import-paused');
  await context.setOffline(false);
  await clickButton(page, 'Resume');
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
