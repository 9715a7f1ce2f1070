import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { useUpdatePasswordMutation } from '../../api/accountApi';
import { NewPasswordField } from '../../components/NewPasswordField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { newPasswordSchema } from '../../lib/accountValidation';
import { startSession } from '../../redux/sessionThunks';
import { AuthFormActions } from './AuthFormActions';
import { AuthHeader } from './AuthHeader';
import { AuthLayout } from './AuthLayout';

const passwordFormSchema = z.object({ newPassword: newPasswordSchema });

/** Follows a sign-in by code that revoked the password. The session starts once one is saved. */
export function NewPasswordScreen({ route }) {
  const { token } = route.params.session;
  const dispatch = useDispatch();
  const [updatePassword] = useUpdatePasswordMutation();
  const form = useZodForm(passwordFormSchema, { newPassword: '' });
  const submitForm = useFormSubmit(form, async ({ newPassword }) => {
    const account = await updatePassword({ token, newPassword }).unwrap();
    await dispatch(startSession({ token, ...account }));
  });

  return (
    <AuthLayout
      header={
        <AuthHeader
          title="Choose a new password"
          subtitle="Your email is now verified. To be sure that only you can get in, we cleared the old password and signed out other phones."
        />
      }
    >
      <NewPasswordField control={form.control} name="newPassword" autoFocus onSubmit={submitForm} />
      <AuthFormActions form={form} submitLabel="Save and continue" onSubmit={submitForm} />
    </AuthLayout>
  );
}
