import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { dragCard, getCard, getColumn, startCardDrag } from '../support/pipeline';
import { openTab, signIn } from '../support/session';

async function openBoardWithLead(page) {
  const account = await createAccount();
  const lead = await createLead(account);
  await signIn(page, account);
  await openTab(page, 'Pipeline');
  return { lead, fetchLead: () => account.api.get(`/leads/${lead.id}`) };
}

test('cancelling the reason returns a card dragged to Lost', async ({ page }) => {
  const { lead, fetchLead } = await openBoardWithLead(page);

  await dragCard(page, lead.name, 'Lost');
  await expect(page.getByRole('heading', { name: 'Why was this deal lost?' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getCard(getColumn(page, 'Knocked'), lead.name)).toBeVisible();
  expect(await fetchLead()).toMatchObject({ stage: 'knocked' });
});

test('confirming the reason stores the move to Lost', async ({ page }) => {
  const { lead, fetchLead } = await openBoardWithLead(page);

  await dragCard(page, lead.name, 'Lost');
  await page.getByRole('button', { name: 'Renting' }).click();
  await page.getByRole('button', { name: 'Mark lost' }).click();

  await expect.poll(fetchLead).toMatchObject({ stage: 'lost', lostReason: 'Renting' });
});

test('holding a card at the edge pages the board to a distant column', async ({ page }) => {
  const { lead, fetchLead } = await openBoardWithLead(page);
  const { width } = page.viewportSize();

  await startCardDrag(page, lead.name);
  await page.mouse.move(width - 8, 300, { steps: 8 });
  await expect(getColumn(page, 'Installed')).toBeInViewport({ ratio: 0.99 });
  await page.mouse.move(width / 2, 300, { steps: 8 });
  await page.mouse.up();

  await expect.poll(fetchLead).toMatchObject({ stage: 'installed' });
});
