import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SYNC_STATUSES } from '../constants/syncStatuses';
import { MIN_TOUCH_SIZE } from '../constants/theme';
import { formatNumber } from '../lib/formatNumber';
import { selectPendingMutationCount } from '../redux/outboxSlice';
import { selectSyncStatus } from '../redux/syncStatusSelectors';
import { Badge } from './ui/Badge';
import { Touchable } from './ui/Touchable';

export function SyncStatusBadge() {
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const pendingCount = useSelector(selectPendingMutationCount);

  const { icon, tone, label: statusLabel } = SYNC_STATUSES[status];
  const isQueueWaiting = pendingCount > 0 && ['offline', 'delayed'].includes(status);
  const label = isQueueWaiting ? `${formatNumber(pendingCount)} queued` : statusLabel;

  return (
    <Touchable
      accessibilityLabel={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Badge label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
