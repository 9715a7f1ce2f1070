import { listSpellings, normalizeText } from './addressWords';

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;

// Records are immutable, so each one is normalized once and not on every keystroke.
const searchTextCache = new WeakMap();

function getSearchText(lead) {
  let searchText = searchTextCache.get(lead);
  if (searchText === undefined) {
    const words = normalizeText(`${lead.name ?? ''} ${lead.address}`).replace(/[\s,#-]+/g, ' ');
    searchText = ` ${words} ${lead.phone ?? ''}`;
    searchTextCache.set(lead, searchText);
  }
  return searchText;
}

/** A term matches anywhere. Its other spellings match whole words, so "west" skips "Walter". */
function listTermPatterns(term) {
  const otherSpellings = listSpellings(term).filter((spelling) => spelling !== term);
  return [term, ...otherSpellings.map((spelling) => ` ${spelling} `)];
}

/**
 * Returns the `leads` whose name, address or phone contain every term of `query`, in their
 * original order. A blank `query` returns `leads` itself.
 *
 * @template {{address: string, name?: string, phone?: string | null}} Lead
 * @param {Lead[]} leads
 * @param {string} query
 * @returns {Lead[]}
 */
export function searchLeads(leads, query) {
  const terms = normalizeText(query).match(/[^\s,#()-]+/g);
  if (!terms) {
    return leads;
  }
  const termPatterns = terms.map(listTermPatterns);
  const phoneDigits = PHONE_QUERY_PATTERN.test(query) ? query.replace(/\D/g, '') : '';

  return leads.filter((lead) => {
    if (phoneDigits && lead.phone?.includes(phoneDigits)) {
      return true;
    }
    const searchText = getSearchText(lead);
    return termPatterns.every((patterns) => patterns.some((text) => searchText.includes(text)));
  });
}
