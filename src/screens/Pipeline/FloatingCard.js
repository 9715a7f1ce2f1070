import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { LeadCard } from './LeadCard';
import { isOverTargetPanel } from './boardGeometry';

// Over the stage targets the card moves above the finger, so that it does not hide the target.
const RAISED_OFFSET_Y = 132;

/** The copy of the dragged card. `touchOffset` is where the finger pressed the original. */
export function FloatingCard({ lead, width, pointer, touchOffset }) {
  const styles = useStyles();
  const isRaised = useDerivedValue(() => isOverTargetPanel(pointer.get()));
  const offsetY = useDerivedValue(() =>
    withTiming(isRaised.get() ? RAISED_OFFSET_Y : touchOffset.y, { duration: 150 }),
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - touchOffset.x },
      { translateY: pointer.get().y - offsetY.get() },
      { rotate: '3deg' },
    ],
  }));

  return (
    <Animated.View style={[styles.card, { width }, positionStyle]}>
      <LeadCard lead={lead} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.listCard,
    boxShadow: shadows.raised,
  },
}));
