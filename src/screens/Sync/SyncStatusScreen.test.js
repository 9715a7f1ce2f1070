import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { failFirstQueuedWrite, getQueuedRequests } from '../../../test/testStore';
import { createKnock } from '../../redux/writes';
import { SyncStatusScreen } from './SyncStatusScreen';

const KNOCK = {
  address: '12 Elm St',
  interest: 'maybe',
  phone: '+14805550142',
  note: 'South roof',
};

async function renderWithKnock({ status, state } = {}) {
  const view = await renderScreen(SyncStatusScreen, { state });
  await act(async () => {
    await view.store.dispatch(createKnock(KNOCK));
    if (status) failFirstQueuedWrite(view.store, status, 'Check the address.');
  });
  return view;
}

it('shows the synced status when the outbox is empty', async () => {
  await renderScreen(SyncStatusScreen);

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
});

it('lists a pending write while offline', async () => {
  await renderWithKnock({ state: { isOnline: false } });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync · 1')).toBeOnTheScreen();
  expect(screen.getByText('Knock · Maybe')).toBeOnTheScreen();
});

it("shows the server's message and the typed values of a rejected write", async () => {
  await renderWithKnock({ status: 'rejected' });

  for (const text of ['Check the address.', '12 Elm St', '(480) 555-0142', 'South roof']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('queues a failed write again on Retry', async () => {
  const { store, user } = await renderWithKnock({ status: 'failed' });

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(getQueuedRequests(store)).toMatchObject([{ body: KNOCK }]);
});

it.each([
  ['Discard change', 0],
  ['Cancel', 1],
])('after Discard and %s, holds %i writes', async (buttonName, expectedCount) => {
  const { store, user } = await renderWithKnock({ status: 'rejected' });

  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(store.getState().outbox).toHaveLength(expectedCount);
});
