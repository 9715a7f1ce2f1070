import { useGetSequenceQuery } from '../../api/sequencesApi';
import { ErrorState } from '../../components/ui/ErrorState';
import { LoadingState } from '../../components/ui/LoadingState';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { STARTER_SEQUENCES } from '../../constants/starterSequences';
import { SequenceForm } from './SequenceForm';

export function SequenceEditorScreen({ route }) {
  const { sequenceId, starterKey } = route.params ?? {};
  const { data: sequence, error, refetch } = useGetSequenceQuery(sequenceId, { skip: !sequenceId });

  if (sequenceId && !sequence) {
    return (
      <ScrollScreen header={<StackHeader title="Edit sequence" />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </ScrollScreen>
    );
  }
  return <SequenceForm initialSequence={sequence ?? STARTER_SEQUENCES[starterKey] ?? {}} />;
}
