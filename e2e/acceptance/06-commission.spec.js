import { createAccount, createLead } from '../support/api';
import { expect, test } from '../support/fixtures';
import { dragCard } from '../support/pipeline';
import { openTab, signIn } from '../support/session';
import { inviteRep } from '../support/team';

test('signing a $30,000 deal at a rate of 0.1 shows $3,000 and the conversion', async ({
  page,
}) => {
  const manager = await createAccount();
  const rep = await inviteRep(manager);
  await manager.api.patch(`/members/${rep.member.id}`, { commissionRate: 0.1 });
  await createLead(rep, { name: 'Tom Okafor', address: '92 W Alder St' });
  const lead = await createLead(rep, { dealValue: 30000 });
  await signIn(page, rep);
  await openTab(page, 'Pipeline');

  await dragCard(page, lead.name, 'Signed');
  await openTab(page, 'Dashboard');

  const commissionCard = page.getByRole('button', { name: /^Commission/i });
  await expect(commissionCard.getByText('$3,000', { exact: true })).toBeVisible();
  await expect(commissionCard).toContainText('1 signed of 2 new leads');
  await expect(commissionCard).toContainText('50%');
  await commissionCard.click();
  await expect(page.getByText('$30,000 × 10%')).toBeVisible();
});
