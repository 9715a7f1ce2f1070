import { StyleSheet } from 'react-native';
import { useSendCodeMutation } from '../api/authApi';
import { SPACING, TYPOGRAPHY } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { CODE_LENGTH } from '../lib/accountValidation';
import { FormTextField } from './ui/FormTextField';
import { TextButton } from './ui/TextButton';

/** The `code` field of `form`, with a resend action. Its last digit calls `onComplete`. */
export function CodeField({ form, email, onComplete }) {
  const runAction = useAction();
  const [sendCode, { isLoading: isSending }] = useSendCodeMutation();

  async function resendCode() {
    const isSent = await runAction(() => sendCode(email).unwrap(), 'New code sent');
    if (isSent) form.resetField('code');
  }

  function handleChangeText(code) {
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <FormTextField
      control={form.control}
      name="code"
      label="Code"
      labelAction={<TextButton label="Send a new code" disabled={isSending} onPress={resendCode} />}
      placeholder={'•'.repeat(CODE_LENGTH)}
      hint="It works for 10 minutes. No email? Check your spam."
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      maxLength={CODE_LENGTH}
      onChangeText={handleChangeText}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontSize: TYPOGRAPHY.title.fontSize,
    fontWeight: TYPOGRAPHY.title.fontWeight,
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});
