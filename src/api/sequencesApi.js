import { baseApi, LIVE_TAG } from './baseApi';

/** @typedef {import('./schema').components['schemas']['SequenceResponse']} Sequence */
/** @typedef {import('./schema').components['schemas']['EnrollmentResponse']} Enrollment */

// The server allows this many sequences per team, so one page holds them all.
const MAX_SEQUENCE_COUNT = 100;

export const {
  useListSequencesQuery,
  useGetSequenceQuery,
  useLazyGetAudienceQuery,
  useCreateSequenceMutation,
  useUpdateSequenceMutation,
  useDeleteSequenceMutation,
  useGetLatestEnrollmentQuery,
  useCreateEnrollmentMutation,
  useStopEnrollmentMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSequences: build.query({
      query: () => ({ url: '/sequences', params: { limit: MAX_SEQUENCE_COUNT } }),
      providesTags: [LIVE_TAG],
    }),
    getSequence: build.query({
      query: (id) => ({ url: `/sequences/${id}` }),
      keepUnusedDataFor: 0,
    }),
    getAudience: build.query({
      query: (quietDays) => ({ url: '/re-engagement/audience', params: { quietDays } }),
    }),
    createSequence: build.mutation({
      query: (body) => ({ method: 'POST', url: '/sequences', body }),
    }),
    updateSequence: build.mutation({
      query: ({ id, ...body }) => ({ method: 'PATCH', url: `/sequences/${id}`, body }),
    }),
    deleteSequence: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/sequences/${id}` }),
    }),
    getLatestEnrollment: build.query({
      query: (leadId) => ({ url: '/enrollments', params: { leadId, limit: 1 } }),
      transformResponse: ({ items }) => items[0] ?? null,
      providesTags: [LIVE_TAG],
    }),
    createEnrollment: build.mutation({
      query: (body) => ({ method: 'POST', url: '/enrollments', body }),
    }),
    stopEnrollment: build.mutation({
      query: (id) => ({ method: 'POST', url: `/enrollments/${id}/stop` }),
    }),
  }),
});
