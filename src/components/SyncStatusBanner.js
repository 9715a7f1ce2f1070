import { useDispatch, useSelector } from 'react-redux';
import { synchronizeRecords } from '../redux/sessionThunks';
import { selectSyncStatus } from '../redux/syncStatusSelectors';
import { OfflineBanner } from './OfflineBanner';
import { StaleDataBanner } from './ui/StaleDataBanner';

const PULL_ERROR = { kind: 'server' };

/** For a screen of the phone's own records: reports a missing connection or a failed pull. */
export function SyncStatusBanner() {
  const dispatch = useDispatch();
  const isSyncDelayed = useSelector((state) => selectSyncStatus(state) === 'delayed');
  if (!isSyncDelayed) return <OfflineBanner />;
  return <StaleDataBanner error={PULL_ERROR} onRetry={() => dispatch(synchronizeRecords())} />;
}
