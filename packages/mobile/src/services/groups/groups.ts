// Groups: finding, joining and running them, their members and weekly goal.

import type {
  Contribution,
  Group,
  GroupChanges,
  GroupGoal,
  GroupListQuery,
  InvitePreview,
  Member,
  NewGroup,
  Page,
} from '@softpedal/shared';
import { api, BY_CURSOR, type Cursor } from '../api';

export type GroupScope = GroupListQuery['scope'];

interface GroupSearch {
  scope: GroupScope;
  q?: string;
  /** Only those that this rider is in too. */
  sharedWith?: string;
}

interface MemberSearch {
  groupId: string;
  q?: string;
}

interface GoalWeek {
  groupId: string;
  /** A moment of an earlier week. */
  at?: string;
}

/** A page of contributions, with the week's totals. */
export type GoalPage = Omit<GroupGoal, 'contributions'> & Page<Contribution>;

type Membership = Pick<Member, 'groupId' | 'userId' | 'role'>;

export const MY_GROUPS: GroupSearch = { scope: 'mine' };

const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    listGroups: build.infiniteQuery<Page<Group>, GroupSearch, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/groups',
        params: { ...queryArg, cursor: pageParam },
        offlineCopy:
          pageParam || queryArg.q || queryArg.sharedWith
            ? undefined
            : `groups-${queryArg.scope}`,
      }),
      providesTags: ['groups'],
    }),
    getGroup: build.query<Group, string>({
      query: id => ({ url: `/groups/${id}`, offlineCopy: `group-${id}` }),
      providesTags: ['groups'],
    }),
    listMembers: build.infiniteQuery<Page<Member>, MemberSearch, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { groupId, q }, pageParam }) => ({
        url: `/groups/${groupId}/members`,
        params: { q, cursor: pageParam },
        offlineCopy: pageParam || q ? undefined : `members-${groupId}`,
      }),
      providesTags: ['groups', 'follows'],
    }),
    getGroupGoal: build.infiniteQuery<GoalPage, GoalWeek, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { groupId, at }, pageParam }) => ({
        url: `/groups/${groupId}/goal`,
        params: { at, cursor: pageParam },
        offlineCopy: pageParam || at ? undefined : `goal-${groupId}`,
      }),
      transformResponse: ({ contributions, ...week }: GroupGoal) => ({
        ...week,
        ...contributions,
      }),
      providesTags: (_goal, _error, { groupId }) => [
        'groups',
        { type: 'tracks', id: groupId },
      ],
    }),
    previewInvite: build.query<InvitePreview, string>({
      query: code => ({ url: `/invites/${encodeURIComponent(code)}` }),
      providesTags: ['groups'],
      // A code can be reset, so an earlier answer proves nothing.
      keepUnusedDataFor: 0,
    }),
    createGroup: build.mutation<Group, NewGroup>({
      query: data => ({ method: 'POST', url: '/groups', data }),
      invalidatesTags: ['groups', 'threads'],
    }),
    changeGroup: build.mutation<Group, GroupChanges & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/groups/${id}`,
        data,
      }),
      invalidatesTags: ['groups'],
    }),
    deleteGroup: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/groups/${id}` }),
      invalidatesTags: ['groups', 'rides', 'threads'],
    }),
    resetInvite: build.mutation<Group, string>({
      query: id => ({ method: 'POST', url: `/groups/${id}/invite/reset` }),
      invalidatesTags: ['groups'],
    }),
    joinByInvite: build.mutation<Group, string>({
      query: inviteCode => ({
        method: 'POST',
        url: '/groups/join',
        data: { inviteCode },
      }),
      invalidatesTags: ['groups', 'rides', 'threads'],
    }),
    joinPublicGroup: build.mutation<Group, string>({
      query: id => ({ method: 'POST', url: `/groups/${id}/join` }),
      invalidatesTags: ['groups', 'rides', 'threads'],
    }),
    leaveGroup: build.mutation<void, string>({
      query: id => ({ method: 'POST', url: `/groups/${id}/leave` }),
      invalidatesTags: ['groups', 'rides', 'threads'],
    }),
    changeRole: build.mutation<Member, Membership>({
      query: ({ groupId, userId, role }) => ({
        method: 'PATCH',
        url: `/groups/${groupId}/members/${userId}`,
        data: { role },
      }),
      invalidatesTags: ['groups'],
    }),
    handOverGroup: build.mutation<Group, Membership>({
      query: ({ groupId, userId }) => ({
        method: 'PUT',
        url: `/groups/${groupId}/owner`,
        data: { userId },
      }),
      invalidatesTags: ['groups'],
    }),
    removeMember: build.mutation<void, Membership>({
      query: ({ groupId, userId }) => ({
        method: 'DELETE',
        url: `/groups/${groupId}/members/${userId}`,
      }),
      invalidatesTags: ['groups'],
    }),
  }),
});

export const {
  useChangeGroupMutation,
  useChangeRoleMutation,
  useCreateGroupMutation,
  useDeleteGroupMutation,
  useGetGroupGoalInfiniteQuery,
  useGetGroupQuery,
  useJoinByInviteMutation,
  useJoinPublicGroupMutation,
  useLeaveGroupMutation,
  useListGroupsInfiniteQuery,
  useListMembersInfiniteQuery,
  usePreviewInviteQuery,
  useHandOverGroupMutation,
  useRemoveMemberMutation,
  useResetInviteMutation,
} = groupsApi;
