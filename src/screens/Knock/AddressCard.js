import { useController, useFormState, useWatch } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { LocationButton } from './LocationButton';

// A longer street line is set in smaller type, so that it wraps onto fewer lines.
const MAX_LARGE_TEXT_LENGTH = 22;

export function AddressCard({ control, doorLocation, children }) {
  const styles = useStyles();
  const { errors } = useFormState({ control, name: ['streetLine', 'locality'] });
  const error = errors.streetLine ?? errors.locality;
  const isLong = useWatch({ control, name: 'streetLine' }).length > MAX_LARGE_TEXT_LENGTH;
  // Typing cancels the lookup, so that its result never replaces the rep's text.
  const inputProps = { control, onEdit: doorLocation.cancelLookup };

  return (
    <Card style={[styles.card, error && styles.invalidCard]}>
      <View style={commonStyles.rowBetween}>
        <AppText variant="label">Address</AppText>
        <LocationButton doorLocation={doorLocation} />
      </View>
      <AddressInput
        {...inputProps}
        multiline
        name="streetLine"
        accessibilityLabel="Address"
        placeholder="Number and street"
        style={[styles.streetLine, isLong && styles.longStreetLine]}
      />
      <AddressInput
        {...inputProps}
        name="locality"
        accessibilityLabel="City, state and ZIP"
        placeholder="City, state and ZIP (optional)"
        style={styles.locality}
      />
      <FieldMessage error={error?.message} />
      {children}
    </Card>
  );
}

function AddressInput({ control, name, onEdit, ...textInputProps }) {
  const { colors } = useTheme();
  const { ref: registerInput, value, onChange, onBlur } = useController({ control, name }).field;

  function handleChangeText(text) {
    onEdit();
    onChange(text);
  }

  return (
    <TextInput
      ref={registerInput}
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      cursorColor={colors.primary}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textInputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: SPACING.md },
  invalidCard: { borderColor: colors.danger },
  streetLine: {
    // Above the locality input, whose touch target overlaps this one.
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontSize: TYPOGRAPHY.metric.fontSize,
    fontWeight: TYPOGRAPHY.metric.fontWeight,
  },
  longStreetLine: { fontSize: TYPOGRAPHY.heading.fontSize },
  locality: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.sm,
    padding: 0,
    color: colors.textSecondary,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
