import { openTab } from './session';

export async function openImportExport(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /export/i }).click();
}

export async function chooseImportFile(page, content, name = 'leads.csv') {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function reviewImport(page, content, fileName) {
  await openImportExport(page);
  await page.getByRole('button', { name: 'Import leads' }).click();
  await chooseImportFile(page, content, fileName);
}

export async function startImport(page) {
  await page.getByRole('button', { name: /^Import [\d,]+ rows?$/ }).click();
}
