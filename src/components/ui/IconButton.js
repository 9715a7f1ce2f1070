import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', tinted: 'primary', plain: 'textSecondary' };

/** `label` is read by screen readers. `children` overlay the icon, for example with a count. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={label}
      style={[commonStyles.center, styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tinted: { backgroundColor: tones.primary.fill },
}));
