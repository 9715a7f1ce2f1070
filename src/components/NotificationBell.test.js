import { screen } from '@testing-library/react-native';
import { buildNotification } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { NotificationBell } from './NotificationBell';

it('counts only unread notifications', async () => {
  const notifications = [
    buildNotification(),
    buildNotification({ readAt: new Date().toISOString() }),
  ];

  await renderScreen(NotificationBell, { state: { notifications } });

  expect(screen.getByRole('button')).toHaveAccessibleName('Notifications, 1 unread');
});

it('opens the notification list', async () => {
  const { user, getCurrentRoute } = await renderScreen(NotificationBell);

  await user.press(screen.getByRole('button', { name: 'Notifications' }));

  expect(getCurrentRoute().name).toBe('Notifications');
});
