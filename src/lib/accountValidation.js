import { z } from 'zod';
import { MAX_NAME_LENGTH, createRequiredTextSchema } from './validation';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// A mail scanner can wrap the link in its own URL, which percent-encodes the slashes.
const INVITE_TOKEN_PATTERN = /(?:^|join\/|join%2F)([0-9a-f]{32})(?![0-9a-z])/i;

/** Extracts the token from an invite link, from text around one, or from the bare token. */
export function parseInviteToken(text) {
  return text.trim().match(INVITE_TOKEN_PATTERN)?.[1] ?? null;
}

export const displayNameSchema = createRequiredTextSchema('Enter your name.', MAX_NAME_LENGTH);
export const teamNameSchema = createRequiredTextSchema('Enter a team name.', MAX_NAME_LENGTH);
export const currentPasswordSchema = z.string().min(1, 'Enter your password.');
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
export const codeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`);
export const inviteLinkSchema = z
  .string()
  .refine(parseInviteToken, 'Paste the whole link from your invite email.')
  .transform(parseInviteToken);
