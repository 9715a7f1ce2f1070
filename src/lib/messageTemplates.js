import { SegmentedMessage } from 'sms-segments-calculator';

export const FIRST_NAME = '{firstName}';
export const REP_NAME = '{repName}';
export const MAX_BODY_LENGTHS = { sms: 1400, email: 10000 };

const PLACEHOLDER_PATTERN = /(\{+[^{}]*\}+)/g;

function isKnownPlaceholder(text) {
  return text === FIRST_NAME || text === REP_NAME;
}

export function findUnknownPlaceholder(template) {
  return template.match(PLACEHOLDER_PATTERN)?.find((text) => !isKnownPlaceholder(text));
}

/** @returns {{ text: string, isPlaceholder: boolean }[]} */
export function splitTemplate(template) {
  return template
    .split(PLACEHOLDER_PATTERN)
    .filter(Boolean)
    .map((text) => ({ text, isPlaceholder: isKnownPlaceholder(text) }));
}

export function fillPlaceholders(template, { firstName, repName }) {
  const values = { [FIRST_NAME]: firstName, [REP_NAME]: repName };
  return template.replace(PLACEHOLDER_PATTERN, (text) => values[text] ?? text);
}

/** Replaces `selection` with `placeholder`, after a space if it would touch the previous word. */
export function insertPlaceholder(template, placeholder, selection) {
  const prefix = template.slice(0, selection.start);
  const separator = /\S$/.test(prefix) ? ' ' : '';
  return prefix + separator + placeholder + template.slice(selection.end);
}

/** iOS types curly quotes, and a single one cuts a text's capacity from 160 characters to 70. */
export function normalizeQuotes(text) {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function countSmsSegments(text) {
  return new SegmentedMessage(normalizeQuotes(text)).segmentsCount;
}
