import { useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { LoadingState } from '../../components/ui/LoadingState';
import { NextPageFooter } from '../../components/ui/NextPageFooter';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectMember } from '../../redux/sessionSlice';
import { NoteSheet } from './NoteSheet';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

export function LeadTimeline({ lead }) {
  const now = useCurrentTime();
  const memberId = useSelector(selectMember).id;
  const noteSheet = useDisclosure();
  const { entries, query } = useTimeline(lead.id, memberId);

  return (
    <>
      <SectionHeader title="Timeline" actionLabel="Add note" onAction={() => noteSheet.open()} />
      {entries.length > 0 && (
        <Card>
          {entries.map((entry, index) => (
            <TimelineRow
              key={entry.id}
              entry={entry}
              lead={lead}
              memberId={memberId}
              now={now}
              isLast={index === entries.length - 1}
            />
          ))}
        </Card>
      )}
      <TimelineStatus lead={lead} query={query} isEmpty={entries.length === 0} />
      <NextPageFooter {...query} />
      {noteSheet.visible && <NoteSheet lead={lead} onClose={noteSheet.close} />}
    </>
  );
}

function TimelineStatus({ lead, query: { currentData, error, refetch }, isEmpty }) {
  // The server does not know a lead whose creation is still queued.
  if (lead.isPending && error?.status === 404) return null;
  if (error) {
    const isOffline = error.kind === 'network';
    return (
      <Banner
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={
          isOffline
            ? 'The full timeline loads when you’re back online.'
            : 'Couldn’t load the full timeline.'
        }
        actionLabel="Retry"
        onAction={() => refetch()}
      />
    );
  }
  if (!currentData) {
    return (
      <LoadingState>
        <SkeletonList rowCount={2} />
      </LoadingState>
    );
  }
  return (
    isEmpty && (
      <Banner
        tone="neutral"
        icon="time-outline"
        message="Knocks, calls, texts and notes show up here."
      />
    )
  );
}
