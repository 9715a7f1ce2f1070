// The frequent abbreviations of USPS Publication 28. They serve search and offline hints; the
// server has the full table and decides every merge. The first spelling of each word is standard.
const STREET_SUFFIXES = [
  ['aly', 'alley'],
  ['ave', 'av', 'avenue'],
  ['blvd', 'boulevard'],
  ['cir', 'circle'],
  ['ct', 'court'],
  ['cv', 'cove'],
  ['dr', 'drive'],
  ['hwy', 'highway'],
  ['ln', 'lane'],
  ['loop'],
  ['pkwy', 'parkway'],
  ['pl', 'place'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['st', 'street', 'saint'],
  ['ter', 'terrace'],
  ['trl', 'trail'],
  ['way', 'wy'],
];

const DIRECTIONALS = [
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
  ['ne', 'northeast'],
  ['nw', 'northwest'],
  ['se', 'southeast'],
  ['sw', 'southwest'],
];

const NAME_WORDS = [
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['4th', 'fourth'],
  ['5th', 'fifth'],
  ['crk', 'creek'],
  ['ft', 'fort'],
  ['hts', 'heights'],
  ['mt', 'mount'],
  ['pt', 'point'],
  ['rdg', 'ridge'],
  ['xing', 'crossing'],
];

const SPELLINGS_BY_WORD = new Map(
  [...STREET_SUFFIXES, ...DIRECTIONALS, ...NAME_WORDS].flatMap((spellings) =>
    spellings.map((word) => [word, spellings]),
  ),
);
const STREET_SUFFIX_WORDS = new Set(STREET_SUFFIXES.flat());
const DIRECTIONAL_WORDS = new Set(DIRECTIONALS.flat());

/** Lower-cases `text` and removes its accents, apostrophes and periods. */
export function normalizeText(text) {
  // On Hermes, normalize() calls into the platform, which is slow for thousands of records.
  const decomposedText = /[^ -~]/.test(text) ? text.normalize('NFD') : text;
  return decomposedText.toLowerCase().replace(/[\u0300-\u036f'’.]/g, '');
}

/** Lists every spelling of a lower-case `word`, with the standard abbreviation first. */
export function listSpellings(word) {
  return SPELLINGS_BY_WORD.get(word) ?? [word];
}

export function isStreetSuffix(word) {
  return STREET_SUFFIX_WORDS.has(word);
}

export function isDirectional(word) {
  return DIRECTIONAL_WORDS.has(word);
}
