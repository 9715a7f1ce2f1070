import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient card. Its text uses the colors onSummary and onSummarySecondary. */
export function SummaryCard({ style, ...viewProps }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients.summary}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg, borderRadius: RADIUS.card },
});
