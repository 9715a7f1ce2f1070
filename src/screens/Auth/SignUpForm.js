import { NewPasswordField } from '../../components/NewPasswordField';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { Icon } from '../../components/ui/Icon';
import {
  ACCOUNT_EMAIL_INPUT_PROPS,
  DISPLAY_NAME_INPUT_PROPS,
  TEAM_NAME_INPUT_PROPS,
} from '../../constants/accountInputProps';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AuthFormActions } from './AuthFormActions';
import { useSignUpForm } from './useSignUpForm';

/** An `invite` supplies the team and email; `credentials`, the email and a password or code. */
export function SignUpForm({ invite, credentials }) {
  const { form, submitForm, codeRequest } = useSignUpForm({ invite, credentials });
  const isEmailEditable = !invite && !credentials;
  const focusOrder = [
    'displayName',
    !invite && 'teamName',
    isEmailEditable && 'email',
    !credentials && 'password',
  ].filter(Boolean);
  useDiscardGuard(form.formState.isDirty);

  function getFieldProps(name) {
    const nextName = focusOrder[focusOrder.indexOf(name) + 1];
    return { control: form.control, name, onNext: nextName && (() => form.setFocus(nextName)) };
  }

  return (
    <>
      <FormTextField
        label="Your name"
        {...getFieldProps('displayName')}
        {...DISPLAY_NAME_INPUT_PROPS}
      />
      {!invite && (
        <FormTextField
          label="Team name"
          {...getFieldProps('teamName')}
          {...TEAM_NAME_INPUT_PROPS}
        />
      )}
      <FormTextField
        label="Email"
        readOnly={!isEmailEditable}
        trailing={!isEmailEditable && <Icon name="checkmark-circle" color="success" />}
        {...getFieldProps('email')}
        {...ACCOUNT_EMAIL_INPUT_PROPS}
      />
      {!credentials && (
        <NewPasswordField label="Password" onSubmit={submitForm} {...getFieldProps('password')} />
      )}
      <AuthFormActions
        form={form}
        submitLabel={invite ? 'Join team' : 'Create team'}
        onSubmit={submitForm}
      >
        {!credentials && (
          <Button
            label="Email me a code instead"
            isLoading={codeRequest.isSending}
            onPress={codeRequest.requestCode}
          />
        )}
      </AuthFormActions>
    </>
  );
}
