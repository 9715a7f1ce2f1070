import { act, screen } from '@testing-library/react-native';
import { buildLead, buildMember, buildNotification, buildSyncPage } from '../../test/factories';
import { buildErrorResponse } from '../../test/fakeApi';
import { createFakeNotifications } from '../../test/fakes/notifications';
import { renderScreen } from '../../test/renderScreen';
import { failFirstQueuedWrite } from '../../test/testStore';
import { syncPageReceived } from '../redux/recordsSlice';
import { sessionUpdated } from '../redux/sessionSlice';
import { deleteLead } from '../redux/writes';
import { NotificationBanner } from './NotificationBanner';

const LEAD_ID = buildLead().id;
const LEAD_ROUTE = { name: 'LeadDetail', params: { leadId: LEAD_ID } };
const PUSH_DATA = { notificationId: buildNotification().id, kind: 'new_lead', leadId: LEAD_ID };

const queryBanner = () => screen.queryByRole('button', { name: /^New alert/ });

function renderBanner({ permission, launchData, ...options } = {}) {
  const services = { notifications: createFakeNotifications({ permission, launchData }) };
  return renderScreen(NotificationBanner, { services, ...options });
}

function receiveNotification(store, overrides) {
  const notifications = [buildNotification({ leadId: LEAD_ID, ...overrides })];
  return act(async () => store.dispatch(syncPageReceived(buildSyncPage({ notifications }))));
}

const enterForeground = (services) => act(async () => services.appState.setForeground(true));

describe('the banner', () => {
  it.each([
    ['denied', 'sent'],
    ['granted', 'failed'],
  ])('opens the lead with the permission %s and the push %s', async (permission, pushStatus) => {
    const { store, user, getCurrentRoute } = await renderBanner({ permission });
    await receiveNotification(store, { pushStatus });

    await user.press(queryBanner());

    expect(getCurrentRoute()).toMatchObject(LEAD_ROUTE);
  });

  it('is not shown for a muted kind', async () => {
    const { store } = await renderBanner();

    await receiveNotification(store, { pushStatus: 'muted' });

    expect(queryBanner()).toBeNull();
  });

  it('is not shown for the notifications of the first pull', async () => {
    await renderBanner({ state: { notifications: [buildNotification()] } });

    expect(queryBanner()).toBeNull();
  });

  it('is shown for a notification that arrived while the app was closed', async () => {
    const preferences = { lastAnnouncedAt: '2020-01-01T00:00:00Z' };

    await renderBanner({ state: { notifications: [buildNotification()], preferences } });

    expect(queryBanner()).toBeOnTheScreen();
  });

  it('closes on Dismiss', async () => {
    const { store, user } = await renderBanner();
    await receiveNotification(store);

    await user.press(screen.getByRole('button', { name: 'Dismiss alert' }));

    expect(queryBanner()).toBeNull();
  });
});

describe('a tapped push', () => {
  it('opens the lead', async () => {
    const { services, getCurrentRoute } = await renderBanner();

    await act(async () => services.notifications.tapPush(PUSH_DATA));

    expect(getCurrentRoute()).toMatchObject(LEAD_ROUTE);
  });

  it('opens the lead from a cold start', async () => {
    const { getCurrentRoute } = await renderBanner({ launchData: PUSH_DATA });

    expect(getCurrentRoute()).toMatchObject(LEAD_ROUTE);
  });
});

describe('push registration', () => {
  const registeredAccount = { member: buildMember({ pushToken: 'device-token' }) };

  it('does not prompt for the permission at launch', async () => {
    const { services } = await renderBanner({ permission: 'undetermined' });

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['is not repeated after a success', registeredAccount, 1],
    ['is repeated after a failure', buildErrorResponse(503), 2],
  ])('%s', async (_name, response, expectedRequestCount) => {
    const { api, services } = await renderBanner({
      permission: 'granted',
      routes: { 'PATCH /me': response },
    });

    await enterForeground(services);

    expect(api.getRequests('PATCH /me')).toHaveLength(expectedRequestCount);
  });

  it('is repeated when the server clears the token', async () => {
    const { api, store } = await renderBanner({
      permission: 'granted',
      routes: { 'PATCH /me': registeredAccount },
    });

    await act(async () =>
      store.dispatch(sessionUpdated({ member: buildMember({ pushToken: null }) })),
    );

    expect(api.getRequests('PATCH /me')).toHaveLength(2);
  });

  it('is skipped on a phone that has no push service', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    const { api, services } = await renderBanner();
    services.notifications.getPermission.mockResolvedValue('granted');
    services.notifications.getPushRegistration.mockRejectedValue(new Error('no FCM'));

    await enterForeground(services);

    expect(api.getRequests('PATCH /me')).toEqual([]);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('no FCM'));
  });
});

it("shows the server's message when a queued write is rejected", async () => {
  const { store } = await renderBanner();
  await act(() => store.dispatch(deleteLead(LEAD_ID)));

  await act(async () => failFirstQueuedWrite(store, 'rejected', 'This lead belongs to Luis.'));

  expect(screen.getByText('Couldn’t save. This lead belongs to Luis.')).toBeOnTheScreen();
});
