import { z } from 'zod';
import { parseAmount } from './amount';
import { formatNumber } from './formatNumber';
import { parsePhone } from './phone';

// Each schema takes the text of an input and outputs the value that the API expects.

export const MAX_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 5000;
const MAX_EMAIL_LENGTH = 254;
const MAX_DEAL_VALUE = 100_000_000;
const MAX_SYSTEM_KW = 100_000;
const SYSTEM_KW_FRACTION_DIGITS = 3;

const PHONE_MESSAGE = 'Enter a phone number with its area code.';
const EMAIL_MESSAGE = 'Enter an email like name@example.com.';

// Domains that `z.email` accepts and the server rejects, which would fail a queued knock.
const INVALID_DOMAIN_PATTERNS = [
  /\.(?:arpa|invalid|local|localhost|onion|test)$/, // A special-use name.
  /-\./, // A label that ends with a hyphen.
  /(?:^|\.)(?!xn)[^.]{2}--/, // A label that IDNA reserves.
  /[^.]{64}/, // A label over 63 characters.
];

function hasValidDomain(email) {
  const domain = email.split('@').pop();
  return !INVALID_DOMAIN_PATTERNS.some((pattern) => pattern.test(domain));
}

const emailFormat = z.email().max(MAX_EMAIL_LENGTH).refine(hasValidDomain);

function parseEmail(text) {
  return emailFormat.safeParse(text.toLowerCase()).data ?? null;
}

/** `parseText` returns null for invalid text. A blank optional input outputs null. */
function createParsingSchema(parseText, message, { isOptional = false } = {}) {
  return z
    .string()
    .trim()
    .refine((text) => (isOptional && text === '') || parseText(text) !== null, message)
    .transform((text) => (text === '' ? null : parseText(text)));
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`);
}

export function createRequiredTextSchema(message, maxLength) {
  return createTextSchema(maxLength).min(1, message);
}

export function createIntegerSchema(minimum, maximum, message) {
  return createParsingSchema(parseAmount, message).refine(
    (value) => Number.isInteger(value) && value >= minimum && value <= maximum,
    message,
  );
}

export function createAmountSchema(maximum, message, maxFractionDigits) {
  const parseText = (text) => parseAmount(text, maxFractionDigits);
  return createParsingSchema(parseText, message, { isOptional: true }).refine(
    (amount) => amount === null || amount <= maximum,
    message,
  );
}

export const addressSchema = createRequiredTextSchema('Enter the address.', MAX_SHORT_TEXT_LENGTH);
export const emailSchema = createParsingSchema(parseEmail, EMAIL_MESSAGE);
export const optionalEmailSchema = createParsingSchema(parseEmail, EMAIL_MESSAGE, {
  isOptional: true,
});
export const optionalPhoneSchema = createParsingSchema(parsePhone, PHONE_MESSAGE, {
  isOptional: true,
});
export const dealValueSchema = createAmountSchema(MAX_DEAL_VALUE, 'Enter an amount like $30,000.');
export const systemKwSchema = createAmountSchema(
  MAX_SYSTEM_KW,
  'Enter a size like 8.4.',
  SYSTEM_KW_FRACTION_DIGITS,
);
