import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { BACKDROP_GLOW_OPACITY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The static glow at the top of every screen. */
export const Backdrop = memo(function Backdrop() {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={62} cy={0} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.backdropGlow} stopOpacity={BACKDROP_GLOW_OPACITY} />
            <Stop offset={1} stopColor={colors.backdropGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
});
