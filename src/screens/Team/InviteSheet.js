import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useCreateInviteMutation } from '../../api/teamApi';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '../../constants/inputProps';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { emailSchema } from '../../lib/validation';

const inviteSchema = z.object({ email: emailSchema });

export function InviteSheet({ onClose }) {
  const showToast = useToast();
  const [createInvite] = useCreateInviteMutation();
  const form = useZodForm(inviteSchema, { email: '' });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    // A new id on each attempt makes the server replace an invite whose email failed, and resend.
    await createInvite({ id: randomUUID(), email }).unwrap();
    showToast({ message: `Invite sent to ${email}` });
    onClose();
  });

  return (
    <FormSheet
      icon="person-add"
      title="Invite a rep"
      subtitle="Reps see only their own leads"
      form={form}
      submitLabel="Send invite"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Their email"
        placeholder="rep@example.com"
        hint="They get a link that works for 7 days."
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT_PROPS}
      />
    </FormSheet>
  );
}
