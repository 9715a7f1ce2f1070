import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PILL_HEIGHT = 36;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2;

export function Chip({ label, icon, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={[styles.touchTarget, style]}
      {...touchableProps}
    >
      <View style={[commonStyles.center, styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="secondaryStrong"
          color={color}
          numberOfLines={1}
          style={commonStyles.shrink}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // The touch target is taller than the pill and adds no height to the layout.
  touchTarget: { maxWidth: '100%', marginVertical: -TOUCH_MARGIN, paddingVertical: TOUCH_MARGIN },
  pill: {
    flexDirection: 'row',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.border, backgroundColor: tones.primary.fill },
}));
