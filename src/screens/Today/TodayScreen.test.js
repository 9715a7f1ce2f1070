import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildKnock, buildLead } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { selectLastVisitAt } from '../../redux/preferencesSlice';
import { pullFailed } from '../../redux/recordsSlice';
import { createKnock } from '../../redux/writes';
import { TodayScreen } from './TodayScreen';

const getPastTimestamp = (hourCount) => dayjs().subtract(hourCount, 'hour').toISOString();

it('counts queued knocks toward the goal', async () => {
  const { store } = await renderScreen(TodayScreen, { state: { knocks: [buildKnock()] } });

  await act(() => store.dispatch(createKnock({ address: '12 Oak St', interest: 'interested' })));

  expect(
    screen.getByLabelText('2 knocks today, goal 60. 1 answered, 1 interested, 0 booked'),
  ).toBeOnTheScreen();
});

it('shows a skeleton instead of zeros before the first pull', async () => {
  await renderScreen(TodayScreen, { state: { areRecordsLoaded: false } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/knocks today/)).toBeNull();
});

it('offers a retry after a failed pull', async () => {
  const { store } = await renderScreen(TodayScreen);

  await act(async () => store.dispatch(pullFailed()));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it.each([
  ['Log knock', 'KnockCapture'],
  [/^0 knocks today/, 'KnockLog'],
])('navigates from %s to %s', async (name, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderScreen(TodayScreen);

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

describe('new leads', () => {
  const lastVisitAt = getPastTimestamp(5);
  const leads = [
    buildLead({ name: 'Grace Lindqvist', createdAt: getPastTimestamp(4) }),
    buildLead({ name: 'Omar Reyes', createdAt: getPastTimestamp(6) }),
  ];
  const renderToday = () =>
    renderScreen(TodayScreen, { state: { leads, preferences: { lastVisitAt } } });

  it('lists only those created since the last visit', async () => {
    await renderToday();

    expect(screen.getByText('Grace Lindqvist')).toBeOnTheScreen();
    expect(screen.queryByText('Omar Reyes')).toBeNull();
  });

  it('records the current visit', async () => {
    const { store } = await renderToday();

    expect(dayjs().diff(selectLastVisitAt(store.getState()), 'minute')).toBe(0);
  });
});
