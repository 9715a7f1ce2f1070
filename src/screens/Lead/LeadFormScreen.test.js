import { act, screen } from '@testing-library/react-native';
import { buildLead, buildSyncPage } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { syncPageReceived } from '../../redux/recordsSlice';
import { LeadFormScreen } from './LeadFormScreen';

const renderEditForm = (lead) =>
  renderScreen(LeadFormScreen, { params: { leadId: lead.id }, state: { leads: [lead] } });

async function submitValues(user, valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
  await user.press(screen.getByRole('button', { name: 'Save lead' }));
}

it('adds a lead and opens it', async () => {
  const { store, user, getCurrentRoute } = await renderScreen(LeadFormScreen, {
    screens: { LeadDetail: () => null },
  });

  await submitValues(user, {
    Address: '12 Oak St',
    Phone: '480-555-0117',
    'Deal value': '$30,000',
  });

  const [{ body }] = getQueuedRequests(store);
  expect(body).toMatchObject({
    address: '12 Oak St',
    phone: '+14805550117',
    dealValue: 30000,
    smsConsent: true,
  });
  expect(getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: body.id } });
});

it.each([
  ['Address', ' ', 'Enter the address.'],
  ['Phone', '555', 'Enter a phone number with its area code.'],
  ['Email', 'dana@', 'Enter an email like name@example.com.'],
  ['System size', 'big', 'Enter a size like 8.4.'],
])('rejects %s %p', async (label, text, expectedMessage) => {
  const { store, user } = await renderScreen(LeadFormScreen);

  await submitValues(user, { Address: '12 Oak St', [label]: text });

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getQueuedRequests(store)).toEqual([]);
});

it.each([
  ['Address', '1420 East Juniper Avenue', /Priya Nair has the same address/],
  ['Phone', '480 555 0142', /Priya Nair has the same phone/],
])('warns of a duplicate %s while typing', async (label, text, expectedText) => {
  const { user } = await renderScreen(LeadFormScreen, { state: { leads: [buildLead()] } });

  await user.paste(screen.getByLabelText(label), text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sends only the edited field when another one changed meanwhile', async () => {
  const lead = buildLead({ systemKw: 8.415 });
  const { store, user } = await renderEditForm(lead);
  await act(async () =>
    store.dispatch(syncPageReceived(buildSyncPage({ leads: [{ ...lead, dealValue: 25000 }] }))),
  );

  await submitValues(user, { Phone: '' });

  expect(getQueuedRequests(store)[0].body).toEqual({ phone: null, updatedAt: expect.any(String) });
});

it('edits a caller who gave no address', async () => {
  const { store, user } = await renderEditForm(buildLead({ address: '' }));

  await submitValues(user, { Name: 'Grace' });

  expect(getQueuedRequests(store)[0].body).toMatchObject({ name: 'Grace' });
});

it("edits a teammate's lead", async () => {
  const lead = buildLead({ ownerId: 'rep-id' });
  const { store, user } = await renderScreen(LeadFormScreen, {
    params: { leadId: lead.id },
    routes: { 'GET /leads/:id': lead },
  });

  await submitValues(user, { Name: 'Grace' });

  expect(getQueuedRequests(store)).toMatchObject([
    { url: `/leads/${lead.id}`, body: { name: 'Grace' } },
  ]);
});

it.each([
  ['Keep editing', 'Subject'],
  ['Discard', 'Previous'],
])('after closing with edits, "%s" shows the route %s', async (name, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderEditForm(buildLead());
  await user.paste(screen.getByLabelText('Name'), 'Grace');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
