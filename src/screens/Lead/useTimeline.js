import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getPageItems } from '../../api/baseApi';
import { useListTimelineEntriesInfiniteQuery } from '../../api/leadsApi';
import { buildKnockEntry, buildQueuedEntries, mergeTimelineEntries } from '../../lib/timeline';
import { selectLeadAliases } from '../../redux/collectionSelectors';
import { resolveLeadId } from '../../redux/effects';
import { selectAppliedMutations } from '../../redux/outboxSlice';
import { selectKnocks } from '../../redux/selectors';

/**
 * Returns a lead's timeline, newest first, with the member's queued writes. Until the server's
 * entries are loaded, the knocks stored on the phone are the fallback.
 */
export function useTimeline(leadId, memberId) {
  const query = useListTimelineEntriesInfiniteQuery(leadId);
  const pagedData = query.currentData;
  const knocks = useSelector(selectKnocks);
  const mutations = useSelector(selectAppliedMutations);
  const leadAliases = useSelector(selectLeadAliases);

  const entries = useMemo(() => {
    const belongsToLead = (record) => resolveLeadId(leadAliases, record.leadId) === leadId;
    return mergeTimelineEntries(
      pagedData ? getPageItems(pagedData) : knocks.filter(belongsToLead).map(buildKnockEntry),
      buildQueuedEntries(mutations, memberId).filter(belongsToLead),
    );
  }, [knocks, leadAliases, leadId, memberId, mutations, pagedData]);

  return { entries, query };
}
