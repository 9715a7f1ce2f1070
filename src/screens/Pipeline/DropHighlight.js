import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { STAGE_TONES } from '../../constants/stages';
import { useTheme } from '../../hooks/useTheme';

/** Outlines its parent while the shared value `hoveredStage` equals `stage`. */
export const DropHighlight = memo(function DropHighlight({ stage, hoveredStage, borderRadius }) {
  const { colors } = useTheme();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: hoveredStage.get() === stage ? 1 : 0,
  }));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        { borderRadius, borderColor: colors[STAGE_TONES[stage]] },
        visibilityStyle,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  outline: { borderWidth: 2, pointerEvents: 'none' },
});
