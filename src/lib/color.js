/** Returns the six-digit `hexColor` with an alpha channel for `opacity` (0 to 1). */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
