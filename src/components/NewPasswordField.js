import { PASSWORD_INPUT_PROPS } from '../constants/accountInputProps';
import { MIN_PASSWORD_LENGTH } from '../lib/accountValidation';
import { FormTextField } from './ui/FormTextField';

/** The last field of a form that sets a password. Its return key calls `onSubmit`. */
export function NewPasswordField({ label = 'New password', onSubmit, ...fieldProps }) {
  return (
    <FormTextField
      {...PASSWORD_INPUT_PROPS}
      label={label}
      placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...fieldProps}
    />
  );
}
