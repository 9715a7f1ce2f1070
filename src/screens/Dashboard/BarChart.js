import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import { SPACING } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';
import { layoutBars } from '../../lib/barChartLayout';
import { joinDetails } from '../../lib/formatText';
import { commonStyles } from '../../styles/common';
import { useLayoutWidth } from './useLayoutWidth';

const PLOT_HEIGHT = 84;
const MAX_BAR_RADIUS = 7;
const LABEL_WIDTH = 36;
const LABEL_HEIGHT = 18;

/**
 * Wide bars each have a value and an axis label. Narrow bars share one readout, which shows the
 * highest bar until another is pressed.
 */
export function BarChart({ bars, metric, isLastBarCurrent }) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { width, onLayout } = useLayoutWidth();
  const [pressedLabel, setPressedLabel] = useState(null);

  const shapes = layoutBars(bars, { width, height: PLOT_HEIGHT });
  const areBarsLabelled = width / bars.length >= LABEL_WIDTH * fontScale;
  const highestBar = findHighestBar(bars);
  const selectedBar = bars.find((bar) => bar.label === pressedLabel) ?? highestBar;
  const currentBar = isLastBarCurrent ? bars[bars.length - 1] : undefined;
  const accentBar = areBarsLabelled ? currentBar : selectedBar;
  const description = bars
    .map((bar) => `${bar.label}: ${metric.formatValue(bar.value)}`)
    .join('; ');

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${metric.label}. ${description}`}
      onLayout={onLayout}
    >
      <View style={{ minHeight: LABEL_HEIGHT * fontScale + SPACING.xs }}>
        {!highestBar && <AppText variant="secondary">Nothing in this period yet</AppText>}
        {highestBar && !areBarsLabelled && (
          <Readout bar={selectedBar} isHighest={selectedBar === highestBar} metric={metric} />
        )}
      </View>
      <View>
        <Svg width={width} height={PLOT_HEIGHT}>
          {shapes.map((shape, index) => (
            <Rect
              key={bars[index].label}
              {...shape}
              rx={Math.min(MAX_BAR_RADIUS, shape.width / 3, shape.height / 2)}
              fill={bars[index] === accentBar ? colors.accent : colors.primary}
            />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {bars.map((bar, index) =>
            areBarsLabelled ? (
              <ValueLabel
                key={bar.label}
                text={metric.formatShortValue(bar.value)}
                barHeight={shapes[index].height}
              />
            ) : (
              <Pressable
                key={bar.label}
                accessibilityLabel={bar.label}
                onPress={() => setPressedLabel(bar.label)}
                style={commonStyles.fill}
              />
            ),
          )}
        </View>
      </View>
      <Axis bars={bars} areBarsLabelled={areBarsLabelled} />
    </View>
  );
}

function findHighestBar(bars) {
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  return maxValue > 0 ? bars.find((bar) => bar.value === maxValue) : undefined;
}

function Readout({ bar, isHighest, metric }) {
  return (
    <AppText variant="secondary">
      {`${joinDetails([isHighest && 'Best', bar.label])}: `}
      <AppText variant="secondaryStrong" color="text">
        {metric.formatValue(bar.value)}
      </AppText>
    </AppText>
  );
}

function ValueLabel({ text, barHeight }) {
  return (
    <View style={commonStyles.fill}>
      <AppText variant="caption" align="center" style={[styles.value, { bottom: barHeight + 2 }]}>
        {text}
      </AppText>
    </View>
  );
}

function Axis({ bars, areBarsLabelled }) {
  const labelledBars = areBarsLabelled
    ? bars
    : [bars[0], bars[Math.floor(bars.length / 2)], bars[bars.length - 1]];
  return (
    <View style={[styles.columns, styles.axis]}>
      {labelledBars.map((bar) => (
        <AppText
          key={bar.label}
          variant="caption"
          align="center"
          style={areBarsLabelled && commonStyles.fill}
        >
          {bar.axisLabel}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between', marginTop: SPACING.xs },
  columns: { flexDirection: 'row' },
  value: { left: -SPACING.sm, position: 'absolute', right: -SPACING.sm },
});
