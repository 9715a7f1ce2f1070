// Commas must separate thousands, so that "8,4" is rejected instead of being read as 84.
const AMOUNT_PATTERN = /^(\d{1,3}(,\d{3})+|\d*)(\.\d{0,2})?$/;

/** Parses a non-negative amount such as "$30,000" or "30000.50". Returns null if invalid. */
export function parseAmount(text) {
  const numericText = text.trim().replace(/^\$\s*/, '');
  if (!/\d/.test(numericText) || !AMOUNT_PATTERN.test(numericText)) return null;
  return Number(numericText.replaceAll(',', ''));
}
