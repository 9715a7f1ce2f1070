import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'US';
const DEFAULT_CALLING_CODE = '1';
// The library accepts seven digits that start with 310, as a Canadian service number.
const LOCAL_NUMBER_PATTERN = /^\+1\d{7}$/;
// The server's bounds. For some countries, the library accepts shorter and longer numbers.
const E164_PATTERN = /^\+\d{7,15}$/;

/**
 * Returns `text` in E.164 format, or null. It checks the length and not the area code, because
 * the metadata in an installed app does not know area codes introduced after its release.
 */
export function parsePhone(text) {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  if (!phoneNumber?.isPossible() || !E164_PATTERN.test(phoneNumber.number)) return null;
  return LOCAL_NUMBER_PATTERN.test(phoneNumber.number) ? null : phoneNumber.number;
}

export function formatPhone(phone) {
  if (!phone) return '';
  const phoneNumber = parsePhoneNumberFromString(phone, DEFAULT_COUNTRY);
  if (!phoneNumber) return phone;
  return phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
