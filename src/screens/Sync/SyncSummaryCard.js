import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { IconCircle } from '../../components/ui/IconCircle';
import { SYNC_STATUSES } from '../../constants/syncStatuses';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefresh } from '../../hooks/useRefresh';
import { formatRelativeTime } from '../../lib/formatDate';
import { selectLastSyncedAt, selectSyncStatus } from '../../redux/syncStatusSelectors';
import { commonStyles } from '../../styles/common';

export function SyncSummaryCard() {
  const { icon, tone, title, message } = SYNC_STATUSES[useSelector(selectSyncStatus)];
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const now = useCurrentTime();
  const { refreshing, onRefresh } = useRefresh();

  return (
    <Card style={commonStyles.stack}>
      <View style={commonStyles.row}>
        <IconCircle icon={icon} tone={tone} size={52} />
        <View style={commonStyles.fill}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      <Divider />
      <View style={commonStyles.row}>
        <AppText variant="secondary" style={commonStyles.fill}>
          {lastSyncedAt ? `Last synced ${formatRelativeTime(lastSyncedAt, now)}` : 'Not synced yet'}
        </AppText>
        <Button label="Sync now" icon="sync" isCompact isLoading={refreshing} onPress={onRefresh} />
      </View>
    </Card>
  );
}
