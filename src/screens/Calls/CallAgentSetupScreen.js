import { useGetCallAgentQuery } from '../../api/callsApi';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { CallAgentForm } from './CallAgentForm';

export function CallAgentSetupScreen() {
  const query = useGetCallAgentQuery();
  const header = <StackHeader title="Call agent" />;

  if (query.currentData) {
    return <CallAgentForm header={header} config={query.currentData} />;
  }
  return (
    <ScrollScreen header={header}>
      <QueryView query={query} />
    </ScrollScreen>
  );
}
