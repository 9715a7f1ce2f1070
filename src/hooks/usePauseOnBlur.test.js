import { act, screen, waitFor } from '@testing-library/react-native';
import { buildDashboard } from '../../test/dashboardFactories';
import { buildLead, buildSession, buildSyncPage } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { openTab, pressButtons } from '../../test/interactions';
import { buildPipeline } from '../../test/pipeline';
import { renderApp } from '../../test/renderApp';
import { buildRep } from '../../test/teamFactories';
import { synchronizeRecords } from '../redux/sessionThunks';
import { updateLeadStage } from '../redux/writes';

const rep = buildRep();
const lead = buildLead({ ownerId: rep.id, name: 'Tom Okafor' });

/** Opens the team board and the dashboard, then hides both. */
async function renderHiddenTabs() {
  const result = await renderApp({
    session: buildSession(),
    routes: {
      'GET /sync': buildSyncPage({ members: [rep] }),
      'GET /dashboard': buildDashboard({ commission: 1234 }),
      'GET /pipeline': buildPipeline({ leadCount: 1, items: [lead] }),
      'PATCH /leads/:id/stage': lead,
    },
  });
  const { user } = result;
  await openTab(user, 'Pipeline');
  await pressButtons(user, 'Filter deals');
  await user.press(screen.getByRole('radio', { name: 'Whole team' }));
  await screen.findByText('Tom Okafor');
  await openTab(user, 'Dashboard');
  await screen.findByText('$1,234');
  await openTab(user, 'More');
  return result;
}

describe.each([
  ['Dashboard', 'GET /dashboard', '$1,234'],
  ['Pipeline', 'GET /pipeline', 'Tom Okafor'],
])('the hidden %s tab', (tabName, route, expectedText) => {
  it('defers its refetch until it opens, and keeps its data if that fails', async () => {
    const { api, store, user } = await renderHiddenTabs();
    await act(() => store.dispatch(synchronizeRecords()));
    expect(api.getRequests(route)).toHaveLength(1);
    api.setRoute(route, NETWORK_FAILURE);

    await openTab(user, tabName);

    expect(api.getRequests(route)).toHaveLength(2);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('does not refetch a tab that missed no pull', async () => {
  const { api, user } = await renderHiddenTabs();

  await openTab(user, 'Dashboard');

  expect(api.getRequests('GET /dashboard')).toHaveLength(1);
});

it('refetches the hidden board before a lead write leaves the outbox', async () => {
  const { api, store } = await renderHiddenTabs();

  await act(() => store.dispatch(updateLeadStage(lead.id, { stage: 'interested' })));

  await waitFor(() => expect(store.getState().outbox).toEqual([]));
  expect(api.getRequests('GET /pipeline')).toHaveLength(2);
  expect(api.getRequests('GET /dashboard')).toHaveLength(1);
});
