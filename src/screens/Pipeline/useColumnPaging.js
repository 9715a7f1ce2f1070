import { useState } from 'react';
import { useListLeadsInfiniteQuery } from '../../api/leadsApi';

/** Loads a team column beyond the cards that GET /pipeline returns, once the user reaches them. */
export function useColumnPaging({ stage, leads, leadCount }, teamFilter) {
  const [pagedFilter, setPagedFilter] = useState();
  const isPaging = pagedFilter === teamFilter;
  const query = useListLeadsInfiniteQuery({ ...teamFilter, stage }, { skip: !isPaging });
  const hasNextPage = query.currentData ? query.hasNextPage : leads.length < leadCount;

  function fetchNextPage() {
    if (!hasNextPage || query.isFetching) return;
    if (isPaging) query.fetchNextPage();
    else setPagedFilter(teamFilter);
  }

  return { hasNextPage, isFetchingNextPage: hasNextPage && query.isFetching, fetchNextPage };
}
