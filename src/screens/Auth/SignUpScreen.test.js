import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderAuthScreen, waitForSession } from '../../../test/renderAuthScreen';
import { SignUpScreen } from './SignUpScreen';

const INVITE_TOKEN = 'ab'.repeat(16);
const INVITE = { email: 'dana@example.com', teamName: 'Mesa Solar', inviterName: 'Ana Cruz' };
const CREDENTIALS = { email: 'dana@example.com', password: 'correct horse' };
const TEAM_DETAILS = {
  displayName: 'Dana',
  teamName: 'Desert Sun',
  timeZone: getCalendars()[0].timeZone,
};
const TEAM_INPUTS = { 'Your name': 'Dana', 'Team name': 'Desert Sun' };

async function submitForm(user, textByLabel, buttonName) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
  await user.press(screen.getByRole('button', { name: buttonName }));
}

async function getSignUpBody({ api, store }) {
  await waitForSession(store);
  return api.getRequests('POST /auth/signup')[0].body;
}

describe('SignUpScreen', () => {
  it('creates a team in the time zone of the phone', async () => {
    const view = await renderAuthScreen(SignUpScreen);
    const inputs = { ...TEAM_INPUTS, Email: CREDENTIALS.email, Password: CREDENTIALS.password };

    await submitForm(view.user, inputs, 'Create team');

    expect(await getSignUpBody(view)).toEqual({ ...TEAM_DETAILS, ...CREDENTIALS });
  });

  it('creates a team with a code in place of a password', async () => {
    const view = await renderAuthScreen(SignUpScreen);
    const { email } = CREDENTIALS;

    await submitForm(view.user, { ...TEAM_INPUTS, Email: email }, 'Email me a code instead');
    await view.user.paste(await screen.findByLabelText('Code'), '123456');

    expect(await getSignUpBody(view)).toEqual({ ...TEAM_DETAILS, email, code: '123456' });
  });

  it('reuses the credentials of a user who has no team', async () => {
    const view = await renderAuthScreen(SignUpScreen, { params: { credentials: CREDENTIALS } });

    await submitForm(view.user, TEAM_INPUTS, 'Create team');

    expect(await getSignUpBody(view)).toEqual({ ...TEAM_DETAILS, ...CREDENTIALS });
  });

  it('shows the error of each invalid field', async () => {
    const { user } = await renderAuthScreen(SignUpScreen);

    await submitForm(user, { Password: 'short' }, 'Create team');

    expect(await screen.findByText('Enter a team name.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('joins a team with a pasted link', async () => {
    const view = await renderAuthScreen(SignUpScreen, {
      routes: { 'POST /invites/preview': INVITE },
    });
    const { user } = view;

    await user.press(screen.getByRole('tab', { name: 'I have an invite' }));
    await submitForm(
      user,
      { 'Invite link': `https://example.com/join/${INVITE_TOKEN}` },
      'Continue',
    );
    await submitForm(user, { 'Your name': 'Dana', Password: CREDENTIALS.password }, 'Join team');

    expect(await getSignUpBody(view)).toEqual({
      displayName: 'Dana',
      inviteToken: INVITE_TOKEN,
      ...CREDENTIALS,
    });
  });

  it.each([
    ['Join Mesa Solar', INVITE],
    [
      'That invite no longer works.',
      buildErrorResponse(422, { message: 'That invite no longer works.' }),
    ],
  ])('shows "%s" for an opened link', async (text, response) => {
    await renderAuthScreen(SignUpScreen, {
      params: { inviteToken: INVITE_TOKEN },
      routes: { 'POST /invites/preview': response },
    });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('retries an opened link after a network failure', async () => {
    const { api, user } = await renderAuthScreen(SignUpScreen, {
      params: { inviteToken: INVITE_TOKEN },
      routes: { 'POST /invites/preview': NETWORK_FAILURE },
    });
    await screen.findByText('Couldn’t reach Sunporch. Check your signal and try again.');
    api.setRoute('POST /invites/preview', INVITE);

    await pressButtons(user, 'Retry');

    expect(await screen.findByText('Join Mesa Solar')).toBeOnTheScreen();
  });
});
