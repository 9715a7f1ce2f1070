import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../lib/clampNumber';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';

const RING_SIZE = 98;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const MAX_METRIC_LENGTH = 4;
// The ring has a fixed size, so its text cannot grow with the system's text size.
const RING_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

/** A ring for a SummaryCard. `progress` is clamped to the range 0 to 1. */
export function ProgressRing({ progress, value, caption }) {
  const { colors } = useTheme();
  const valueVariant = String(value).length > MAX_METRIC_LENGTH ? 'heading' : 'metric';

  return (
    <View accessible role="img" accessibilityLabel={`${value} ${caption}`}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.summaryTrack} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeDasharray={[CIRCUMFERENCE * clampNumber(progress, 0, 1), CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, commonStyles.center]}>
        <AppText variant={valueVariant} color="onSummary" {...RING_TEXT_PROPS}>
          {value}
        </AppText>
        <AppText variant="caption" color="onSummarySecondary" {...RING_TEXT_PROPS}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}
