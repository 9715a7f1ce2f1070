import { useSelector } from 'react-redux';
import { SectionedList } from '../../components/SectionedList';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { selectPendingMutations, selectUnsavedMutations } from '../../redux/outboxSlice';
import { SyncSummaryCard } from './SyncSummaryCard';
import { UnsavedWriteCard } from './UnsavedWriteCard';
import { WriteSummaryRow } from './WriteSummaryRow';

export function SyncStatusScreen() {
  const unsavedMutations = useSelector(selectUnsavedMutations);
  const pendingMutations = useSelector(selectPendingMutations);
  const sections = [
    { title: 'Couldn’t save', items: unsavedMutations },
    { title: 'Waiting to sync', items: pendingMutations },
  ];

  return (
    <Screen header={<StackHeader title="Sync" />}>
      <SectionedList
        sections={sections}
        renderItem={renderMutation}
        header={<SyncSummaryCard />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing waiting"
            message="Knocks and edits you make without signal wait here until they sync."
            isCompact
          />
        }
      />
    </Screen>
  );
}

function renderMutation(mutation) {
  if (mutation.status !== 'pending') return <UnsavedWriteCard mutation={mutation} />;
  return (
    <ListGroup>
      <WriteSummaryRow mutation={mutation} />
    </ListGroup>
  );
}
