const UNIT_PATTERN =
  /(?:\b(?:apt|apartment|unit|ste|suite|lot|spc)(?![a-z])\.?\s*#?|#)\s*([a-z]{0,2}-?\d[\w-]*|[a-z]\b)/i;
const HOUSE_NUMBER_PATTERN = /^\d[\w-]*(?: 1\/2)?(?= |$)/;
const ORDINAL_PATTERN = /^\d+(?:st|nd|rd|th)$/i;

function joinParts(parts, separator) {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);
}

/** Splits "12 Oak St, Apt 4, Mesa, AZ" into "12 Oak St, Apt 4" and "Mesa, AZ". */
export function splitAddress(address) {
  const segments = address.split(/[,\n]/);
  const streetSegmentCount = segments[1]?.trim().search(UNIT_PATTERN) === 0 ? 2 : 1;
  return {
    streetLine: joinParts(segments.slice(0, streetSegmentCount), ', '),
    locality: joinParts(segments.slice(streetSegmentCount), ', '),
  };
}

/** Reverses `splitAddress`. A locality inside `streetLine` takes precedence over `locality`. */
export function joinAddress({ streetLine, locality }) {
  const parts = splitAddress(streetLine);
  return joinParts([parts.streetLine, parts.locality || locality], ', ');
}

/** Builds "12 Oak St Apt 4, Mesa, AZ 85201" from whichever components are present. */
export function formatAddress({ houseNumber, street, unit, city, state, postalCode }) {
  const streetLine = joinParts([houseNumber, street, unit], ' ');
  return joinParts([streetLine, city, joinParts([state, postalCode], ' ')], ', ');
}

export function getStreetLine(address) {
  return splitAddress(address).streetLine;
}

export function getCity(address) {
  return splitAddress(address).locality.split(',')[0];
}

/** Returns the street line and city, as in "418 Juniper Ct, Gilbert". */
export function getShortAddress(address) {
  return joinParts([getStreetLine(address), getCity(address)], ', ');
}

/** Splits "12B Oak St, Apt 4" into "12B", "Oak St" and "4". A missing part is empty. */
export function splitStreetLine(streetLine) {
  const text = joinParts(streetLine.replace(UNIT_PATTERN, ' ').split(/[\s,]+/), ' ');
  const firstNumber = text.match(HOUSE_NUMBER_PATTERN)?.[0] ?? '';
  const houseNumber = ORDINAL_PATTERN.test(firstNumber) ? '' : firstNumber;
  return {
    houseNumber,
    streetName: text.slice(houseNumber.length).trim(),
    unit: streetLine.match(UNIT_PATTERN)?.[1] ?? '',
  };
}
