import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { SPACING } from '../../constants/theme';

/** A card for a wrapping row, two to a line. */
export function DestinationTile({ icon, tone, title, subtitle, onPress }) {
  return (
    <Card accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} tone={tone} style={styles.icon} />
      <AppText variant="button">{title}</AppText>
      <AppText variant="secondary">{subtitle}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  icon: { marginBottom: SPACING.sm },
});
