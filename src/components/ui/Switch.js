import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Unlike the platform's switch, its touch target is 44 points high and includes the label. */
export function Switch({ label, value, onValueChange, isLabelVisible = false, disabled }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const isNarrowScreen = useIsNarrowScreen();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    haptics.playSelection();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={[commonStyles.row, styles.control, isNarrowScreen && styles.stackedControl]}
    >
      {isLabelVisible && (
        <AppText variant={isNarrowScreen ? 'caption' : 'secondary'}>{label}</AppText>
      )}
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  control: { gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  stackedControl: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.border,
  },
  checkedTrack: { backgroundColor: colors.switchTrackOn },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchThumb,
  },
}));
