import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToast } from '../../hooks/useToast';
import { Button } from './Button';
import { Sheet } from './Sheet';

function SheetHost({ route }) {
  const sheet = useDisclosure();
  const showToast = useToast();
  return (
    <>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
      <Button label="Open" onPress={() => sheet.open()} />
      <Sheet visible={sheet.visible} onClose={sheet.close} title="Add note" {...route.params} />
    </>
  );
}

async function openSheetOnAndroid(params) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await renderScreen(SheetHost, { params });
  await user.press(screen.getByRole('button', { name: 'Open' }));
  const [, handleBackPress] = addEventListener.mock.lastCall;
  return { user, pressBackButton: () => act(async () => handleBackPress()) };
}

it('closes on the back button', async () => {
  const { pressBackButton } = await openSheetOnAndroid();
  expect(screen.getByRole('heading', { name: 'Add note' })).toBeOnTheScreen();

  await pressBackButton();

  expect(screen.queryByRole('heading', { name: 'Add note' })).not.toBeOnTheScreen();
});

it.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('with unsaved changes, "%s" leaves %i sheets open', async (buttonName, expectedCount) => {
  const { user, pressBackButton } = await openSheetOnAndroid({ hasUnsavedChanges: true });

  await pressBackButton();
  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(screen.queryAllByRole('heading', { name: 'Add note' })).toHaveLength(expectedCount);
});

it('hides the screen from screen readers', async () => {
  await openSheetOnAndroid();

  expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
});

it('is hidden only while another screen covers its own', async () => {
  const { user } = await renderScreen(SheetHost, { screens: { Next: () => null } });
  const { navigation } = screen.UNSAFE_getByType(SheetHost).props;
  await user.press(screen.getByRole('button', { name: 'Open' }));

  await act(async () => navigation.navigate('Next'));
  expect(screen.queryByRole('heading', { name: 'Add note' })).not.toBeOnTheScreen();

  await act(async () => navigation.popTo('Subject'));
  expect(screen.getByRole('heading', { name: 'Add note' })).toBeOnTheScreen();
});

it('hides a toast that would cover its controls', async () => {
  const { user } = await renderScreen(SheetHost);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
