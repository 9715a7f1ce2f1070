import { baseApi, definePagedQuery, LIVE_TAG } from './baseApi';

const dashboardApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query({
      query: (params) => ({ url: '/dashboard', params }),
      providesTags: [LIVE_TAG],
    }),
    listCommissionLines: build.infiniteQuery(
      definePagedQuery((params) => ({ url: '/dashboard/commission', params })),
    ),
  }),
});

export const { useGetDashboardQuery, useListCommissionLinesInfiniteQuery } = dashboardApi;
