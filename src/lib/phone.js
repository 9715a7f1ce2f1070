import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'US';
const DEFAULT_CALLING_CODE = '1';

/**
 * Returns `text` in E.164 format, or null. It checks the length and not the area code, because
 * the metadata in an installed app does not know area codes introduced after its release.
 */
export function parsePhone(text) {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhone(phone) {
  if (!phone) return '';
  const phoneNumber = parsePhoneNumberFromString(phone, DEFAULT_COUNTRY);
  if (!phoneNumber) return phone;
  return phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
