import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildDailySeries,
  buildDashboard,
  buildRepMetrics,
} from '../../../test/dashboardFactories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { createCacheStorage } from '../../redux/storage/cacheStorage';
import { refetchLiveQueries } from '../../redux/sync/liveQueries';
import { DashboardScreen } from './DashboardScreen';

const ROUTE = 'GET /dashboard';
const repMetrics = [
  buildRepMetrics({ displayName: 'Keisha', knockCount: 30, commission: 900 }),
  buildRepMetrics({ displayName: 'Luis', knockCount: 20, commission: 4000 }),
];

async function renderDashboard(overrides, state) {
  const routes = { [ROUTE]: buildDashboard(overrides) };
  const result = await renderScreen(DashboardScreen, { routes, state });
  fireEvent(await screen.findByRole('img', { name: /^Knocks/ }), 'layout', {
    nativeEvent: { layout: { width: 420 } },
  });
  return result;
}

async function restartOffline({ keyValueStorage }) {
  await screen.unmountAsync();
  const routes = { [ROUTE]: NETWORK_FAILURE };
  return renderScreen(DashboardScreen, { routes, services: { keyValueStorage } });
}

const getLastParams = (api) => api.getRequests(ROUTE).at(-1).params;
const getRepNames = () => screen.getAllByText(/Keisha|Luis/).map((text) => text.props.children);

describe('DashboardScreen', () => {
  it('shows zeros and no conversion rate for a new team', async () => {
    await renderDashboard();

    expect(screen.getByText('$0')).toBeOnTheScreen();
    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('labels an empty chart', async () => {
    await renderDashboard();

    expect(screen.getByText('Nothing in this period yet')).toBeOnTheScreen();
  });

  it('shows both counts beside a conversion rate above 100%', async () => {
    await renderDashboard({ signedCount: 3, leadCount: 2, conversionRate: 1.5 });

    expect(screen.getByText('150%')).toBeOnTheScreen();
    expect(screen.getByText('3 signed of 2 new leads')).toBeOnTheScreen();
  });

  it('shows the commission on deals since lost', async () => {
    await renderDashboard({ commission: 5000, lostCommission: 2000 });

    expect(screen.getByText('$2,000 is on deals since lost')).toBeOnTheScreen();
  });

  it('requests the selected period', async () => {
    const { api, user } = await renderDashboard();

    await user.press(screen.getByRole('tab', { name: '30 days' }));

    expect(getLastParams(api)).toEqual({ period: '30d', scope: 'team' });
  });

  it('switches a manager to their own figures', async () => {
    const { api, user } = await renderDashboard();

    await user.press(screen.getByRole('button', { name: 'Show my numbers' }));

    expect(getLastParams(api).scope).toBe('own');
  });

  it('limits a rep to their own figures', async () => {
    const { api } = await renderDashboard({}, { member: { role: 'rep' } });

    expect(getLastParams(api).scope).toBe('own');
    expect(screen.queryByRole('button', { name: /^Show/ })).toBeNull();
  });

  it.each([
    [/^Commission/, {}, { name: 'CommissionStatement', params: { period: '7d', scope: 'team' } }],
    ['Knocks: 0', {}, { name: 'KnockLog' }],
    ['Leads: 0', {}, { name: 'Pipeline', params: { scope: 'team' } }],
    ['Appointments: 0', {}, { name: 'Calendar' }],
    ['Appointments: 0', { repMetrics }, { name: 'Pipeline', params: { stage: 'appointment_set' } }],
    ['Signed: 0', {}, { name: 'CommissionStatement' }],
    [/^Luis/, { repMetrics }, { name: 'Pipeline', params: { ownerId: repMetrics[1].memberId } }],
  ])('opens the list for %s', async (name, overrides, expectedRoute) => {
    const { user, getCurrentRoute } = await renderDashboard(overrides);

    await user.press(screen.getByRole('button', { name }));

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('sorts the reps by the selected metric', async () => {
    const { user } = await renderDashboard({ repMetrics });

    await user.press(screen.getByRole('button', { name: 'Sort reps by: Knocks' }));
    await user.press(screen.getByRole('radio', { name: 'Commission' }));

    expect(getRepNames()).toEqual(['Luis', 'Keisha']);
  });

  it('expands the breakdown of a large team', async () => {
    const reps = Array.from({ length: 25 }, () => buildRepMetrics({ displayName: 'Luis' }));
    const { user } = await renderDashboard({ repMetrics: reps });

    await user.press(screen.getByRole('button', { name: 'Show all 25' }));

    expect(getRepNames()).toHaveLength(25);
  });

  it('charts the selected metric', async () => {
    const { user } = await renderDashboard({
      timeSeries: buildDailySeries(7, { 6: { commission: 3140 } }),
    });

    await user.press(screen.getByRole('button', { name: 'Chart: Knocks' }));
    await user.press(screen.getByRole('radio', { name: 'Commission' }));

    expect(screen.getByText('$3.1K')).toBeOnTheScreen();
  });

  it('retains the charted metric when the period changes', async () => {
    const { user } = await renderDashboard();
    await user.press(screen.getByRole('button', { name: 'Chart: Knocks' }));
    await user.press(screen.getByRole('radio', { name: 'Leads' }));

    await user.press(screen.getByRole('tab', { name: '30 days' }));

    expect(await screen.findByRole('button', { name: 'Chart: Leads' })).toBeOnTheScreen();
  });

  it('shows the value of a pressed bar in the 30-day chart', async () => {
    const timeSeries = buildDailySeries(30, { 28: { knockCount: 12 }, 29: { knockCount: 40 } });
    const { user } = await renderDashboard({ timeSeries });

    await user.press(screen.getByLabelText('Thu, Jan 7'));

    expect(screen.getByText('Thu, Jan 7: 12')).toBeOnTheScreen();
  });

  it.each([
    ['shows the new figures after a live update', buildDashboard({ knockCount: 8 }), 'Knocks: 8'],
    ['keeps the last figures when a refetch fails', NETWORK_FAILURE, 'Knocks: 7'],
  ])('%s', async (_, response, expectedLabel) => {
    const { api, store } = await renderDashboard({ knockCount: 7 });
    api.setRoute(ROUTE, () => response);

    await act(() => store.dispatch(refetchLiveQueries()));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the stored figures and their time after an offline restart', async () => {
    const { services } = await renderDashboard({ knockCount: 7 });

    await restartOffline(services);

    expect(await screen.findByLabelText('Knocks: 7')).toBeOnTheScreen();
    expect(screen.getByText(/as of today/)).toBeOnTheScreen();
  });

  it('replaces the stored figures after reconnecting', async () => {
    const { services } = await renderDashboard({ knockCount: 7 });
    const { api, store } = await restartOffline(services);
    await screen.findByLabelText('Knocks: 7');
    api.setRoute(ROUTE, buildDashboard({ knockCount: 8 }));

    await act(() => store.dispatch(refetchLiveQueries()));

    expect(await screen.findByLabelText('Knocks: 8')).toBeOnTheScreen();
  });

  it('erases the stored figures with the cache', async () => {
    const { services } = await renderDashboard({ knockCount: 7 });
    await createCacheStorage(services.keyValueStorage).clearCache();

    await restartOffline(services);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Knocks: 7')).toBeNull();
  });

  it('loads the figures on retry after an error', async () => {
    const routes = { [ROUTE]: () => buildErrorResponse(500) };
    const { api, user } = await renderScreen(DashboardScreen, { routes });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setRoute(ROUTE, buildDashboard({ knockCount: 7 }));

    await user.press(retryButton);

    expect(await screen.findByLabelText('Knocks: 7')).toBeOnTheScreen();
  });
});
