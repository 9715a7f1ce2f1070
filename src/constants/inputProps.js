import { CONTROL_HEIGHT } from './theme';

// Autofill is off because these fields usually hold a homeowner's details, and the phone would
// suggest the rep's own. Account forms override autoComplete.
const CONTACT_INPUT_PROPS = { autoComplete: 'off', autoCorrect: false };

/** One line high until its text wraps. */
export const WRAPPING_INPUT_PROPS = { multiline: true, inputStyle: { minHeight: CONTROL_HEIGHT } };

export const NAME_INPUT_PROPS = {
  ...CONTACT_INPUT_PROPS,
  icon: 'person-outline',
  autoCapitalize: 'words',
};
export const ADDRESS_INPUT_PROPS = {
  ...CONTACT_INPUT_PROPS,
  ...WRAPPING_INPUT_PROPS,
  submitBehavior: 'blurAndSubmit',
  icon: 'location-outline',
  autoCapitalize: 'words',
};
export const PHONE_INPUT_PROPS = {
  ...CONTACT_INPUT_PROPS,
  icon: 'call-outline',
  keyboardType: 'phone-pad',
};
export const EMAIL_INPUT_PROPS = {
  ...CONTACT_INPUT_PROPS,
  icon: 'mail-outline',
  autoCapitalize: 'none',
  keyboardType: 'email-address',
};
export const DECIMAL_INPUT_PROPS = { autoComplete: 'off', keyboardType: 'decimal-pad' };
export const INTEGER_INPUT_PROPS = { autoComplete: 'off', keyboardType: 'number-pad' };
