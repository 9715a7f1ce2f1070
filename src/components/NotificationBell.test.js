import { screen } from '@testing-library/react-native';
import { buildNotification } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { NotificationBell } from './NotificationBell';

it('counts only unread notifications and opens the list', async () => {
  const notifications = [
    buildNotification(),
    buildNotification({ readAt: new Date().toISOString() }),
  ];
  const { user, getCurrentRoute } = await renderScreen(NotificationBell, {
    state: { notifications },
  });

  await user.press(screen.getByRole('button', { name: 'Notifications, 1 unread' }));

  expect(getCurrentRoute().name).toBe('Notifications');
});
