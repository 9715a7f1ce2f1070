/** Returns the object or array that `text` encodes, or null for any other input. */
export function parseJsonObject(text) {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** Compares two values parsed from the API, which serializes fields in a fixed order. */
export function hasEqualJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
