import { useState } from 'react';
import { getPageItems } from '../../api/baseApi';
import { useListCallsInfiniteQuery } from '../../api/callsApi';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { CALL_OUTCOMES } from '../../constants/callOutcomes';
import { useTeamOverview } from '../../hooks/useTeamOverview';
import { formatPhone } from '../../lib/phone';
import { CallerRow } from './CallerRow';

const OUTCOME_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(CALL_OUTCOMES).map(([value, { label }]) => ({ value, label })),
];

export function CallLogScreen({ navigation }) {
  const [outcome, setOutcome] = useState();
  const query = useListCallsInfiniteQuery({ outcome });
  const openSetup = () => navigation.navigate('CallAgentSetup');

  function renderCall({ item: call }) {
    return (
      <ListGroup>
        <CallerRow
          call={call}
          onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
        />
      </ListGroup>
    );
  }

  const emptyState = outcome ? (
    <EmptyState
      icon="funnel"
      title="No matching calls"
      message={`None of your calls ended as “${CALL_OUTCOMES[outcome].label}”.`}
      actionLabel="Show all calls"
      actionVariant="tinted"
      onAction={() => setOutcome(undefined)}
    />
  ) : (
    <NoCalls onSetUp={openSetup} />
  );

  return (
    <Screen
      header={
        <StackHeader title="Call log">
          <IconButton icon="options-outline" label="Call agent settings" onPress={openSetup} />
        </StackHeader>
      }
    >
      <PagedList
        query={query}
        items={getPageItems(query.currentData)}
        renderItem={renderCall}
        header={
          <ChipGroup isScrollable options={OUTCOME_OPTIONS} value={outcome} onChange={setOutcome} />
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}

function NoCalls({ onSetUp }) {
  const overview = useTeamOverview();
  const nextStepProps = overview?.callAgentEnabled
    ? {
        message: `Put ${formatPhone(overview.callAgentLineNumber)} on your cards and door hangers. Your agent is ready to answer.`,
      }
    : {
        message: 'Every call to your business line shows up here, with its transcript.',
        actionLabel: 'Set up the call agent',
        onAction: onSetUp,
      };

  return <EmptyState icon="call" title="No calls yet" {...nextStepProps} />;
}
