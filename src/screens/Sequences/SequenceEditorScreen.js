import { useGetSequenceQuery } from '../../api/sequencesApi';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { STARTER_SEQUENCES } from '../../constants/starterSequences';
import { SequenceForm } from './SequenceForm';

export function SequenceEditorScreen({ route }) {
  const { sequenceId, starterKey } = route.params ?? {};
  const query = useGetSequenceQuery(sequenceId, { skip: !sequenceId });
  const sequence = query.currentData;

  if (sequenceId && !sequence) {
    return (
      <ScrollScreen header={<StackHeader title="Edit sequence" />}>
        <QueryView query={query} />
      </ScrollScreen>
    );
  }
  return <SequenceForm initialSequence={sequence ?? STARTER_SEQUENCES[starterKey] ?? {}} />;
}
