import { act, screen } from '@testing-library/react-native';
import { buildKnock } from '../../../test/factories';
import { createFakeLocation } from '../../../test/fakes/location';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { KnockCaptureScreen } from './KnockCaptureScreen';

const LOCATED_ADDRESS = '1426 Larkspur Dr, Gilbert, AZ 85234';

const createPendingPromise = () => new Promise(jest.fn());

function renderWithLocation(locationOverrides) {
  const location = {
    ...createFakeLocation().grantPermission(LOCATED_ADDRESS),
    ...locationOverrides,
  };
  const knocks = [buildKnock({ address: '92 W Alder St, Mesa' })];
  return renderScreen(KnockCaptureScreen, { services: { location }, state: { knocks } });
}

async function saveNotHomeKnock({ user, store }) {
  await user.press(screen.getByRole('radio', { name: 'Not home' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return getQueuedRequests(store)[0].body;
}

it('saves the address and the position from location', async () => {
  const view = await renderWithLocation();
  await screen.findByText('From your location');

  const body = await saveNotHomeKnock(view);

  expect(body).toMatchObject({ address: LOCATED_ADDRESS, lat: 33.36, lng: -111.76 });
});

it('keeps typed text when the lookup finishes later', async () => {
  let resolveLookup;
  const findAddress = () => new Promise((resolve) => (resolveLookup = resolve));
  const { user } = await renderWithLocation({ findAddress });
  await user.paste(screen.getByLabelText('Address'), '7 Elm');

  await act(async () => resolveLookup(LOCATED_ADDRESS));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('7 Elm');
});

it('saves without waiting for a position', async () => {
  const view = await renderWithLocation({ getPosition: createPendingPromise });
  await view.user.paste(screen.getByLabelText('Address'), '7 Elm St');

  const body = await saveNotHomeKnock(view);

  expect(body).not.toHaveProperty('lat');
});

it('times out the lookup after 3 seconds', async () => {
  await renderWithLocation({ getPosition: createPendingPromise });

  expect(await screen.findByText('No address found', {}, { timeout: 4000 })).toBeOnTheScreen();
});

it.each([
  ['permission is denied', { requestPermission: async () => false }],
  ['the lookup fails', { findAddress: () => Promise.reject(new Error('Geocoder unavailable')) }],
])('offers the previous street when %s', async (_description, locationOverrides) => {
  const view = await renderWithLocation(locationOverrides);

  await view.user.press(screen.getByRole('button', { name: 'Use 94 W Alder St' }));

  expect(await saveNotHomeKnock(view)).toMatchObject({ address: '94 W Alder St, Mesa' });
});

it('opens the system settings when permission is denied', async () => {
  const { user, services } = await renderWithLocation({ requestPermission: async () => false });

  await user.press(screen.getByRole('button', { name: 'Turn on location' }));

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});
