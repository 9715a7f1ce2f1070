import { DARK_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** WCAG's relative luminance of `color` drawn over the opaque `baseColor`. */
function calculateLuminance(color, baseColor) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  return parseChannels(baseColor)
    .map((baseChannel, index) => channels[index] * alpha + baseChannel * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((total, channel, index) => total + channel * LUMINANCE_WEIGHTS[index], 0);
}

function calculateContrast(textColor, fillColor, baseColor) {
  const luminances = [textColor, fillColor].map((color) => calculateLuminance(color, baseColor));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_themeName, { colors, tones }) => {
  it.each(['background', 'surface'])('has no low-contrast tone over %s', (baseName) => {
    const lowContrastTones = Object.keys(tones).filter(
      (name) =>
        calculateContrast(tones[name].color, tones[name].fill, colors[baseName]) <
        MIN_TEXT_CONTRAST,
    );

    expect(lowContrastTones).toEqual([]);
  });

  it.each(['background', 'surface', 'surfaceMuted'])(
    'has readable secondary text on %s',
    (baseName) => {
      const contrast = calculateContrast(colors.textSecondary, colors[baseName], colors[baseName]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
