import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon } from './ui/Icon';
import { Touchable } from './ui/Touchable';

export function SendButton({ disabled, isSending, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      accessibilityLabel="Send"
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      {isSending ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon name="arrow-up" size={24} color="onAccent" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
