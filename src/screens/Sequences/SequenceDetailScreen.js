import { Fragment } from 'react';
import { useGetSequenceQuery, useListSequencesQuery } from '../../api/sequencesApi';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useRefresh } from '../../hooks/useRefresh';
import { formatCount } from '../../lib/formatNumber';
import { commonStyles } from '../../styles/common';
import { DelayBadge } from './DelayBadge';
import { SendingRulesNote } from './SendingRulesNote';
import { SequenceCard } from './SequenceCard';
import { StepHeading } from './StepHeading';
import { TemplateText } from './TemplateText';

/** A rep's read-only view of a sequence. */
export function SequenceDetailScreen({ route }) {
  const query = useSequenceQuery(route.params.sequenceId);
  const refresh = useRefresh(query.refetch);

  return (
    <ScrollScreen header={<StackHeader title="Sequence" />} refresh={refresh}>
      <QueryView query={query}>{(sequence) => <SequenceDetails sequence={sequence} />}</QueryView>
    </ScrollScreen>
  );
}

/** Falls back to the list's copy of the sequence, so that it opens at once and offline. */
function useSequenceQuery(sequenceId) {
  const query = useGetSequenceQuery(sequenceId);
  const listedSequence = useListSequencesQuery().data?.items.find(({ id }) => id === sequenceId);
  return { ...query, currentData: query.currentData ?? listedSequence };
}

function SequenceDetails({ sequence }) {
  return (
    <>
      <SequenceCard sequence={sequence} />
      {sequence.kind === 're_engagement' && (
        <Banner
          tone="primary"
          icon="moon-outline"
          message={`Leads join after ${formatCount(sequence.quietDays, 'day')} without contact.`}
        />
      )}
      {sequence.steps.map((step, index) => (
        <Fragment key={step.id}>
          <DelayBadge delayHours={step.delayHours} />
          <Card style={commonStyles.stack}>
            <StepHeading step={step} index={index} />
            <TemplateText template={step.body} />
          </Card>
        </Fragment>
      ))}
      <SendingRulesNote />
    </>
  );
}
