import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = { accent: 'onAccent', tinted: 'primary', outline: 'text', danger: 'danger' };

/** The `accent` variant is for the one main action of a screen. */
export function Button({
  label,
  icon,
  variant = 'tinted',
  isLoading = false,
  isCompact = false,
  disabled = false,
  borderRadius = RADIUS.control,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, { borderRadius }, style]}
      {...touchableProps}
    >
      {variant === 'accent' && (
        <LinearGradient
          colors={gradients.accent}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={isCompact ? 'control' : 'button'}
        color={labelColor}
        align="center"
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  accent: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  tinted: {
    borderWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: tones.primary.fill,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: tones.danger.fill },
}));
