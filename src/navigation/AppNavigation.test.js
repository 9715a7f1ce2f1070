import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { buildLead, buildSession, buildSyncPage } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { createFakeNotifications } from '../../test/fakes/notifications';
import { renderApp } from '../../test/renderApp';
import { getQueuedRequests } from '../../test/testStore';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { DARK_THEME } from '../constants/theme';
import { DISCARD_CONFIRMATION, useConfirm } from '../hooks/useConfirm';
import { appearanceChanged } from '../redux/preferencesSlice';
import { selectMember } from '../redux/sessionSlice';
import { endSession } from '../redux/sessionThunks';
import { createKnock } from '../redux/writes';
import { SignUpScreen } from '../screens/Auth/SignUpScreen';

const mockRenderMoreTab = jest.fn();
jest.mock('../screens/More/MoreScreen', () => ({ MoreScreen: () => mockRenderMoreTab() }));

const INVITE_URL = 'sunporch://join/invite-token';
const lead = buildLead();

function launchFromPush(launchData) {
  return renderApp({
    session: buildSession(),
    routes: { 'GET /sync': buildSyncPage({ leads: [lead] }) },
    services: { notifications: createFakeNotifications({ launchData }) },
  });
}

/** Signs in and opens a tab that renders `element`. */
async function renderInTab(element) {
  mockRenderMoreTab.mockReturnValue(element);
  const app = await renderApp({ session: buildSession() });
  await app.user.press(screen.getByRole('tab', { name: 'More' }));
  return app;
}

function ThrowingComponent() {
  throw new Error('Injected render error');
}

function MemberName() {
  return <AppText>{useSelector(selectMember).displayName}</AppText>;
}

function ConfirmButton() {
  const confirm = useConfirm();
  return <Button label="Confirm" onPress={() => confirm(DISCARD_CONFIRMATION)} />;
}

it('opens the five tabs from a stored session while offline', async () => {
  await renderApp({ session: buildSession(), routes: { 'GET /sync': NETWORK_FAILURE } });

  const tabNames = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  expect(tabNames).toEqual(['Today', 'Pipeline', 'Calendar', 'Dashboard', 'More']);
});

it('passes the token of an invite link to SignUp', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITE_URL);

  await renderApp();

  expect(screen.UNSAFE_getByType(SignUpScreen).props.route.params).toEqual({
    inviteToken: 'invite-token',
  });
});

it.each([
  [{ kind: 'new_lead', leadId: lead.id }, lead.name],
  [{ kind: 'reassignment', leadId: null }, 'Pipeline'],
])('opens the destination of the push %j on a cold start', async (pushData, expectedHeading) => {
  await launchFromPush({ notificationId: 'notification-id', ...pushData });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('returns to Sign-in from a pushed screen when the session expires', async () => {
  const { store } = await launchFromPush({
    notificationId: 'notification-id',
    kind: 'reply',
    leadId: lead.id,
  });
  await screen.findByRole('heading', { name: lead.name });

  await act(() => store.dispatch(endSession({ isExpired: true })));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('unmounts a sheet that reads the member when the session expires', async () => {
  const { store } = await renderInTab(
    <Sheet visible title="Profile">
      <MemberName />
    </Sheet>,
  );
  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();

  await act(() => store.dispatch(endSession({ isExpired: true })));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('closes a dialog when the session expires', async () => {
  const { store, user } = await renderInTab(<ConfirmButton />);
  await user.press(screen.getByRole('button', { name: 'Confirm' }));

  await act(() => store.dispatch(endSession({ isExpired: true })));

  expect(screen.queryByText(DISCARD_CONFIRMATION.title)).not.toBeOnTheScreen();
});

it('applies the appearance preference without a restart', async () => {
  const { store } = await renderApp({ session: buildSession() });

  await act(async () => store.dispatch(appearanceChanged('dark')));

  expect(screen.getByText('Dashboard')).toHaveStyle({ color: DARK_THEME.colors.textSecondary });
});

describe('after a render error', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  it.each([
    ['screen', <ThrowingComponent key="screen" />],
    [
      'sheet',
      <Sheet key="sheet" visible title="Profile">
        <ThrowingComponent />
      </Sheet>,
    ],
  ])('in a %s, reopens with the outbox intact', async (_containerName, element) => {
    mockRenderMoreTab.mockReturnValue(element);
    const { store, user } = await renderApp({
      session: buildSession(),
      routes: { 'POST /knocks': NETWORK_FAILURE },
    });
    await act(() => store.dispatch(createKnock({ address: '12 Oak St', interest: 'not_home' })));

    await user.press(screen.getByRole('tab', { name: 'More' }));
    await user.press(screen.getByRole('button', { name: 'Reopen Sunporch' }));

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
    expect(getQueuedRequests(store)).toMatchObject([{ url: '/knocks' }]);
  });
});
