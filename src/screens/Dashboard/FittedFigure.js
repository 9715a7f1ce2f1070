import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TYPOGRAPHY } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useLayoutWidth } from './useLayoutWidth';

// The width of a bold tabular digit in the system fonts, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

/** A summary card's main figure, reduced until it fits: an amount must not wrap or be truncated. */
export function FittedFigure({ text }) {
  const { width, onLayout } = useLayoutWidth();
  const fontScale = useFontScale();
  const fittedSize = width ? width / (text.length * CHARACTER_WIDTH_RATIO * fontScale) : Infinity;

  return (
    <View onLayout={onLayout}>
      <AppText
        variant="figure"
        color="onSummary"
        style={{ fontSize: Math.min(TYPOGRAPHY.figure.fontSize, fittedSize) }}
      >
        {text}
      </AppText>
    </View>
  );
}
