import { baseApi, LIVE_TAG } from './baseApi';

export const doorsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Returns `import('./schema').components['schemas']['DoorHistoryResponse']`. */
    getDoorHistory: build.query({
      query: (address) => ({ url: '/door-history', params: { address } }),
      providesTags: [LIVE_TAG],
    }),
    addDoNotKnockAddresses: build.mutation({
      query: (body) => ({ method: 'POST', url: '/do-not-knock/bulk', body }),
    }),
  }),
});

export const { useGetDoorHistoryQuery, useAddDoNotKnockAddressesMutation } = doorsApi;
