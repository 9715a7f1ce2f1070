import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildSession } from '../../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderAuthScreen, waitForSession } from '../../../test/renderAuthScreen';
import { sessionEnded, unsentWritesCounted } from '../../redux/sessionSlice';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'dana@example.com';
const PASSWORD = 'correct horse';

async function renderWithEmail(routes) {
  const result = await renderAuthScreen(SignInScreen, { routes });
  await result.user.paste(screen.getByLabelText('Email'), ' Dana@example.com');
  return result;
}

async function submitPassword(user) {
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function submitCode(user, buttonName = 'Email me a code instead') {
  await user.press(screen.getByRole('button', { name: buttonName }));
  await fireEventAsync.changeText(await screen.findByLabelText('Code'), '123456');
}

describe('SignInScreen', () => {
  it.each([
    ['password', submitPassword, PASSWORD],
    ['code', submitCode, '123456'],
  ])('signs in with a %s', async (fieldName, submitCredential, value) => {
    const { api, store, user } = await renderWithEmail();

    await submitCredential(user);

    await waitForSession(store);
    expect(api.getRequests('POST /auth/login')[0].body).toEqual({
      email: EMAIL,
      [fieldName]: value,
    });
  });

  it.each([
    [/don’t match/, buildErrorResponse(401, { message: 'That email and password don’t match.' })],
    [/Check your signal/, NETWORK_FAILURE],
  ])('shows %s and retains the input', async (message, response) => {
    const { user } = await renderWithEmail({ 'POST /auth/login': response });

    await submitPassword(user);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  it('asks for the email before sending a code', async () => {
    const { api, user } = await renderAuthScreen(SignInScreen);

    await user.press(screen.getByRole('button', { name: 'Email me a code instead' }));

    expect(await screen.findByText(/Enter an email/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('reports a code request that fails', async () => {
    const { user } = await renderWithEmail({
      'POST /auth/code': buildErrorResponse(429, { message: 'Too many tries.' }),
    });

    await user.press(screen.getByRole('button', { name: 'Email me a code instead' }));

    expect(await screen.findByText('Too many tries.')).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    const { api, user } = await renderWithEmail();
    await user.press(screen.getByRole('button', { name: 'Email me a code instead' }));

    await user.press(await screen.findByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });

  it('resets a forgotten password', async () => {
    const { api, store, user } = await renderWithEmail();

    await submitCode(user, 'Forgot password?');
    await user.paste(screen.getByLabelText('New password'), PASSWORD);
    await user.press(screen.getByRole('button', { name: 'Save and sign in' }));

    await waitForSession(store);
    const [{ body }] = api.getRequests('POST /auth/password-reset');
    expect(body).toEqual({ email: EMAIL, code: '123456', password: PASSWORD });
  });

  it('saves a new password before a session whose code revoked the old one', async () => {
    const session = buildSession({ passwordRevoked: true });
    const { api, store, user } = await renderWithEmail({
      'POST /auth/login': session,
      'PUT /me/password': { member: session.member, team: session.team },
    });

    await submitCode(user);
    await user.paste(await screen.findByLabelText('New password'), PASSWORD);
    await user.press(screen.getByRole('button', { name: 'Save and continue' }));

    await waitForSession(store);
    expect(api.getRequests('PUT /me/password')[0]).toMatchObject({
      headers: { Authorization: `Bearer ${session.token}` },
      body: { newPassword: PASSWORD },
    });
  });

  it('passes the credentials of a removed rep to sign-up', async () => {
    const { user, getCurrentRoute } = await renderWithEmail({
      'POST /auth/login': buildErrorResponse(403, { code: 'no_team' }),
    });

    await submitPassword(user);

    await waitFor(() => expect(getCurrentRoute().name).toBe('SignUp'));
    expect(getCurrentRoute().params.credentials).toEqual({ email: EMAIL, password: PASSWORD });
  });

  it.each([
    ['3 changes are saved on this phone.', unsentWritesCounted(3)],
    ['You were signed out.', sessionEnded({ isExpired: true })],
  ])('shows the notice "%s"', async (notice, action) => {
    const { store } = await renderAuthScreen(SignInScreen);

    act(() => store.dispatch(action));

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });
});
