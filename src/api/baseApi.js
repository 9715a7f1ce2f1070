import { weakMapMemoize } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';

/** Queries that provide this tag are refetched whenever the team's data may have changed. */
export const LIVE_TAG = 'Live';
/** Live tags of the tabs that pause their refetches with `usePauseOnBlur`. */
export const DASHBOARD_TAG = 'Dashboard';
export const BOARD_TAG = 'Board';
export const LIVE_TAGS = [LIVE_TAG, DASHBOARD_TAG, BOARD_TAG];

/** Each area adds its endpoints with `injectEndpoints`. A `query` returns an ApiRequest. */
export const baseApi = createApi({
  baseQuery: (request, { extra, signal }) => extra.apiClient.sendRequest(request, signal),
  tagTypes: LIVE_TAGS,
  // The default waits until no request is running, so an upload would delay live updates.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Builds the `build.infiniteQuery` definition of a route that returns `{items, nextCursor}`. */
export function definePagedQuery(buildRequest, extraTags = []) {
  return {
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
    },
    query: ({ queryArg, pageParam }) => {
      const request = buildRequest(queryArg);
      return pageParam ? { ...request, params: { ...request.params, cursor: pageParam } } : request;
    },
    providesTags: [LIVE_TAG, ...extraTags],
  };
}

export const getPageItems = weakMapMemoize(
  (pagedData) => pagedData?.pages.flatMap((page) => page.items) ?? [],
);
