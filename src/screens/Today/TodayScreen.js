import { useSelector } from 'react-redux';
import { LogKnockButton } from '../../components/LogKnockButton';
import { NotificationBell } from '../../components/NotificationBell';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { SetupChecklist } from '../../components/SetupChecklist';
import { SyncStatusBadge } from '../../components/SyncStatusBadge';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { TodayAppointments } from '../../components/TodayAppointments';
import { TodayTasks } from '../../components/TodayTasks';
import { VerifyEmailBanner } from '../../components/VerifyEmailBanner';
import { LoadingState } from '../../components/ui/LoadingState';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { TabHeader } from '../../components/ui/TabHeader';
import { RADIUS } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefresh } from '../../hooks/useRefresh';
import { formatLongDate } from '../../lib/formatDate';
import { getFirstName } from '../../lib/formatText';
import { selectAreRecordsLoaded, selectKnocks } from '../../redux/selectors';
import { selectMember } from '../../redux/sessionSlice';
import { selectLastSyncedAt } from '../../redux/syncStatusSelectors';
import { KnockSummaryCard } from './KnockSummaryCard';
import { NewLeads } from './NewLeads';

// A cached pull or a queued knock is shown at once, while the other records still load.
const selectIsFirstLoad = (state) =>
  !selectAreRecordsLoaded(state) && !selectLastSyncedAt(state) && selectKnocks(state).length === 0;

export function TodayScreen() {
  const isFirstLoad = useSelector(selectIsFirstLoad);
  const member = useSelector(selectMember);
  const now = useCurrentTime();
  const refresh = useRefresh();

  return (
    <ScrollScreen
      header={
        <TabHeader title={`Hi, ${getFirstName(member.displayName)}`} subtitle={formatLongDate(now)}>
          <SyncStatusBadge />
          <NotificationBell />
        </TabHeader>
      }
      refresh={refresh}
      floatingAction={<LogKnockButton />}
    >
      <SyncStatusBanner />
      {isFirstLoad ? <TodaySkeleton /> : <TodaySections now={now} />}
    </ScrollScreen>
  );
}

function TodaySections({ now }) {
  return (
    <>
      <KnockSummaryCard now={now} />
      <VerifyEmailBanner />
      <PushPermissionBanner isDismissible />
      <SetupChecklist />
      <TodayAppointments />
      <TodayTasks />
      <NewLeads now={now} />
    </>
  );
}

function TodaySkeleton() {
  return (
    <LoadingState>
      <Skeleton height={144} radius={RADIUS.card} />
      <SkeletonList />
    </LoadingState>
  );
}
