import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InsideSheetContext } from './Sheet';

const INPUT_HEIGHT = CONTROL_HEIGHT - 2;

/** A labelled input. `onNext` gives the keyboard a Next key that calls it. */
export function TextField({
  label,
  isLabelHidden = false,
  labelAction,
  icon,
  trailing,
  error,
  hint,
  secureTextEntry = false,
  onNext,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isTextRevealed, setIsTextRevealed] = useState(false);
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const nextKeyProps = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={[commonStyles.rowBetween, labelAction && styles.labelRowWithAction]}>
          <AppText variant="label" style={commonStyles.shrink}>
            {label}
          </AppText>
          {labelAction}
        </View>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <Input
          accessibilityLabel={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={secureTextEntry && !isTextRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...nextKeyProps}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isTextRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isTextRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsTextRevealed(!isTextRevealed)}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  labelRowWithAction: { marginVertical: -SPACING.md },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  icon: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    height: INPUT_HEIGHT,
    paddingLeft: 14,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: 14,
    color: colors.text,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
  },
  inputAfterIcon: { paddingLeft: 10 },
  multilineInput: {
    minHeight: 96,
    maxHeight: 180,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  trailing: { paddingRight: SPACING.md },
}));
