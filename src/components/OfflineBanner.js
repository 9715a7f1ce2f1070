import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatCount } from '../lib/formatNumber';
import { selectIsOnline } from '../redux/connectionSlice';
import { selectPendingMutationCount } from '../redux/outboxSlice';
import { Banner } from './ui/Banner';

/** Renders nothing while online. */
export function OfflineBanner({ style }) {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingMutationCount);
  if (isOnline) return null;

  const subject =
    pendingCount > 0 ? formatCount(pendingCount, 'change is', 'changes are') : 'New knocks are';
  return (
    <Banner
      icon="cloud-offline-outline"
      title="You’re offline."
      message={`${subject} saved on this phone and will sync.`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={style}
    />
  );
}
