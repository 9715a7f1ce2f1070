import { BOARD_TAG, LIVE_TAG, baseApi, definePagedQuery } from './baseApi';

const LEAD_PAGE_SIZE = 50;
const TIMELINE_PAGE_SIZE = 20;

/** Team-wide views and timelines. The member's own leads arrive through /sync. */
export const leadsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPipeline: build.query({
      query: (params) => ({ url: '/pipeline', params }),
      providesTags: [BOARD_TAG],
    }),
    listLeads: build.infiniteQuery({
      ...definePagedQuery((params) => ({
        url: '/leads',
        params: { ...params, limit: LEAD_PAGE_SIZE },
      })),
      // With `stage`, the list continues a column of the board.
      providesTags: (_pagedData, _error, { stage }) => [stage ? BOARD_TAG : LIVE_TAG],
    }),
    listTimelineEntries: build.infiniteQuery(
      definePagedQuery((leadId) => ({
        url: `/leads/${leadId}/timeline`,
        params: { limit: TIMELINE_PAGE_SIZE },
      })),
    ),
    reassignLead: build.mutation({
      query: ({ leadId, toMemberId }) => ({
        method: 'POST',
        url: `/leads/${leadId}/reassign`,
        body: { toMemberId },
      }),
    }),
  }),
});

export const {
  useGetPipelineQuery,
  useListLeadsInfiniteQuery,
  useListTimelineEntriesInfiniteQuery,
  useReassignLeadMutation,
} = leadsApi;
