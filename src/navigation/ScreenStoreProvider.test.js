import { act, fireEvent, screen } from '@testing-library/react-native';
import { useSelector } from 'react-redux';
import { buildMember, buildSession } from '../../test/factories';
import { openTab, pressButtons } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createDeferred } from '../../test/syncHarness';
import { Button } from '../components/ui/Button';
import { selectKnocks } from '../redux/selectors';
import { sessionUpdated } from '../redux/sessionSlice';
import { endSession } from '../redux/sessionThunks';
import { createKnock } from '../redux/writes';

jest.mock('../screens/More/MoreScreen', () => ({ MoreScreen: (props) => mockRenderTab(props) }));

const mockRenderTab = (props) => <KnockCountScreen {...props} />;

function KnockCountScreen({ navigation }) {
  const knocks = useSelector(selectKnocks);
  return <Button label={`Count ${knocks.length}`} onPress={() => navigation.navigate('Tasks')} />;
}

const getCountLabel = () => screen.getByText(/^Count/, { includeHiddenElements: true });
const pushScreen = (user) => pressButtons(user, 'Count 0');

it.each([
  ['its tab opens', (user) => openTab(user, 'Today'), (user) => openTab(user, 'More')],
  ['the screen above it closes', pushScreen, (user) => pressButtons(user, 'Back')],
  ['a back swipe starts', pushScreen, () => fireEvent(getCountLabel(), 'willAppear')],
])('defers the update of a hidden screen until %s', async (_name, hideScreen, revealScreen) => {
  const { store, user } = await renderApp({
    session: buildSession(),
    routes: { 'POST /knocks': () => createDeferred().promise },
  });
  await openTab(user, 'More');
  await hideScreen(user);
  await act(() => store.dispatch(createKnock({ address: '12 Oak St', interest: 'not_home' })));
  expect(getCountLabel()).toHaveTextContent('Count 0');

  await revealScreen(user);

  expect(getCountLabel()).toHaveTextContent('Count 1');
});

it('applies a role change to a hidden tab when it opens', async () => {
  const { store, user } = await renderApp({ session: buildSession() });
  await openTab(user, 'Dashboard');
  expect(screen.getByRole('button', { name: 'Show my numbers' })).toBeOnTheScreen();
  await openTab(user, 'More');
  await act(async () => store.dispatch(sessionUpdated({ member: buildMember({ role: 'rep' }) })));

  await openTab(user, 'Dashboard');

  expect(screen.queryByRole('button', { name: 'Show my numbers' })).not.toBeOnTheScreen();
});

it('unmounts hidden screens when the session ends', async () => {
  const { store, user } = await renderApp({ session: buildSession() });
  for (const name of ['Pipeline', 'Calendar', 'Dashboard', 'More']) await openTab(user, name);
  await pushScreen(user);

  await act(() => store.dispatch(endSession({ isExpired: true })));

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.queryByText(/^Count/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
