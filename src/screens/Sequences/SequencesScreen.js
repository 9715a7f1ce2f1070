import { useSelector } from 'react-redux';
import { useListSequencesQuery } from '../../api/sequencesApi';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackHeader } from '../../components/ui/StackHeader';
import { useRefresh } from '../../hooks/useRefresh';
import { selectCapabilities, selectIsManager } from '../../redux/sessionSlice';
import { SequenceCard } from './SequenceCard';
import { StarterSequenceList } from './StarterSequenceList';

export function SequencesScreen({ navigation }) {
  const query = useListSequencesQuery();
  const refresh = useRefresh();
  const isManager = useSelector(selectIsManager);
  const { telephonyConnected } = useSelector(selectCapabilities);

  function openEditor(params) {
    navigation.navigate('SequenceEditor', params);
  }

  function openSequence(sequenceId) {
    navigation.navigate(isManager ? 'SequenceEditor' : 'SequenceDetail', { sequenceId });
  }

  return (
    <ScrollScreen
      refresh={refresh}
      header={
        <StackHeader title="Sequences">
          {isManager && <IconButton icon="add" label="New sequence" onPress={() => openEditor()} />}
        </StackHeader>
      }
    >
      {!telephonyConnected && (
        <Banner
          icon="chatbubble-outline"
          title="Texting isn’t connected."
          message="Text steps wait until whoever runs your Sunporch server connects it."
        />
      )}
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} rowHeight={148} />}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <NoSequences onCreate={isManager ? () => openEditor() : undefined} />
            )}
            {items.map((sequence) => (
              <SequenceCard
                key={sequence.id}
                sequence={sequence}
                onPress={() => openSequence(sequence.id)}
              />
            ))}
            {items.length > 0 && (
              <AppText variant="secondary" align="center">
                Open a lead to start a follow-up. Re-engagement finds quiet leads on its own.
              </AppText>
            )}
            {isManager && (
              <StarterSequenceList
                savedSequences={items}
                onSelect={(starterKey) => openEditor({ starterKey })}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function NoSequences({ onCreate }) {
  const nextStep = onCreate
    ? 'Nothing is sent until you save one.'
    : 'Your manager sets them up, and you start one from a lead.';

  return (
    <EmptyState
      isCompact
      icon="paper-plane"
      title="No sequences yet"
      message={`A sequence texts and emails a lead for you until they reply. ${nextStep}`}
      actionLabel={onCreate && 'Write your own'}
      onAction={onCreate}
    />
  );
}
