import { useDispatch, useSelector } from 'react-redux';
import { useSendCodeMutation } from '../api/authApi';
import { useAction } from '../hooks/useAction';
import { useDisclosure } from '../hooks/useDisclosure';
import { promptDismissed, selectIsPromptDismissed } from '../redux/preferencesSlice';
import { selectMember } from '../redux/sessionSlice';
import { VerifyEmailSheet } from './VerifyEmailSheet';
import { Banner } from './ui/Banner';

const PROMPT_NAME = 'verifyEmail';

export function VerifyEmailBanner({ isDismissible = true }) {
  const dispatch = useDispatch();
  const runAction = useAction();
  const sheet = useDisclosure();
  const { email, emailVerified } = useSelector(selectMember);
  const isDismissed = useSelector((state) => selectIsPromptDismissed(state, PROMPT_NAME));
  const [sendCode, { isLoading: isSending }] = useSendCodeMutation();

  async function startVerification() {
    if (isSending) return;
    if (await runAction(() => sendCode(email).unwrap())) sheet.open();
  }

  if (emailVerified || (isDismissible && isDismissed)) return null;

  return (
    <>
      <Banner
        tone="primary"
        icon="mail-unread-outline"
        message="Your email isn’t verified."
        actionLabel={isSending ? 'Sending…' : 'Verify'}
        onAction={startVerification}
        onDismiss={isDismissible ? () => dispatch(promptDismissed(PROMPT_NAME)) : undefined}
      />
      {sheet.visible && <VerifyEmailSheet email={email} onClose={sheet.close} />}
    </>
  );
}
