function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(fullName) {
  return splitWords(fullName)[0] ?? '';
}

/** Returns the first letters of the first and last words, or "" if no word starts with one. */
export function getInitials(fullName) {
  const letters = splitWords(fullName).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** Replaces each space with a no-break space. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins the truthy `details` with a middle dot. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
