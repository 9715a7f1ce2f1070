import { z } from 'zod';
import { formatPercent } from './formatNumber';
import { createAmountSchema } from './validation';

// The precision that the server stores, so that value × rate reproduces a commission.
const PERCENT_FRACTION_DIGITS = 4;
const RATE_MESSAGE = 'Enter a percentage from 0 to 100.';

/** Parses the percentage "12.5" or "12.5%" as the rate 0.125, and blank text as null. */
export const optionalRateSchema = z
  .string()
  .transform((text) => text.trim().replace(/%$/, ''))
  .pipe(createAmountSchema(100, RATE_MESSAGE, PERCENT_FRACTION_DIGITS))
  .transform((percentage) =>
    percentage === null ? null : Number((percentage / 100).toFixed(PERCENT_FRACTION_DIGITS + 2)),
  );
export const rateSchema = optionalRateSchema.refine((rate) => rate !== null, RATE_MESSAGE);

export function getCommissionRate(member, team) {
  return member.commissionRate ?? team.defaultCommissionRate;
}

export function formatRate(rate) {
  return formatPercent(rate, PERCENT_FRACTION_DIGITS);
}

export function formatRateInput(rate) {
  return rate === null ? '' : formatRate(rate).replace('%', '');
}
