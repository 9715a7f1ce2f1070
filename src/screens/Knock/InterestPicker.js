import { memo, useCallback } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { IconCircle } from '../../components/ui/IconCircle';
import { INTERESTS } from '../../constants/interests';
import { SPACING } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';

// Below this width, in points at the default text size, "Interested" does not fit beside its icon.
const MIN_WIDTH_FOR_ICON = 280;

export const InterestPicker = memo(function InterestPicker({ control, onSelect }) {
  const { playSelection } = useHaptics();
  const { field, fieldState } = useController({ control, name: 'interest' });
  const { onChange } = field;

  const selectInterest = useCallback(
    (value) => {
      Keyboard.dismiss();
      playSelection();
      onChange(value);
      onSelect();
    },
    [onChange, onSelect, playSelection],
  );

  return (
    <>
      <FieldMessage error={fieldState.error?.message} />
      <View role="radiogroup" accessibilityLabel="Result" style={styles.grid}>
        {INTERESTS.map((interest) => (
          <InterestOption
            key={interest.value}
            interest={interest}
            isSelected={field.value === interest.value}
            onSelect={selectInterest}
          />
        ))}
      </View>
    </>
  );
});

const InterestOption = memo(function InterestOption({ interest, isSelected, onSelect }) {
  const { color, fill } = useTheme().tones[interest.tone];
  const isIconShown = !useIsNarrowScreen(MIN_WIDTH_FOR_ICON);
  const selectedStyle = {
    borderColor: color,
    backgroundColor: fill,
    boxShadow: `0 0 0 1px ${color}`,
  };

  return (
    <Card
      isCompact
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={interest.label}
      onPress={() => onSelect(interest.value)}
      style={[commonStyles.row, styles.option, isSelected && selectedStyle]}
    >
      {isIconShown && <IconCircle icon={interest.icon} tone={interest.tone} size={36} />}
      <AppText variant="bodyStrong" style={commonStyles.shrink}>
        {interest.label}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.sm,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
  },
});
