import { applyOpacity } from '../lib/color';
import { BACKDROP_GLOW_OPACITY, DARK_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
// The glow has faded by at least a tenth at a header, which is below the status bar.
const HEADER_GLOW_OPACITY = 0.9 * BACKDROP_GLOW_OPACITY;

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendChannels(baseChannels, channels) {
  const alpha = channels[3] ?? 1;
  return baseChannels.map(
    (baseChannel, index) => channels[index] * alpha + baseChannel * (1 - alpha),
  );
}

/** WCAG's relative luminance of `layers`, which are colours in drawing order. */
function calculateLuminance(layers) {
  return layers
    .map(parseChannels)
    .reduce(blendChannels)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((total, channel, index) => total + channel * LUMINANCE_WEIGHTS[index], 0);
}

function calculateContrast(textColor, layers) {
  const luminances = [layers, [...layers, textColor]].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_themeName, { colors, tones, gradients }) => {
  const hasLowContrast = (colorName, layers) =>
    calculateContrast(colors[colorName], layers) < MIN_TEXT_CONTRAST;

  describe.each([
    ['background', [colors.background]],
    ['surface', [colors.surface]],
    ['surfaceMuted', [colors.surfaceMuted]],
    ['backdropGlow', [colors.background, applyOpacity(colors.backdropGlow, HEADER_GLOW_OPACITY)]],
  ])('over %s', (_baseName, layers) => {
    it('has no low-contrast text colour', () => {
      const colorNames = ['text', 'textSecondary', 'primary'];

      expect(colorNames.filter((name) => hasLowContrast(name, layers))).toEqual([]);
    });

    it('has no low-contrast tone on its fill', () => {
      const lowContrastTones = Object.keys(tones).filter((name) =>
        hasLowContrast(name, [...layers, tones[name].fill]),
      );

      expect(lowContrastTones).toEqual([]);
    });
  });

  it.each(['background', 'surface', 'surfaceMuted'])(
    'has no low-contrast tone on %s',
    (baseName) => {
      expect(Object.keys(tones).filter((name) => hasLowContrast(name, [colors[baseName]]))).toEqual(
        [],
      );
    },
  );

  it.each([
    ['onSummary', 'summary'],
    ['onSummarySecondary', 'summary'],
    ['onAccent', 'accent'],
  ])('has readable %s text at both ends of the %s gradient', (colorName, gradientName) => {
    expect(gradients[gradientName].filter((color) => hasLowContrast(colorName, [color]))).toEqual(
      [],
    );
  });
});
