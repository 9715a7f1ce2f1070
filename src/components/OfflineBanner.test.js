import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { createKnock } from '../redux/writes';
import { OfflineBanner } from './OfflineBanner';

it('is hidden while online', async () => {
  await renderScreen(OfflineBanner);

  expect(screen.queryByText(/offline/)).toBeNull();
});

it('counts the queued writes while offline', async () => {
  const { store } = await renderScreen(OfflineBanner, { state: { isOnline: false } });

  await act(() => store.dispatch(createKnock({ address: '12 Elm St', interest: 'not_home' })));

  expect(screen.getByText(/1 change is saved on this phone/)).toBeOnTheScreen();
});
