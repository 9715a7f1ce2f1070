import { LeadAppointments } from '../../components/LeadAppointments';
import { LeadLoader } from '../../components/LeadLoader';
import { LeadSequenceCard } from '../../components/LeadSequenceCard';
import { LeadTasks } from '../../components/LeadTasks';
import { StageChangeSheets } from '../../components/StageChangeSheets';
import { Banner } from '../../components/ui/Banner';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { STAGE } from '../../constants/stages';
import { useRefresh } from '../../hooks/useRefresh';
import { useStageChange } from '../../hooks/useStageChange';
import { LeadHeader } from './LeadHeader';
import { LeadQuickActions } from './LeadQuickActions';
import { LeadSummary } from './LeadSummary';
import { LeadTimeline } from './LeadTimeline';

export function LeadDetailScreen({ route }) {
  const { leadId } = route.params;
  return (
    <LeadLoader key={leadId} leadId={leadId}>
      {(lead) => <LeadDetail lead={lead} />}
    </LeadLoader>
  );
}

function LeadDetail({ lead }) {
  const refresh = useRefresh();
  const stageChange = useStageChange();
  const openStagePicker = () => stageChange.stageSheet.open(lead);

  return (
    <ScrollScreen
      refresh={refresh}
      header={
        <LeadHeader
          lead={lead}
          onChangeStage={openStagePicker}
          onMarkLost={() => stageChange.moveLead(lead, STAGE.LOST)}
        />
      }
    >
      <LeadSummary lead={lead} onChangeStage={openStagePicker} />
      <LeadQuickActions lead={lead} />
      {lead.stage === STAGE.LOST && (
        <Banner tone="danger" icon="flag" title="Lost:" message={lead.lostReason} />
      )}
      <LeadAppointments lead={lead} />
      <LeadSequenceCard lead={lead} />
      <LeadTasks lead={lead} />
      <LeadTimeline lead={lead} />
      <StageChangeSheets stageChange={stageChange} />
    </ScrollScreen>
  );
}
