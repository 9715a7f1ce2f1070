import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const SECONDARY_VARIANTS = new Set(['secondary', 'caption', 'label']);

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colors. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.has(variant) ? 'textSecondary' : 'text');

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[colorName], textAlign: align },
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // iOS shrinks the font to 4 points when rounding makes the frame shorter than a fixed line height.
  fitted: { lineHeight: undefined },
});
