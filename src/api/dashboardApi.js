import { baseApi, DASHBOARD_TAG, definePagedQuery } from './baseApi';

const dashboardApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query({
      query: (params) => ({ url: '/dashboard', params }),
      transformResponse: (dashboard) => ({ ...dashboard, fetchedAt: new Date().toISOString() }),
      providesTags: [DASHBOARD_TAG],
      onQueryStarted: persistDashboard,
    }),
    listCommissionLines: build.infiniteQuery(
      definePagedQuery((params) => ({ url: '/dashboard/commission', params })),
    ),
  }),
});

/** Stores each response, and restores the last one when a request fails with nothing to show. */
async function persistDashboard(filter, { dispatch, extra, getCacheEntry, queryFulfilled }) {
  const responseName = `dashboard:${filter.scope}:${filter.period}`;
  try {
    await extra.cacheStorage.saveResponse(responseName, (await queryFulfilled).data);
  } catch {
    const value = await extra.cacheStorage.loadResponse(responseName);
    const { data, isError } = getCacheEntry();
    if (value && isError && !data) {
      const entry = { endpointName: 'getDashboard', arg: filter, value };
      dispatch(dashboardApi.util.upsertQueryEntries([entry], { keepRequestState: true }));
    }
  }
}

export const { useGetDashboardQuery, useListCommissionLinesInfiniteQuery } = dashboardApi;
