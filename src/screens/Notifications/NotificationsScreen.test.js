import { screen } from '@testing-library/react-native';
import { buildLead, buildNotification } from '../../../test/factories';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { NotificationsScreen } from './NotificationsScreen';

const renderNotifications = (state) => renderScreen(NotificationsScreen, { state });

it('shows a loading state until the records are loaded', async () => {
  await renderNotifications({ areRecordsLoaded: false });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows an empty state', async () => {
  await renderNotifications();

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

it('lists an unread notification before a newer one that is read', async () => {
  const read = buildNotification({ title: 'Alert A', readAt: new Date().toISOString() });
  const unread = buildNotification({ title: 'Alert B', createdAt: '2020-01-01T00:00:00Z' });

  await renderNotifications({ notifications: [read, unread] });

  expect(screen.getAllByText(/^Alert/)[0]).toHaveTextContent('Alert B');
});

describe('pressing a notification', () => {
  const leadId = buildLead().id;
  const notification = buildNotification({ leadId });

  async function pressNotification() {
    const view = await renderNotifications({ notifications: [notification] });
    await pressButtons(view.user, /^Unread: New lead from a call/);
    return view;
  }

  it('opens its lead', async () => {
    const { getCurrentRoute } = await pressNotification();

    expect(getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId } });
  });

  it('queues it as read', async () => {
    const { store } = await pressNotification();

    expect(getQueuedRequests(store)).toMatchObject([{ body: { ids: [notification.id] } }]);
  });
});

it('marks every unread notification read', async () => {
  const { user } = await renderNotifications({
    notifications: [buildNotification(), buildNotification()],
  });

  await user.press(screen.getByRole('button', { name: 'Mark all read' }));

  expect(screen.queryAllByLabelText(/^Unread/)).toEqual([]);
  expect(screen.getAllByText('New lead from a call')).toHaveLength(2);
});
