import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            <View style={[commonStyles.center, styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  pill: { flex: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  selected: { backgroundColor: tones.primary.fill },
}));
