import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { SPACING } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

/** A card for a wrapping row, two to a line. */
export function DestinationTile({ icon, tone, title, subtitle, onPress }) {
  // One detail per line keeps a count or a phone number from wrapping in the middle.
  const subtitleText = useIsNarrowScreen() ? subtitle.replace(' · ', '\n') : subtitle;

  return (
    <Card accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} tone={tone} style={styles.icon} />
      <AppText variant="button">{title}</AppText>
      <AppText variant="secondary">{subtitleText}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  icon: { marginBottom: SPACING.sm },
});
