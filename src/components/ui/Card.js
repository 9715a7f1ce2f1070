import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Touchable } from './Touchable';

export function Card({ isCompact = false, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isCompact && styles.compact, style]} {...containerProps} />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  compact: { paddingVertical: SPACING.md, borderRadius: RADIUS.listCard },
}));
