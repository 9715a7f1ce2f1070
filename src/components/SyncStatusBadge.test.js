import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { failFirstQueuedWrite } from '../../test/testStore';
import { pullFailed } from '../redux/recordsSlice';
import { createKnock } from '../redux/writes';
import { SyncStatusBadge } from './SyncStatusBadge';

const KNOCK = { address: '12 Elm St', interest: 'not_home' };

const getBadge = (label) => screen.getByRole('button', { name: `Sync status: ${label}` });

it.each([
  { isOnline: true, hasQueuedWrite: false, label: 'Synced' },
  { isOnline: true, hasQueuedWrite: true, label: 'Syncing' },
  { isOnline: false, hasQueuedWrite: false, label: 'Offline' },
  { isOnline: false, hasQueuedWrite: true, label: '1 queued' },
])('shows $label', async ({ isOnline, hasQueuedWrite, label }) => {
  const { store } = await renderScreen(SyncStatusBadge, { state: { isOnline } });

  if (hasQueuedWrite) await act(() => store.dispatch(createKnock(KNOCK)));

  expect(getBadge(label)).toBeOnTheScreen();
});

it('does not show Synced after the API fails a pull', async () => {
  const { store } = await renderScreen(SyncStatusBadge);

  await act(async () => store.dispatch(pullFailed()));

  expect(getBadge('Delayed')).toBeOnTheScreen();
});

it('opens the Sync screen after a rejected write', async () => {
  const { store, user, getCurrentRoute } = await renderScreen(SyncStatusBadge);
  await act(() => store.dispatch(createKnock(KNOCK)));
  await act(async () => failFirstQueuedWrite(store, 'rejected', 'Check the address.'));

  await user.press(getBadge('Couldn’t save'));

  expect(getCurrentRoute().name).toBe('SyncStatus');
});
