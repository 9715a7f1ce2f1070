import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../lib/clampNumber';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';

const STROKE_WIDTH = 9;
const MAX_METRIC_LENGTH = 4;
// The ring has a fixed size, so its text cannot grow with the system's text size.
const RING_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

/** A ring for a SummaryCard. `progress` is clamped to the range 0 to 1. */
export function ProgressRing({ progress, value, caption, size = 98, style }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const valueVariant = String(value).length > MAX_METRIC_LENGTH ? 'heading' : 'metric';

  return (
    <View accessible role="img" accessibilityLabel={`${value} ${caption}`} style={style}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.summaryTrack} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeDasharray={[circumference * clampNumber(progress, 0, 1), circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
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
