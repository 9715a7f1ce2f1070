import { readFile } from 'node:fs/promises';
import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openImportExport, reviewImport, startImport } from '../support/imports';
import { createKnock } from '../support/knocks';
import { signIn } from '../support/session';

const PRESERVED_FIELDS = [
  'name',
  'phone',
  'email',
  'address',
  'source',
  'stage',
  'lostReason',
  'systemKw',
  'dealValue',
  'smsConsent',
  'optedOutSms',
  'optedOutEmail',
];

async function createSourceLeads(account) {
  await createKnock(account, { address: '12 Oak St, Apt 4, Mesa', interest: 'maybe' });
  await createLead(account, {
    name: '=José "Pepe" O’Neil',
    phone: '+14805550171',
    stage: 'signed',
    systemKw: 8.415,
    dealValue: 30000.5,
  });
  const optedOutRow = {
    rowNumber: 1,
    name: 'Walter Hsu',
    phone: '+442079460958',
    email: 'walter@example.com',
    source: 'inbound_call',
    stage: 'lost',
    lostReason: '-Shade; trees',
    optedOutSms: true,
    optedOutEmail: true,
  };
  await account.api.post('/imports/batches', { ownerId: account.member.id, rows: [optedOutRow] });
}

async function listPreservedValues(account) {
  const { items } = await account.api.get('/leads');
  return items.map((lead) => PRESERVED_FIELDS.map((field) => lead[field])).sort();
}

test('exported leads import into a new team with the same values and opt-outs', async ({
  page,
}) => {
  const [sourceAccount, targetAccount] = [await createAccount(), await createAccount()];
  await createSourceLeads(sourceAccount);
  await signIn(page, sourceAccount);
  await openImportExport(page);
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /Contacts, stages/ }).click();
  const content = await readFile(await (await downloadPromise).path());
  await page.evaluate(() => globalThis.localStorage.clear());
  await signIn(page, targetAccount);

  await reviewImport(page, content);
  await startImport(page);

  await expect(page.getByLabel('100% done. 3 imported, 0 merged, 0 rejected')).toBeVisible();
  expect(await listPreservedValues(targetAccount)).toEqual(
    await listPreservedValues(sourceAccount),
  );
});
