import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../lib/clampNumber';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** `progress` is clamped to the range 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ progress, label, tone = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = clampNumber(progress, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, style]}
    >
      {percentage > 0 && (
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: '100%', minWidth: SPACING.sm, borderRadius: RADIUS.pill },
}));
