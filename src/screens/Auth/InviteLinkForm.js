import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FormTextField } from '../../components/ui/FormTextField';
import { useZodForm } from '../../hooks/useZodForm';
import { inviteLinkSchema } from '../../lib/accountValidation';

const linkFormSchema = z.object({ inviteToken: inviteLinkSchema });

/** Takes a pasted invite link. `query` is the lookup of the last opened or pasted link. */
export function InviteLinkForm({ query, onSubmit }) {
  const { error, isFetching, refetch } = query;
  const form = useZodForm(linkFormSchema, { inviteToken: '' });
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
      {error && !isFetching && (
        <ErrorBanner
          message={error.message}
          actionLabel={error.kind === 'rejected' ? undefined : 'Retry'}
          onAction={refetch}
        />
      )}
      <Button label="Continue" variant="accent" isLoading={isFetching} onPress={submitForm} />
    </>
  );
}
