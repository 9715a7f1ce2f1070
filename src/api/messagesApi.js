import { baseApi, definePagedQuery } from './baseApi';

/** @typedef {import('./schema').components['schemas']['MessageResponse']} Message */

export const { useListMessagesInfiniteQuery, useSendTextMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.infiniteQuery(
      definePagedQuery((leadId) => ({ url: `/leads/${leadId}/messages` })),
    ),
    // Not a queued write: a text that left hours after it was typed could arrive at night.
    sendText: build.mutation({
      query: ({ leadId, ...body }) => ({ method: 'POST', url: `/leads/${leadId}/messages`, body }),
    }),
  }),
});
