import { clickButton } from './forms';
import { openFromMore } from './session';

export function openImportExport(page) {
  return openFromMore(page, 'Import and export');
}

export async function chooseImportFile(page, content, name = 'leads.csv') {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function reviewImport(page, content, fileName) {
  await openImportExport(page);
  await clickButton(page, /Import leads/);
  await chooseImportFile(page, content, fileName);
}

export async function startImport(page) {
  await clickButton(page, /^Import [\d,]+ rows?$/);
}
