import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildMember, buildPage } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { buildInvite, buildRep } from '../../../test/teamFactories';
import { TeamScreen } from './TeamScreen';

const manager = buildMember();
const rep = buildRep({
  commissionRate: 0.12,
  lastSyncedAt: dayjs().subtract(3, 'hour').toISOString(),
});
const invite = buildInvite();

function renderTeam(routes) {
  return renderScreen(TeamScreen, {
    state: { members: [manager, rep] },
    routes: {
      'GET /members': buildPage([manager, rep]),
      'GET /invites': buildPage([invite]),
      ...routes,
    },
  });
}

async function chooseNewOwner(user, actionName) {
  await pressButtons(user, /Luis Ortega/, actionName);
  await user.press(screen.getByRole('radio', { name: /Dana/ }));
}

async function sendInvite(user) {
  await pressButtons(user, 'Invite a rep');
  await user.paste(screen.getByLabelText('Their email'), 'ana@example.com');
  await pressButtons(user, 'Send invite');
}

describe('members', () => {
  it.each([
    [null, /10%/],
    [0, /(?<!1)0%/],
  ])('shows the rate %s as %s', async (commissionRate, expected) => {
    await renderTeam({ 'GET /members': buildPage([{ ...rep, commissionRate }]) });

    expect(await screen.findByRole('button', { name: /Luis Ortega/ })).toHaveTextContent(expected);
  });

  it.each([
    ['8.5', 0.085],
    ['', null],
  ])('saves the rate "%s" as %s', async (text, commissionRate) => {
    const { api, user } = await renderTeam({ 'PATCH /members/:id': rep });

    await pressButtons(user, /Luis Ortega/, /Commission rate/);
    await user.paste(screen.getByLabelText('Commission rate'), text);
    await pressButtons(user, 'Save');

    expect(await screen.findByText('Rate saved')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /members/:id')[0].body).toEqual({ commissionRate });
  });

  it('changes a role after confirmation', async () => {
    const { api, user } = await renderTeam({ 'PATCH /members/:id': rep });

    await pressButtons(user, /Luis Ortega/, 'Make manager', 'Change role');

    expect(await screen.findByText('Luis Ortega is now a manager')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /members/:id')[0].body).toEqual({ role: 'manager' });
  });

  it('offers the only manager neither demotion nor removal', async () => {
    const { user } = await renderTeam();

    await pressButtons(user, /Dana/);

    expect(screen.getByRole('button', { name: 'View deals' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Make rep|Remove/ })).not.toBeOnTheScreen();
  });

  it('reports the number of reassigned deals', async () => {
    const { user } = await renderTeam({ 'POST /members/:id/reassign': { leadCount: 37 } });

    await chooseNewOwner(user, 'Reassign all deals');
    await pressButtons(user, 'Reassign');

    expect(await screen.findByText(/37 deals moved to Dana/)).toBeOnTheScreen();
  });

  it('shows the last synchronization before a removal', async () => {
    const { user } = await renderTeam();

    await chooseNewOwner(user, 'Remove from team');

    expect(await screen.findByText(/last synced 3 h/)).toBeOnTheScreen();
  });

  it('removes a member with the chosen new owner', async () => {
    const { api, user } = await renderTeam({ 'DELETE /members/:id': () => undefined });

    await chooseNewOwner(user, 'Remove from team');
    await pressButtons(user, 'Remove');

    expect(await screen.findByText('Luis Ortega was removed')).toBeOnTheScreen();
    expect(api.getRequests('DELETE /members/:id')).toMatchObject([
      { url: `/members/${rep.id}`, params: { toMemberId: manager.id } },
    ]);
  });

  it('shows a failure to load', async () => {
    await renderTeam({ 'GET /members': buildErrorResponse(500, { message: 'Server failure' }) });

    expect(await screen.findByText('Server failure')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  it('sends an invite', async () => {
    const { api, user } = await renderTeam({ 'POST /invites': invite });

    await sendInvite(user);

    expect(await screen.findByText('Invite sent to ana@example.com')).toBeOnTheScreen();
    expect(api.getRequests('POST /invites')[0].body.email).toBe('ana@example.com');
  });

  it('shows a rejection beside the email', async () => {
    const fields = { email: 'Ana is already on your team.' };
    const { user } = await renderTeam({ 'POST /invites': buildErrorResponse(422, { fields }) });

    await sendInvite(user);

    expect(await screen.findByText(fields.email)).toBeOnTheScreen();
  });

  it('marks an expired invite', async () => {
    await renderTeam({
      'GET /invites': buildPage([buildInvite({ expiresAt: '2020-01-01T00:00:00Z' })]),
    });

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it.each([
    ['POST /invites/:id/resend', [/Resend invite/], 'Invite sent again'],
    ['DELETE /invites/:id', ['Revoke invite', 'Revoke'], 'Invite revoked'],
  ])('requests %s from the invite menu', async (route, buttonNames, toastMessage) => {
    const { api, user } = await renderTeam({ [route]: invite });

    await pressButtons(user, /sam@example.com/, ...buttonNames);

    expect(await screen.findByText(toastMessage)).toBeOnTheScreen();
    expect(api.getRequests(route)[0].url).toContain(invite.id);
  });
});
