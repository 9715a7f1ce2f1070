import { act, screen, waitFor } from '@testing-library/react-native';
import { useSelector } from 'react-redux';
import { buildMember } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildRep } from '../../../test/teamFactories';
import { selectMember } from '../../redux/sessionSlice';
import { createKnock } from '../../redux/writes';
import { AccountSection } from './AccountSection';

const rep = buildRep();

/** Unmounts the section when the session ends, as the navigator does. */
function SignedInAccountSection() {
  return useSelector(selectMember) && <AccountSection />;
}

function renderSection(teammates = []) {
  const sendEmptyResponse = () => undefined;
  return renderScreen(SignedInAccountSection, {
    state: { members: [buildMember(), ...teammates] },
    routes: {
      'POST /auth/logout': sendEmptyResponse,
      'DELETE /me': sendEmptyResponse,
      'DELETE /me/membership': sendEmptyResponse,
    },
  });
}

async function pressLabels(user, labels) {
  for (const label of labels) await user.press(await screen.findByText(label));
}

describe('AccountSection', () => {
  it.each([
    { action: 'signs out', labels: ['Sign out', 'Sign out now'], route: 'POST /auth/logout' },
    {
      action: 'deletes the account and team of a solo rep',
      labels: ['Delete account', 'Delete'],
      route: 'DELETE /me',
      params: { deleteTeam: true },
    },
    {
      action: 'leaves a team that has another manager',
      teammates: [buildRep({ role: 'manager' })],
      labels: ['Leave team', 'Leave'],
      route: 'DELETE /me/membership',
      params: { deleteTeam: false },
    },
    {
      action: 'promotes the successor of the last manager',
      teammates: [rep],
      labels: ['Leave team', 'Choose a new manager', 'Luis Ortega', 'Leave'],
      route: 'DELETE /me/membership',
      params: { deleteTeam: false, successorId: rep.id },
    },
    {
      action: 'deletes the team when the last manager chooses to',
      teammates: [rep],
      labels: ['Delete account', 'Delete the team', 'Delete'],
      route: 'DELETE /me',
      params: { deleteTeam: true },
    },
  ])('$action', async ({ teammates, labels, route, params = {} }) => {
    const { api, store, user } = await renderSection(teammates);

    await pressLabels(user, labels);

    await waitFor(() => expect(selectMember(store.getState())).toBeNull());
    expect(api.getRequests(route).map((request) => request.params)).toEqual([params]);
  });

  it('retains the session when the deletion fails', async () => {
    const { api, store, user } = await renderSection();
    api.setRoute('DELETE /me', NETWORK_FAILURE);

    await pressLabels(user, ['Delete account', 'Delete']);

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
    expect(selectMember(store.getState())).not.toBeNull();
  });

  it.each([
    ['Sign out', /1 unsent change will stay on this phone/],
    ['Leave team', /1 unsent change will be lost/],
  ])('warns of queued writes on "%s"', async (label, warning) => {
    const { store, user } = await renderSection();
    await act(() => store.dispatch(createKnock({ address: '1 Elm St', interest: 'not_home' })));

    await pressLabels(user, [label]);

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });
});
