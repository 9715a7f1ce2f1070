import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { formatNumber } from '../../lib/formatNumber';
import { selectPendingMutations, selectUnsavedMutations } from '../../redux/outboxSlice';
import { PendingWriteCard } from './PendingWriteCard';
import { SyncSummaryCard } from './SyncSummaryCard';
import { UnsavedWriteCard } from './UnsavedWriteCard';

export function SyncStatusScreen() {
  const unsavedMutations = useSelector(selectUnsavedMutations);
  const pendingMutations = useSelector(selectPendingMutations);
  const items = [
    ...buildSection('Couldn’t save', unsavedMutations),
    ...buildSection('Waiting to sync', pendingMutations),
  ];

  return (
    <Screen header={<StackHeader title="Sync" />}>
      <PagedList
        items={items}
        renderItem={renderItem}
        getItemType={(item) => item.status ?? 'section'}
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

function buildSection(title, mutations) {
  if (mutations.length === 0) return [];
  return [
    { id: title, sectionTitle: `${title} · ${formatNumber(mutations.length)}` },
    ...mutations,
  ];
}

function renderItem({ item }) {
  if (item.sectionTitle) return <SectionHeader title={item.sectionTitle} />;
  if (item.status === 'pending') return <PendingWriteCard mutation={item} />;
  return <UnsavedWriteCard mutation={item} />;
}
