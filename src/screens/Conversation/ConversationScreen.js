import { LeadLoader } from '../../components/LeadLoader';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useExternalApps } from '../../hooks/useExternalApps';
import { getLeadTitle } from '../../lib/lead';
import { formatPhone } from '../../lib/phone';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMarkRepliesRead } from './useMarkRepliesRead';
import { useTextDraft } from './useTextDraft';

export function ConversationScreen({ route }) {
  return (
    <LeadLoader leadId={route.params.leadId}>{(lead) => <Conversation lead={lead} />}</LeadLoader>
  );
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
