import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetLeadQuery } from '../api/leadLookupApi';
import { selectIsLeadDeleted, selectLeadById } from '../redux/selectors';
import { usePendingWrites } from './usePendingWrites';

/** Returns the phone's copy of a lead, or else the server's, with queued writes applied. */
export function useLead(leadId) {
  const storedLead = useSelector((state) => selectLeadById(state, leadId));
  const isDeleted = useSelector((state) => selectIsLeadDeleted(state, leadId));
  const isRemote = Boolean(leadId) && !storedLead && !isDeleted;
  const { currentData, error, isFetching, refetch } = useGetLeadQuery(leadId, { skip: !isRemote });

  // RTK Query keeps the previous data after a 403 or 404: a reassigned or deleted lead.
  const fetchedLead = isRemote && error?.kind !== 'rejected' ? currentData : undefined;
  const fetchedLeads = useMemo(() => (fetchedLead ? [fetchedLead] : []), [fetchedLead]);
  const [remoteLead] = usePendingWrites('leads', fetchedLeads);

  const lead = storedLead ?? remoteLead;
  const isAwaitingServer = isRemote && !lead;
  return {
    lead,
    isLoading: isAwaitingServer && isFetching && !error,
    error: isAwaitingServer ? error : undefined,
    refetch: async () => (isRemote ? refetch() : undefined),
  };
}
