import { z } from 'zod';
import { IMPORT_FIELD_LABELS } from '../constants/importFields';
import { STAGE } from '../constants/stages';
import { formatAddress, splitAddress } from './address';
import { parseSource, parseStage } from './importValues';
import {
  dealValueSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  optionalPhoneSchema,
  createTextSchema,
  systemKwSchema,
} from './validation';

/** @typedef {import('../api/schema').components['schemas']['ImportPreviewResponse']} ImportPreview */
/** @typedef {import('../api/schema').components['schemas']['ImportRow']} ImportRow */

// The server's limits: 200 rows and 1 MB a request. A character takes up to three bytes.
const MAX_BATCH_ROW_COUNT = 200;
const MAX_BATCH_LENGTH = 250_000;
const MAX_QUOTED_VALUE_LENGTH = 40;
const BARE_UNIT_PATTERN = /^(?:[a-z]?-?\d+[a-z]?|[a-z])$/i;
const MISSING_VALUE_PATTERN = /^(?:-+|#?n\/a)$/i;

const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
const flagSchema = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'x'],
  falsy: ['no', 'n', 'false', '0', ''],
  error: 'Use Yes or No.',
});
const rowSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  phone: optionalPhoneSchema,
  email: shortTextSchema,
  address: shortTextSchema,
  stage: z.string(),
  lostReason: shortTextSchema,
  systemKw: systemKwSchema,
  dealValue: dealValueSchema,
  note: createTextSchema(MAX_LONG_TEXT_LENGTH),
  source: z.string(),
  ownerEmail: shortTextSchema,
  smsConsent: flagSchema,
  optedOutSms: flagSchema,
  optedOutEmail: flagSchema,
});

function buildAddress({ address, houseNumber, unit, city, state, postalCode }) {
  const { streetLine, locality } = splitAddress(address);
  // A spreadsheet drops the leading zeros of a ZIP code.
  const zipCode = /^\d{3,4}$/.test(postalCode) ? postalCode.padStart(5, '0') : postalCode;
  const omitIfInLocality = (text) => (locality.includes(text) ? '' : text);
  const missingParts = {
    houseNumber: streetLine.startsWith(`${houseNumber} `) ? '' : houseNumber,
    unit: BARE_UNIT_PATTERN.test(unit) ? `#${unit}` : unit,
    city: omitIfInLocality(city),
    state: omitIfInLocality(state),
    postalCode: omitIfInLocality(zipCode),
  };
  if (!streetLine || !Object.values(missingParts).some(Boolean)) {
    return address;
  }
  const fullCity = [locality, missingParts.city].filter(Boolean).join(', ');
  return formatAddress({ ...missingParts, street: streetLine, city: fullCity });
}

function readCell(cells, columnIndex) {
  const text = cells[columnIndex] ?? '';
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

function combineFields(texts) {
  const stage = parseStage(texts.stage);
  const unknownStatusNote = texts.stage && !stage && `Status in the imported file: ${texts.stage}`;
  return {
    ...texts,
    name: texts.name || `${texts.firstName} ${texts.lastName}`,
    phone: texts.phone || texts.alternatePhone,
    email: texts.email || texts.alternateEmail,
    address: buildAddress(texts),
    stage: stage ?? STAGE.KNOCKED,
    lostReason: stage === STAGE.LOST ? texts.lostReason || texts.stage : '',
    systemKw: texts.systemKw.replace(/kw$/i, ''),
    note: [texts.note, unknownStatusNote].filter(Boolean).join('\n'),
    source: parseSource(texts.source),
  };
}

/** @returns {{lead: Omit<ImportRow, 'rowNumber'>} | {reason: string}} */
export function parseImportRow(cells, columnMapping) {
  const texts = Object.fromEntries(
    Object.keys(IMPORT_FIELD_LABELS).map((field) => [field, readCell(cells, columnMapping[field])]),
  );
  const values = combineFields(texts);
  const { data, error } = rowSchema.safeParse(values);
  if (!error) {
    return { lead: data };
  }
  const { path, message } = error.issues[0];
  const [field] = path;
  const quotedValue = values[field].slice(0, MAX_QUOTED_VALUE_LENGTH);
  return { reason: `${IMPORT_FIELD_LABELS[field]} “${quotedValue}”: ${message}` };
}

/**
 * Parses the rows of one request, from `startIndex` up to the returned `endIndex`.
 *
 * @param {ImportPreview} preview
 */
export function buildImportBatch(preview, columnMapping, startIndex) {
  const rows = [];
  const rejectedRows = [];
  const maxEndIndex = Math.min(preview.rows.length, startIndex + MAX_BATCH_ROW_COUNT);
  let batchLength = 0;
  let endIndex = startIndex;
  for (; endIndex < maxEndIndex && batchLength < MAX_BATCH_LENGTH; endIndex += 1) {
    const rowNumber = preview.rowNumbers[endIndex];
    const { lead, reason } = parseImportRow(preview.rows[endIndex], columnMapping);
    if (lead) {
      rows.push({ rowNumber, ...lead });
      batchLength += JSON.stringify(lead).length;
    } else {
      rejectedRows.push({ rowNumber, reason });
    }
  }
  return { rows, rejectedRows, endIndex };
}

export function findMappedField(columnMapping, columnIndex) {
  return Object.keys(columnMapping).find((field) => columnMapping[field] === columnIndex) ?? null;
}

/** Maps a column to `field`, or skips it if `field` is null. A field has at most one column. */
export function remapColumn(columnMapping, columnIndex, field) {
  const otherEntries = Object.entries(columnMapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}
