import { z } from 'zod';
import { CodeField } from '../../components/CodeField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { codeSchema } from '../../lib/accountValidation';
import { AuthFormActions } from './AuthFormActions';
import { AuthHeader } from './AuthHeader';
import { AuthLayout } from './AuthLayout';
import { useAuthentication } from './useAuthentication';

const enterCodeSchema = z.object({ code: codeSchema });

/** Signs in with an emailed code, or signs up if the route has `signUpDetails`. */
export function EnterCodeScreen({ route }) {
  const { email, signUpDetails } = route.params;
  const { signIn, signUp } = useAuthentication();
  const form = useZodForm(enterCodeSchema, { code: '' });
  const submitForm = useFormSubmit(form, ({ code }) =>
    signUpDetails ? signUp({ ...signUpDetails, email, code }) : signIn({ email, code }),
  );

  return (
    <AuthLayout
      header={<AuthHeader title="Check your email" subtitle={`We sent a code to ${email}.`} />}
    >
      <CodeField form={form} email={email} onComplete={submitForm} />
      <AuthFormActions form={form} submitLabel="Continue" onSubmit={submitForm} />
    </AuthLayout>
  );
}
