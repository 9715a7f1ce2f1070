import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const INFINITE_REPETITIONS = -1;

export function Skeleton({ height, radius = RADIUS.listCard, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), INFINITE_REPETITIONS, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle, style]}
    />
  );
}
