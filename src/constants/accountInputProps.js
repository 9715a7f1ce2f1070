import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from './inputProps';

export const DISPLAY_NAME_INPUT_PROPS = {
  ...NAME_INPUT_PROPS,
  autoComplete: 'name',
  placeholder: 'First and last name',
};
export const ACCOUNT_EMAIL_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  autoComplete: 'email',
  // Makes the iOS keychain store the email with the password.
  textContentType: 'username',
  placeholder: 'you@example.com',
};
export const PASSWORD_INPUT_PROPS = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
};
export const TEAM_NAME_INPUT_PROPS = {
  ...NAME_INPUT_PROPS,
  icon: 'people-outline',
  placeholder: 'As homeowners know you',
};
