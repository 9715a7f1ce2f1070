import { useGetLatestEnrollmentQuery } from '../api/sequencesApi';
import { SEQUENCE_KINDS } from '../constants/sequences';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDisclosure } from '../hooks/useDisclosure';
import { useEnrollmentActions } from '../hooks/useEnrollmentActions';
import { describeEndedEnrollment, describeNextStep } from '../lib/sequences';
import { SequencePickerSheet } from './SequencePickerSheet';
import { Banner } from './ui/Banner';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';
import { SkeletonList } from './ui/SkeletonList';
import { TextButton } from './ui/TextButton';

const { icon, tone } = SEQUENCE_KINDS.follow_up;

/** The lead's opt-out status, and its active sequence or the action that starts one. */
export function LeadSequenceCard({ lead }) {
  const query = useGetLatestEnrollmentQuery(lead.id);
  const isLoaded = query.currentData !== undefined;

  return (
    <>
      {lead.optedOutSms && (
        <Banner icon="ban" title="Opted out of texts." message="Only they can undo it." />
      )}
      {lead.optedOutEmail && (
        <Banner icon="ban" title="Unsubscribed." message="Email steps are skipped." />
      )}
      {isLoaded && (
        <EnrollmentCard
          lead={lead}
          enrollment={query.currentData}
          fetchedAt={query.fulfilledTimeStamp}
        />
      )}
      {!isLoaded && query.error && <UnavailableCard lead={lead} query={query} />}
      {!isLoaded && !query.error && <SkeletonList rowCount={1} />}
    </>
  );
}

function EnrollmentCard({ lead, enrollment, fetchedAt }) {
  const picker = useDisclosure();
  // useCurrentTime ticks once a minute, so alone it would show a step that is due as upcoming.
  const now = Math.max(useCurrentTime(), fetchedAt);
  const activeEnrollment = enrollment?.status === 'active' ? enrollment : null;
  const { startSequence, stopSequence } = useEnrollmentActions(lead.id, activeEnrollment);

  return (
    <>
      <ListGroup>
        {activeEnrollment ? (
          <ListRow
            icon={icon}
            tone={tone}
            title={activeEnrollment.sequenceName}
            subtitle={describeNextStep(activeEnrollment, now)}
            onPress={() => picker.open()}
            action={<TextButton label="Stop" color="danger" onPress={stopSequence} />}
          />
        ) : (
          <ListRow
            icon={icon}
            tone={tone}
            title="Start a sequence"
            subtitle={
              enrollment ? describeEndedEnrollment(enrollment) : 'Follow up by text and email'
            }
            onPress={() => picker.open()}
          />
        )}
      </ListGroup>
      <SequencePickerSheet
        visible={picker.visible}
        lead={lead}
        activeSequenceId={activeEnrollment?.sequenceId}
        onSelect={startSequence}
        onClose={picker.close}
      />
    </>
  );
}

function UnavailableCard({ lead, query }) {
  const failureText =
    query.error.kind === 'network' ? 'Available when you’re back online' : 'Couldn’t load';

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone="neutral"
        title="Sequences"
        subtitle={lead.isPending ? 'Available once this lead syncs' : failureText}
        action={<TextButton label="Retry" onPress={query.refetch} />}
      />
    </ListGroup>
  );
}
