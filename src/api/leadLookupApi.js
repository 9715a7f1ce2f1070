import { baseApi, LIVE_TAG } from './baseApi';

export const { useGetLeadQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLead: build.query({
      query: (leadId) => ({ url: `/leads/${leadId}` }),
      providesTags: [LIVE_TAG],
    }),
  }),
});
