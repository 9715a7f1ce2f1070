import { baseApi } from './baseApi';

/** The caller's own account. A `{member, team}` response is the payload of `sessionUpdated`. */
export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation({
      query: (body) => ({ method: 'PATCH', url: '/me', body }),
    }),
    updatePassword: build.mutation({
      query: ({ token, ...body }) => ({ method: 'PUT', url: '/me/password', body, token }),
    }),
    verifyEmail: build.mutation({
      query: (body) => ({ method: 'POST', url: '/me/email-verification', body }),
    }),
    leaveTeam: build.mutation({
      query: (params) => ({ method: 'DELETE', url: '/me/membership', params }),
    }),
    deleteAccount: build.mutation({
      query: (params) => ({ method: 'DELETE', url: '/me', params }),
    }),
  }),
});

export const {
  useDeleteAccountMutation,
  useLeaveTeamMutation,
  useUpdatePasswordMutation,
  useUpdateProfileMutation,
  useVerifyEmailMutation,
} = accountApi;
