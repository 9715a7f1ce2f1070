import { getAlertBanner, reassignLeadToSignedInRep } from '../support/alerts';
import { expect, test } from '../support/fixtures';

test('with the push permission denied, the in-app banner opens a reassigned lead', async ({
  page,
}) => {
  const lead = await reassignLeadToSignedInRep(page);

  await getAlertBanner(page).click();

  await expect(page.getByRole('heading', { name: lead.name })).toBeVisible();
});
