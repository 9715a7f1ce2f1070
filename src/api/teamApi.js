import { baseApi, definePagedQuery, LIVE_TAG } from './baseApi';

export const teamApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Invite', 'Member'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getTeamOverview: build.query({
        query: () => ({ url: '/team/overview' }),
        providesTags: [LIVE_TAG],
      }),
      updateTeam: build.mutation({
        query: (body) => ({ method: 'PATCH', url: '/team', body }),
      }),
      listTimeZones: build.query({
        query: () => ({ url: '/time-zones' }),
      }),
      listMembers: build.infiniteQuery(definePagedQuery(() => ({ url: '/members' }), ['Member'])),
      updateMember: build.mutation({
        query: ({ id, ...body }) => ({ method: 'PATCH', url: `/members/${id}`, body }),
        invalidatesTags: ['Member'],
      }),
      reassignMemberLeads: build.mutation({
        query: ({ id, ...body }) => ({ method: 'POST', url: `/members/${id}/reassign`, body }),
      }),
      removeMember: build.mutation({
        query: ({ id, ...params }) => ({ method: 'DELETE', url: `/members/${id}`, params }),
        invalidatesTags: ['Member'],
      }),
      listInvites: build.infiniteQuery(definePagedQuery(() => ({ url: '/invites' }), ['Invite'])),
      createInvite: build.mutation({
        query: (body) => ({ method: 'POST', url: '/invites', body }),
        invalidatesTags: ['Invite'],
      }),
      resendInvite: build.mutation({
        query: (id) => ({ method: 'POST', url: `/invites/${id}/resend` }),
        invalidatesTags: ['Invite'],
      }),
      revokeInvite: build.mutation({
        query: (id) => ({ method: 'DELETE', url: `/invites/${id}` }),
        invalidatesTags: ['Invite'],
      }),
    }),
  });

export const {
  useCreateInviteMutation,
  useGetTeamOverviewQuery,
  useListInvitesInfiniteQuery,
  useListMembersInfiniteQuery,
  useListTimeZonesQuery,
  useReassignMemberLeadsMutation,
  useRemoveMemberMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useUpdateMemberMutation,
  useUpdateTeamMutation,
} = teamApi;
