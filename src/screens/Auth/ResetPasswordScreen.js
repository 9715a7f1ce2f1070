import { z } from 'zod';
import { CodeField } from '../../components/CodeField';
import { NewPasswordField } from '../../components/NewPasswordField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { codeSchema, newPasswordSchema } from '../../lib/accountValidation';
import { AuthFormActions } from './AuthFormActions';
import { AuthHeader } from './AuthHeader';
import { AuthLayout } from './AuthLayout';
import { useAuthentication } from './useAuthentication';

const resetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { resetPassword } = useAuthentication();
  const form = useZodForm(resetSchema, { code: '', password: '' });
  const submitForm = useFormSubmit(form, (values) => resetPassword({ email, ...values }));

  return (
    <AuthLayout
      header={<AuthHeader title="Reset your password" subtitle={`We sent a code to ${email}.`} />}
    >
      <CodeField form={form} email={email} onComplete={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} name="password" onSubmit={submitForm} />
      <AuthFormActions form={form} submitLabel="Save and sign in" onSubmit={submitForm} />
    </AuthLayout>
  );
}
