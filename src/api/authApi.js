import { baseApi } from './baseApi';

/** The routes that need no session. */
export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation({
      query: (email) => ({ method: 'POST', url: '/auth/code', body: { email } }),
    }),
    signIn: build.mutation({
      query: (body) => ({ method: 'POST', url: '/auth/login', body }),
    }),
    signUp: build.mutation({
      query: (body) => ({ method: 'POST', url: '/auth/signup', body }),
    }),
    resetPassword: build.mutation({
      query: (body) => ({ method: 'POST', url: '/auth/password-reset', body }),
    }),
    previewInvite: build.query({
      query: (inviteToken) => ({ method: 'POST', url: '/invites/preview', body: { inviteToken } }),
      // An invite works once, so a cached preview would outlive its acceptance.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  usePreviewInviteQuery,
  useResetPasswordMutation,
  useSendCodeMutation,
  useSignInMutation,
  useSignUpMutation,
} = authApi;
