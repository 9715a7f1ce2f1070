import { useSelector } from 'react-redux';
import { LogKnockButton } from '../../components/LogKnockButton';
import { NotificationBell } from '../../components/NotificationBell';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { SetupChecklist } from '../../components/SetupChecklist';
import { SyncStatusBadge } from '../../components/SyncStatusBadge';
import { TodayAppointments } from '../../components/TodayAppointments';
import { TodayTasks } from '../../components/TodayTasks';
import { VerifyEmailBanner } from '../../components/VerifyEmailBanner';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefresh } from '../../hooks/useRefresh';
import { formatLongDate } from '../../lib/formatDate';
import { getFirstName } from '../../lib/formatText';
import { selectMember } from '../../redux/sessionSlice';
import { KnockSummaryCard } from './KnockSummaryCard';
import { NewLeads } from './NewLeads';

export function TodayScreen() {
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
      <OfflineBanner />
      <KnockSummaryCard now={now} />
      <VerifyEmailBanner />
      <PushPermissionBanner isDismissible />
      <SetupChecklist />
      <TodayAppointments />
      <TodayTasks />
      <NewLeads now={now} />
    </ScrollScreen>
  );
}
