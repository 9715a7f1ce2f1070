import { z } from 'zod';
import { useUpdatePasswordMutation } from '../../api/accountApi';
import { FormSheet } from '../../components/FormSheet';
import { NewPasswordField } from '../../components/NewPasswordField';
import { FormTextField } from '../../components/ui/FormTextField';
import { PASSWORD_INPUT_PROPS } from '../../constants/accountInputProps';
import { useAccountFormSubmit } from '../../hooks/useAccountFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { currentPasswordSchema, newPasswordSchema } from '../../lib/accountValidation';

const firstPasswordSchema = z.object({ newPassword: newPasswordSchema });
const passwordChangeSchema = firstPasswordSchema.extend({ currentPassword: currentPasswordSchema });

export function PasswordSheet({ hasPassword, onClose }) {
  const [updatePassword] = useUpdatePasswordMutation();
  const form = useZodForm(hasPassword ? passwordChangeSchema : firstPasswordSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const submitForm = useAccountFormSubmit(form, updatePassword, 'Password saved', onClose);

  return (
    <FormSheet
      icon="lock-closed"
      tone="purple"
      title="Your password"
      subtitle="Saving signs you out on other phones"
      form={form}
      submitLabel="Save password"
      onSubmit={submitForm}
      onClose={onClose}
    >
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoFocus
          onNext={() => form.setFocus('newPassword')}
          {...PASSWORD_INPUT_PROPS}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="newPassword"
        autoFocus={!hasPassword}
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
