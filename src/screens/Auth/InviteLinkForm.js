import { z } from 'zod';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { useZodForm } from '../../hooks/useZodForm';
import { inviteLinkSchema } from '../../lib/accountValidation';

const linkFormSchema = z.object({ inviteToken: inviteLinkSchema });

/** Takes a pasted invite link. `error` and `isLoading` describe the lookup of `inviteToken`. */
export function InviteLinkForm({ inviteToken = '', error, isLoading, onSubmit }) {
  const form = useZodForm(linkFormSchema, { inviteToken });
  const submitForm = form.handleSubmit((values) => onSubmit(values.inviteToken));

  return (
    <>
      <FormTextField
        control={form.control}
        name="inviteToken"
        label="Invite link"
        icon="link-outline"
        placeholder="Paste the link"
        hint="Or open the invite email on this phone."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="url"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {error && !isLoading && (
        <Banner role="alert" tone="danger" icon="alert-circle-outline" message={error.message} />
      )}
      <Button label="Continue" variant="accent" isLoading={isLoading} onPress={submitForm} />
    </>
  );
}
