import { z } from 'zod';
import { useUpdateProfileMutation } from '../../api/accountApi';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { DISPLAY_NAME_INPUT_PROPS } from '../../constants/accountInputProps';
import { useAccountFormSubmit } from '../../hooks/useAccountFormSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { displayNameSchema } from '../../lib/accountValidation';

const profileSchema = z.object({ displayName: displayNameSchema });

export function ProfileSheet({ member, onClose }) {
  const [updateProfile] = useUpdateProfileMutation();
  const form = useZodForm(profileSchema, { displayName: member.displayName });
  const submitForm = useAccountFormSubmit(form, updateProfile, 'Name saved', onClose);

  return (
    <FormSheet
      icon="person"
      title="Your profile"
      subtitle={member.email}
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Homeowners see it in your texts and emails."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        {...DISPLAY_NAME_INPUT_PROPS}
      />
    </FormSheet>
  );
}
