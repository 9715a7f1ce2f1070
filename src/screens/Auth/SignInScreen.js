import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { TextButton } from '../../components/ui/TextButton';
import { ACCOUNT_EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '../../constants/accountInputProps';
import { SPACING } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { currentPasswordSchema } from '../../lib/accountValidation';
import { emailSchema } from '../../lib/validation';
import { commonStyles } from '../../styles/common';
import { AuthFormActions } from './AuthFormActions';
import { AuthLayout } from './AuthLayout';
import { BrandHeader } from './BrandHeader';
import { SignInNotice } from './SignInNotice';
import { useAuthentication } from './useAuthentication';
import { useCodeRequest } from './useCodeRequest';

const codeRequestSchema = z.object({ email: emailSchema });
const signInSchema = codeRequestSchema.extend({ password: currentPasswordSchema });

export function SignInScreen({ navigation }) {
  const { signIn } = useAuthentication();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const submitForm = useFormSubmit(form, signIn);
  const signInCode = useCodeRequest(form, codeRequestSchema, ({ email }) =>
    navigation.navigate('EnterCode', { email }),
  );
  const resetCode = useCodeRequest(form, codeRequestSchema, ({ email }) =>
    navigation.navigate('ResetPassword', { email }),
  );

  return (
    <AuthLayout header={<BrandHeader />}>
      <AppText role="heading" variant="title">
        Welcome back
      </AppText>
      <SignInNotice />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        onNext={() => form.setFocus('password')}
        {...ACCOUNT_EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        labelAction={
          <TextButton
            label="Forgot password?"
            disabled={resetCode.isSending}
            onPress={resetCode.requestCode}
          />
        }
        returnKeyType="go"
        onSubmitEditing={submitForm}
        {...PASSWORD_INPUT_PROPS}
      />
      <AuthFormActions form={form} submitLabel="Sign in" onSubmit={submitForm}>
        <Button
          label="Email me a code instead"
          isLoading={signInCode.isSending}
          onPress={signInCode.requestCode}
        />
        <View style={[commonStyles.wrap, styles.signUpLinks]}>
          <AppText color="textSecondary">New here?</AppText>
          <TextButton label="Start or join a team" onPress={() => navigation.navigate('SignUp')} />
        </View>
      </AuthFormActions>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  signUpLinks: { justifyContent: 'center', gap: SPACING.xs },
});
