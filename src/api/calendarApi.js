import { baseApi, LIVE_TAG } from './baseApi';

// The API's maximum. A list covers one lead or one day of one rep, so one page holds it.
const PAGE_LIMIT = 200;

/** `collection` is 'appointments' or 'tasks'. The member's own records arrive through /sync. */
export const calendarApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendarRecord: build.query({
      query: ({ collection, id }) => ({ url: `/${collection}/${id}` }),
      providesTags: [LIVE_TAG],
    }),
    listCalendarRecords: build.query({
      query: ({ collection, params }) => ({
        url: `/${collection}`,
        params: { ...params, limit: PAGE_LIMIT },
      }),
      providesTags: [LIVE_TAG],
    }),
  }),
});

export const { useGetCalendarRecordQuery, useListCalendarRecordsQuery } = calendarApi;
