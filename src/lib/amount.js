// Commas must separate thousands, so that "8,4" is rejected instead of being read as 84.
const AMOUNT_PATTERN = /^(?=.*\d)(?:\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

/** Parses a non-negative amount such as "$30,000" or "30000.50". Returns null if invalid. */
export function parseAmount(text, maxFractionDigits = 2) {
  const match = text
    .trim()
    .replace(/^\$\s*/, '')
    .match(AMOUNT_PATTERN);
  if (!match) return null;
  const [numericText, fractionDigits = ''] = match;
  return fractionDigits.length > maxFractionDigits ? null : Number(numericText.replaceAll(',', ''));
}
