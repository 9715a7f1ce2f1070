import { applyOpacity } from '../lib/color';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { control: 16, listCard: 18, card: 22, sheet: 28, pill: 999 };
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;
export const FLOATING_BUTTON_HEIGHT = 56;
export const FLOATING_BUTTON_INSET = FLOATING_BUTTON_HEIGHT + SPACING.lg;
export const MAX_FONT_SCALE = 1.5;
export const BACKDROP_GLOW_OPACITY = 0.2;

const TABULAR_NUMERALS = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  figure: {
    fontSize: 40,
    lineHeight: 46,
    fontWeight: '800',
    letterSpacing: -1,
    ...TABULAR_NUMERALS,
  },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  metric: {
    fontSize: 22,
    lineHeight: 27,
    fontWeight: '800',
    letterSpacing: -0.4,
    ...TABULAR_NUMERALS,
  },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '800',
    letterSpacing: -0.2,
    ...TABULAR_NUMERALS,
  },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const ACCENT_GRADIENT = ['#FFC53D', '#FFAA1F'];

const SHARED_COLORS = {
  accent: ACCENT_GRADIENT[0],
  onAccent: '#2A1A00',
  onSummary: WHITE,
  onSummarySecondary: applyOpacity(WHITE, 0.8),
  summaryTrack: applyOpacity(WHITE, 0.18),
  summaryHalo: applyOpacity(WHITE, 0.05),
  switchThumb: WHITE,
  switchTrackOn: '#17713F',
};

function createTones(toneColors, fillOpacity, opaqueFills = {}) {
  return Object.fromEntries(
    Object.entries(toneColors).map(([name, color]) => [
      name,
      {
        color,
        fill: opaqueFills[name] ?? applyOpacity(color, fillOpacity),
        border: applyOpacity(color, 0.4),
      },
    ]),
  );
}

const LIGHT_TONE_COLORS = {
  primary: '#1A549B',
  neutral: '#56667D',
  success: '#17713F',
  warning: '#8A5410',
  danger: '#BD2B36',
  amber: '#925600',
  blue: '#1A5FB4',
  purple: '#6B44B8',
  teal: '#0B6F7C',
  lime: '#4A6B0C',
};

// Translucent fills of these tones have a contrast below 4.5:1 over the glow and the muted surface.
const LIGHT_TONE_FILLS = {
  neutral: '#E2E8F0',
  success: '#E2F0E8',
  warning: '#FFF0D4',
  danger: '#F8E8E9',
  amber: '#F3ECE3',
  blue: '#DFEAF8',
  purple: '#EFEAF7',
  teal: '#E0EFF1',
  lime: '#EBEFE4',
};

const DARK_TONE_COLORS = {
  primary: '#FF9A66',
  neutral: '#AEB8C6',
  success: '#6FDFA0',
  warning: '#FFC876',
  danger: '#FF8585',
  amber: '#FFC876',
  blue: '#86B9FF',
  purple: '#C3A6FF',
  teal: '#6AD6E3',
  lime: '#BCDD6E',
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    ...LIGHT_TONE_COLORS,
    background: '#F1F6FC',
    backdropGlow: '#2B70C4',
    surface: WHITE,
    surfaceMuted: '#E6EEF7',
    border: applyOpacity('#0D1B30', 0.09),
    text: '#0D1B30',
    textSecondary: '#52627A',
    scrim: applyOpacity('#0D1B30', 0.45),
  },
  tones: createTones(LIGHT_TONE_COLORS, 0.11, LIGHT_TONE_FILLS),
  gradients: { summary: ['#0E2C55', '#1F5CA3'], accent: ACCENT_GRADIENT },
  shadows: {
    card: `0 4px 14px ${applyOpacity(LIGHT_TONE_COLORS.primary, 0.08)}`,
    accent: `0 6px 16px ${applyOpacity(ACCENT_GRADIENT[1], 0.35)}`,
    raised: `0 10px 30px ${applyOpacity('#0D1B30', 0.25)}`,
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    ...DARK_TONE_COLORS,
    background: '#0B0908',
    backdropGlow: '#FF7028',
    surface: '#171412',
    surfaceMuted: '#25201D',
    border: applyOpacity(WHITE, 0.1),
    text: '#F7F4F1',
    textSecondary: '#ABA39C',
    scrim: applyOpacity(BLACK, 0.65),
  },
  tones: createTones(DARK_TONE_COLORS, 0.15),
  gradients: { summary: ['#1C120C', '#5A2309'], accent: ACCENT_GRADIENT },
  shadows: {
    card: `0 4px 14px ${applyOpacity(BLACK, 0.2)}`,
    accent: `0 6px 16px ${applyOpacity(ACCENT_GRADIENT[1], 0.25)}`,
    raised: `0 10px 30px ${applyOpacity(BLACK, 0.7)}`,
  },
};
