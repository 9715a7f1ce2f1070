import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildMember } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { VerifyEmailBanner } from './VerifyEmailBanner';

const BANNER_TEXT = 'Your email isn’t verified.';

function renderBanner() {
  return renderScreen(() => <VerifyEmailBanner />, {
    state: { member: { emailVerified: false } },
    routes: {
      'POST /auth/code': () => undefined,
      'POST /me/email-verification': { member: buildMember({ emailVerified: true }) },
    },
  });
}

describe('VerifyEmailBanner', () => {
  it('disappears after the emailed code is entered', async () => {
    const { user } = await renderBanner();

    await user.press(screen.getByRole('button', { name: 'Verify' }));
    await fireEventAsync.changeText(await screen.findByLabelText('Code'), '123456');

    expect(await screen.findByText('Email verified')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    const { user } = await renderBanner();

    await user.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});
