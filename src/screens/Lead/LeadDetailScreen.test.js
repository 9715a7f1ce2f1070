import { screen } from '@testing-library/react-native';
import { buildLead, buildMember } from '../../../test/factories';
import { NETWORK_FAILURE, buildErrorResponse } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { LeadDetailScreen } from './LeadDetailScreen';

const rep = buildMember({ id: 'rep-id', role: 'rep', displayName: 'Luis Ortega' });

function renderLead(lead, { state, routes } = {}) {
  return renderScreen(LeadDetailScreen, {
    params: { leadId: lead.id },
    routes,
    state: { leads: [lead], members: [buildMember(), rep], ...state },
  });
}

async function selectMenuAction(user, name) {
  await user.press(screen.getByRole('button', { name: 'More actions' }));
  await user.press(screen.getByRole('button', { name }));
}

it.each(['Deal value: $31,400', 'System: 9.6 kW', 'Commission: $3,140'])(
  'shows %s',
  async (expectedLabel) => {
    await renderLead(buildLead({ dealValue: 31400, systemKw: 9.6 }));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it.each([
  ['Call', 'openDialer', '+14805550142'],
  ['Directions', 'openDirections', '1420 E Juniper Ave'],
])('%s calls externalApps.%s', async (name, methodName, expectedArgument) => {
  const { services, user } = await renderLead(buildLead());

  await user.press(screen.getByRole('button', { name }));

  expect(services.externalApps[methodName]).toHaveBeenCalledWith(expectedArgument);
});

it('reports a device that cannot make calls', async () => {
  const { services, user } = await renderLead(buildLead());
  services.externalApps.openDialer.mockRejectedValue(new Error('No handler for tel:'));

  await user.press(screen.getByRole('button', { name: 'Call' }));

  expect(await screen.findByRole('status')).toHaveTextContent(/Couldn’t open the phone app/);
});

it('offers to add a missing phone number', async () => {
  const { user, getCurrentRoute } = await renderLead(buildLead({ phone: null }));

  await user.press(screen.getByRole('button', { name: 'Call' }));
  await user.press(screen.getByRole('button', { name: 'Add' }));

  expect(getCurrentRoute().name).toBe('LeadForm');
});

it('shows the reason after the lead is marked lost', async () => {
  const { user } = await renderLead(buildLead());

  await selectMenuAction(user, 'Mark lost');
  await user.press(screen.getByRole('button', { name: 'Renting' }));
  await user.press(screen.getByRole('button', { name: 'Mark lost' }));

  expect(await screen.findByText('Lost: Renting')).toBeOnTheScreen();
});

it.each([
  ['Delete', ['DELETE'], 'Previous'],
  ['Cancel', [], 'Subject'],
])('%s in the deletion dialog queues %j', async (name, expectedMethods, expectedRouteName) => {
  const { store, user, getCurrentRoute } = await renderLead(buildLead());

  await selectMenuAction(user, 'Delete lead');
  await user.press(screen.getByRole('button', { name }));

  expect(getQueuedRequests(store).map(({ method }) => method)).toEqual(expectedMethods);
  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

it('lets a manager reassign the lead', async () => {
  const lead = buildLead();
  const { api, user } = await renderLead(lead, { routes: { 'POST /leads/:id/reassign': lead } });

  await selectMenuAction(user, 'Reassign');
  await user.press(screen.getByRole('radio', { name: 'Luis Ortega' }));

  expect(await screen.findByText('Reassigned to Luis Ortega')).toBeOnTheScreen();
  expect(api.getRequests('POST /leads/:id/reassign')[0].body).toEqual({ toMemberId: rep.id });
});

it('does not offer reassignment to a rep', async () => {
  const { user } = await renderLead(buildLead(), { state: { member: { role: 'rep' } } });

  await user.press(screen.getByRole('button', { name: 'More actions' }));

  expect(screen.queryByRole('button', { name: 'Reassign' })).not.toBeOnTheScreen();
});

describe('a lead that is not on the phone', () => {
  const lead = buildLead({ ownerId: rep.id });
  const renderRemoteLead = (response) =>
    renderLead(lead, { state: { leads: [] }, routes: { 'GET /leads/:id': response } });

  it('is fetched and names its owner', async () => {
    await renderRemoteLead(lead);

    expect(await screen.findByLabelText('Rep: Luis Ortega')).toBeOnTheScreen();
  });

  it.each([
    ['No connection', NETWORK_FAILURE],
    ['You don’t have access', buildErrorResponse(403)],
    ['No longer here', buildErrorResponse(404)],
  ])('shows "%s"', async (expectedTitle, response) => {
    await renderRemoteLead(response);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
