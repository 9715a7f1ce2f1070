import { useGetCallQuery } from '../../api/callsApi';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useRefresh } from '../../hooks/useRefresh';
import { commonStyles } from '../../styles/common';
import { CallSummaryCard } from './CallSummaryCard';
import { Transcript } from './Transcript';

export function CallDetailScreen({ navigation, route }) {
  const query = useGetCallQuery(route.params.callId);
  const refresh = useRefresh(query.refetch);
  const { leadId, lead, fromNumber } = query.currentData ?? {};
  const phone = fromNumber ?? lead?.phone;
  const openLead = leadId
    ? () => navigation.navigate('LeadDetail', { leadId }, { pop: true })
    : undefined;

  return (
    <ScrollScreen
      header={<StackHeader title="Call" />}
      footer={(phone || openLead) && <CallActions phone={phone} onOpenLead={openLead} />}
      refresh={refresh}
    >
      <QueryView query={query}>
        {(call) => (
          <>
            <CallSummaryCard call={call} onOpenLead={openLead} />
            <SectionHeader title="Transcript" />
            <Transcript turns={call.turns} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function CallActions({ phone, onOpenLead }) {
  const { openDialer } = useExternalApps();

  return (
    <>
      {onOpenLead && <Button label="Open lead" onPress={onOpenLead} style={commonStyles.fill} />}
      {phone && (
        <Button
          label="Call back"
          icon="call"
          variant="accent"
          onPress={() => openDialer(phone)}
          style={commonStyles.fill}
        />
      )}
    </>
  );
}
