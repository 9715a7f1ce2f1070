import { z } from 'zod';
import { formatPhone } from './phone';
import {
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  addressSchema,
  dealValueSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  createTextSchema,
  systemKwSchema,
} from './validation';

/** @typedef {import('../api/schema').components['schemas']['LeadResponse']} Lead */

const leadFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  address: addressSchema,
  phone: optionalPhoneSchema,
  smsConsent: z.boolean(),
  email: optionalEmailSchema,
  dealValue: dealValueSchema,
  systemKw: systemKwSchema,
});
const callerFormSchema = leadFormSchema.extend({
  address: createTextSchema(MAX_SHORT_TEXT_LENGTH),
});

/** @param {Lead} [lead] A caller who gave no address can be edited without one. */
export function getLeadFormSchema(lead) {
  return lead?.address === '' ? callerFormSchema : leadFormSchema;
}

/** @param {Partial<Lead>} [lead] */
export function buildLeadFormValues(lead = {}) {
  return {
    name: lead.name ?? '',
    address: lead.address ?? '',
    phone: formatPhone(lead.phone),
    smsConsent: lead.smsConsent ?? true,
    email: lead.email ?? '',
    dealValue: String(lead.dealValue ?? ''),
    systemKw: String(lead.systemKw ?? ''),
  };
}

/** Returns the entries of `values` that differ from `lead`. */
export function getChangedFields(lead, values) {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== lead[name]));
}
