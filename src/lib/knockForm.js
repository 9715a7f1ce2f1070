import { z } from 'zod';
import { INTEREST } from '../constants/interests';
import { joinAddress, splitAddress } from './address';
import { joinDetails } from './formatText';
import { formatPhone } from './phone';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  optionalEmailSchema,
  optionalPhoneSchema,
  createTextSchema,
  createRequiredTextSchema,
} from './validation';

// The two parts together stay within the server's limit for an address.
const MAX_STREET_LINE_LENGTH = 190;
const MAX_LOCALITY_LENGTH = 100;
// Reserves 500 characters for the contact details that a Not home knock adds to its note.
const MAX_NOTE_LENGTH = MAX_LONG_TEXT_LENGTH - 500;

export const knockFormSchema = z.object({
  streetLine: createRequiredTextSchema('Enter the address.', MAX_STREET_LINE_LENGTH),
  locality: createTextSchema(MAX_LOCALITY_LENGTH),
  interest: z.string().min(1, 'Choose what happened at the door.'),
  name: createTextSchema(MAX_NAME_LENGTH),
  phone: optionalPhoneSchema,
  smsConsent: z.boolean().nullable(),
  email: optionalEmailSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export function buildKnockFormValues(address = '') {
  const homeowner = { name: '', phone: '', smsConsent: null, email: '' };
  return { ...splitAddress(address), interest: '', ...homeowner, note: '' };
}

/** `smsConsent` is null until the rep sets the switch, and follows `interest` until then. */
export function resolveSmsConsent({ smsConsent, interest }) {
  return smsConsent ?? interest !== INTEREST.NOT_INTERESTED;
}

/** Converts validated form values into the fields of `POST /knocks`. */
export function buildKnockFields(values) {
  const { interest, name, phone, email, note } = values;
  const address = joinAddress(values);
  if (interest === INTEREST.NOT_HOME) {
    // No lead is created, so details from a neighbour or a mailbox are kept in the note.
    return {
      address,
      interest,
      note: joinDetails([name, phone && formatPhone(phone), email, note]),
    };
  }
  return { address, interest, name, phone, email, note, smsConsent: resolveSmsConsent(values) };
}
