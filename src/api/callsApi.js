import { baseApi, definePagedQuery, LIVE_TAG } from './baseApi';

export const callsApi = baseApi.enhanceEndpoints({ addTagTypes: ['CallAgent'] }).injectEndpoints({
  endpoints: (build) => ({
    getCallAgent: build.query({
      query: () => ({ url: '/call-agent' }),
      providesTags: ['CallAgent'],
      // The form starts from this result, so a cached one could overwrite another manager's edit.
      keepUnusedDataFor: 0,
    }),
    updateCallAgent: build.mutation({
      query: (body) => ({ method: 'PUT', url: '/call-agent', body }),
      invalidatesTags: ['CallAgent'],
    }),
    listLineNumbers: build.query({
      query: () => ({ url: '/call-agent/lines' }),
      transformResponse: ({ lineNumbers }) => lineNumbers,
    }),
    simulateCall: build.query({
      query: (body) => ({ method: 'POST', url: '/call-agent/simulate', body }),
      keepUnusedDataFor: 0,
    }),
    listCalls: build.infiniteQuery(definePagedQuery((params) => ({ url: '/calls', params }))),
    getCall: build.query({
      query: (id) => ({ url: `/calls/${id}` }),
      providesTags: [LIVE_TAG],
    }),
  }),
});

export const {
  useGetCallAgentQuery,
  useGetCallQuery,
  useListCallsInfiniteQuery,
  useListLineNumbersQuery,
  useSimulateCallQuery,
  useUpdateCallAgentMutation,
} = callsApi;
