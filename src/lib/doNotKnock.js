import { z } from 'zod';
import { parseDoor } from './doors';
import { formatNumber } from './formatNumber';
import { addressSchema, MAX_SHORT_TEXT_LENGTH, createTextSchema } from './validation';

const MAX_PASTED_ADDRESS_COUNT = 5000;

const noteSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);

/** Returns one address per line. Tabs separate the cells of a row copied from a spreadsheet. */
function splitAddressLines(text) {
  return text
    .split(/[\r\n]+/)
    .map((line) =>
      line
        .trim()
        .replace(/^(\d\w*)\t/, '$1 ')
        .replace(/\s*\t\s*/g, ', '),
    )
    .filter(Boolean);
}

export const doNotKnockFormSchema = z.object({
  address: addressSchema.refine(
    (address) => parseDoor(address).key !== '',
    'Enter the house number and the street.',
  ),
  note: noteSchema,
});

export const addressListFormSchema = z.object({
  addresses: z
    .string()
    .transform(splitAddressLines)
    .refine((addresses) => addresses.length > 0, 'Paste at least one address.')
    .refine(
      (addresses) => addresses.length <= MAX_PASTED_ADDRESS_COUNT,
      `Paste up to ${formatNumber(MAX_PASTED_ADDRESS_COUNT)} addresses at a time.`,
    )
    .refine(
      (addresses) => addresses.every((address) => address.length <= MAX_SHORT_TEXT_LENGTH),
      'Put each address on its own line.',
    ),
  note: noteSchema,
});
