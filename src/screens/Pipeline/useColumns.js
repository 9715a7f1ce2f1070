import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { BOARD_TAG, getPageItems } from '../../api/baseApi';
import { leadsApi, useGetPipelineQuery } from '../../api/leadsApi';
import { STAGES } from '../../constants/stages';
import { usePauseOnBlur } from '../../hooks/usePauseOnBlur';
import { usePendingWrites } from '../../hooks/usePendingWrites';
import { buildColumn, buildTeamColumn } from '../../lib/pipeline';
import { selectAreRecordsLoaded, selectLeadsInStage } from '../../redux/selectors';

// A column keeps its reference until its leads change, so that a move re-renders two columns.
const getOwnColumn = weakMapMemoize(buildColumn);

function selectOwnColumns(state) {
  if (!selectAreRecordsLoaded(state)) return undefined;
  return STAGES.map((stage) => getOwnColumn(stage, selectLeadsInStage(state, stage)));
}

/** Selects, for each stage, the leads that useColumnPaging has loaded. */
function createPagedLeadsSelector(teamFilter) {
  const querySelectors = STAGES.map((stage) =>
    leadsApi.endpoints.listLeads.select({ ...teamFilter, stage }),
  );
  return (state) => querySelectors.map((selectQuery) => getPageItems(selectQuery(state).data));
}

function useTeamColumns(teamFilter) {
  const query = useGetPipelineQuery(teamFilter, { skip: !teamFilter });
  usePauseOnBlur(BOARD_TAG);
  const summaries = query.currentData?.stages;
  const selectPagedLeads = useMemo(() => createPagedLeadsSelector(teamFilter), [teamFilter]);
  const pagedLeads = useSelector(selectPagedLeads, shallowEqual);

  const fetchedLeads = useMemo(() => {
    const leads = [...pagedLeads, ...(summaries ?? []).map(({ items }) => items)].flat();
    return [...new Map(leads.map((lead) => [lead.id, lead])).values()];
  }, [pagedLeads, summaries]);
  const currentLeads = usePendingWrites('leads', fetchedLeads, {
    includeCreated: !teamFilter?.memberId,
  });

  const columns = useMemo(
    () => summaries?.map((summary) => buildTeamColumn(summary, fetchedLeads, currentLeads)),
    [currentLeads, fetchedLeads, summaries],
  );
  return { ...query, currentData: columns };
}

/** Returns a query result for QueryView whose data is one column per stage. */
export function useColumns(teamFilter) {
  const ownColumns = useSelector(selectOwnColumns, shallowEqual);
  const teamColumnsQuery = useTeamColumns(teamFilter);
  return teamFilter ? teamColumnsQuery : { currentData: ownColumns };
}
