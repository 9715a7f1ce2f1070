import { StyleSheet } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { describeDelay } from '../../lib/sequences';

export function DelayBadge({ delayHours, tone = 'neutral' }) {
  return (
    <Badge icon="time-outline" label={describeDelay(delayHours)} tone={tone} style={styles.badge} />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
