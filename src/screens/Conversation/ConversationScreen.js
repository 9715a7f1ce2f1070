import { ErrorState } from '../../components/ui/ErrorState';
import { IconButton } from '../../components/ui/IconButton';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLead } from '../../hooks/useLead';
import { getLeadTitle } from '../../lib/lead';
import { formatPhone } from '../../lib/phone';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMarkRepliesRead } from './useMarkRepliesRead';
import { useTextDraft } from './useTextDraft';

export function ConversationScreen({ route }) {
  const { lead, error, refetch } = useLead(route.params.leadId);

  if (!lead) {
    return (
      <ScrollScreen header={<StackHeader title="Messages" />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </ScrollScreen>
    );
  }
  return <Conversation lead={lead} />;
}

function Conversation({ lead }) {
  const { openDialer } = useExternalApps();
  const draft = useTextDraft(lead.id);
  useMarkRepliesRead(lead.id);

  return (
    <Screen
      header={
        <StackHeader title={getLeadTitle(lead)} subtitle={lead.phone && formatPhone(lead.phone)}>
          {lead.phone && (
            <IconButton icon="call-outline" label="Call" onPress={() => openDialer(lead.phone)} />
          )}
        </StackHeader>
      }
      footer={<Composer lead={lead} draft={draft} />}
    >
      <MessageList leadId={lead.id} onReuseText={draft.appendText} />
    </Screen>
  );
}
