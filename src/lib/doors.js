import { getStreetLine, splitAddress, splitStreetLine } from './address';
import { isDirectional, isStreetSuffix, listSpellings, normalizeText } from './addressWords';
import { searchLeads } from './leadSearch';

/**
 * An address reduced for comparison on the phone. It drives hints (door history, do-not-knock
 * warnings, the "Go back" list) and never a merge, which only the server decides.
 *
 * @typedef {object} Door
 * @property {string} key House number, street name and unit. Empty without a number and a name.
 * @property {string} houseNumber
 * @property {string} streetKey The street name without its suffix.
 * @property {string} suffix The street suffix, with the directional that follows it.
 * @property {string} city
 * @property {string} zipCode
 */

function listStandardWords(text) {
  return (normalizeText(text).match(/[^\s,-]+/g) ?? []).map((word) => listSpellings(word)[0]);
}

/** Words that follow the suffix are a locality that was typed without a comma. */
function splitStreetWords(words) {
  const suffixIndex = words.findIndex(
    (word, index) =>
      isStreetSuffix(word) &&
      !words.slice(0, index).every(isDirectional) &&
      !isStreetSuffix(words[index + 1]) &&
      !/^\d{1,4}$/.test(words[index + 1] ?? ''),
  );
  if (suffixIndex === -1) {
    return { nameWords: words, suffixWords: [], localityWords: [] };
  }
  const localityIndex = suffixIndex + (isDirectional(words[suffixIndex + 1]) ? 2 : 1);
  return {
    nameWords: words.slice(0, suffixIndex),
    suffixWords: words.slice(suffixIndex, localityIndex),
    localityWords: words.slice(localityIndex),
  };
}

function parseCity(locality) {
  const words = listStandardWords(locality.split(',')[0]).filter((word) => !/^\d+$/.test(word));
  const endsWithState = words[words.length - 1]?.length === 2;
  return (endsWithState ? words.slice(0, -1) : words).join(' ');
}

/** @returns {Door} */
export function parseDoor(address) {
  const { streetLine, locality } = splitAddress(address);
  const { houseNumber, streetName, unit } = splitStreetLine(streetLine.toLowerCase());
  const { nameWords, suffixWords, localityWords } = splitStreetWords(listStandardWords(streetName));
  const streetKey = nameWords.join(' ');
  const fullLocality = [localityWords.join(' '), locality].filter(Boolean).join(',');
  return {
    key: houseNumber && streetKey ? `${houseNumber}|${streetKey}|${unit}`.replace(/-/g, '') : '',
    houseNumber,
    streetKey,
    suffix: suffixWords.join(' '),
    city: parseCity(fullLocality),
    zipCode: fullLocality.match(/\b\d{5}\b/)?.[0] ?? '',
  };
}

function areCompatible(firstValue, secondValue) {
  return !firstValue || !secondValue || firstValue === secondValue;
}

/** A suffix or a locality that only one of two doors has is not a difference. */
export function isSameStreet(first, second) {
  const localityField = first.zipCode && second.zipCode ? 'zipCode' : 'city';
  return (
    first.streetKey === second.streetKey &&
    areCompatible(first.suffix, second.suffix) &&
    areCompatible(first[localityField], second[localityField])
  );
}

export function isSameDoor(first, second) {
  return first.key !== '' && first.key === second.key && isSameStreet(first, second);
}

/** Returns the `records` (leads, knocks or do-not-knock addresses) at `address`, in order. */
export function findRecordsAtAddress(records, address) {
  const door = parseDoor(address);
  if (!door.key) {
    return [];
  }
  // The search narrows thousands of records to the few that are worth parsing.
  const digits = String(parseInt(door.houseNumber, 10));
  const candidates = searchLeads(
    records.filter((record) => record.address.includes(digits)),
    door.streetKey,
  );
  return candidates.filter((record) => isSameDoor(door, parseDoor(record.address)));
}

function normalizeStreetLine(address) {
  return listStandardWords(getStreetLine(address)).join(' ');
}

/**
 * Returns the only one of `leads` at `address` if its whole street line is also equal, in which
 * case the server matches it too. Any less certain match is left to the server.
 */
export function findLeadAtExactAddress(leads, address) {
  const matches = findRecordsAtAddress(leads, address);
  const isExact =
    matches.length === 1 &&
    normalizeStreetLine(matches[0].address) === normalizeStreetLine(address);
  return isExact ? matches[0] : undefined;
}
