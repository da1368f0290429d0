// Rides: their lists, planning one, and who is on it. Start, Pause and Finish
// go through the outbox instead.

import {
  OWN_LISTS,
  type AttendeeChanges,
  type CancelRequest,
  type HomeCheck,
  type HomeTickRequest,
  type InvitationRequest,
  type NewPaceGroup,
  type NewRide,
  type Page,
  type Ride,
  type RideChanges,
  type RideListQuery,
  type RideSummary,
  type RsvpRequest,
} from '@softpedal/shared';
import { expectedRsvp } from '../../helpers/rides/rides';
import { api, BY_CURSOR, tagsOf, type Cursor, type Tag } from '../api';

export type RideSearch = Omit<RideListQuery, 'cursor'>;

type OnRide<Request> = Request & { id: string };
type OnRider<Request> = OnRide<Request> & { userId: string };

export const GOING: RideSearch = { scope: 'mine', when: 'upcoming' };
export const INVITED: RideSearch = { scope: 'invited', when: 'upcoming' };

export const rideCopyName = (id: string): string => `ride-${id}`;

export const homeChecksTag = (id: string): Tag => ({
  type: 'rides',
  id: `${id}/home`,
});

export const attendeesTag = (id: string): Tag => ({
  type: 'rides',
  id: `${id}/attendees`,
});

/** Leaves the position out, so that the last nearby list is the one kept. */
function copyName({ scope, when, groupId }: RideSearch): string {
  return `rides-${groupId ?? scope}-${when}`;
}

export const ridesApi = api.injectEndpoints({
  endpoints: build => ({
    listRides: build.infiniteQuery<Page<RideSummary>, RideSearch, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/rides',
        params: { ...queryArg, cursor: pageParam },
        offlineCopy: pageParam ? undefined : copyName(queryArg),
      }),
      providesTags: tagsOf('rides', [OWN_LISTS]),
    }),
    getRide: build.query<Ride, string>({
      query: id => ({ url: `/rides/${id}`, offlineCopy: rideCopyName(id) }),
      providesTags: (_ride, _error, id) => [
        { type: 'rides', id },
        attendeesTag(id),
      ],
    }),
    listHomeChecks: build.query<Page<HomeCheck>, string>({
      query: id => ({ url: `/rides/${id}/home` }),
      providesTags: (_checks, _error, id) => [
        { type: 'rides', id },
        homeChecksTag(id),
        'sos',
      ],
    }),
    tickOff: build.mutation<void, OnRider<HomeTickRequest>>({
      query: ({ id, userId, ...data }) => ({
        method: 'PUT',
        url: `/rides/${id}/home/${userId}`,
        data,
      }),
      invalidatesTags: (_answer, _error, { id }) => [homeChecksTag(id)],
    }),
    createRide: build.mutation<Ride, NewRide>({
      query: data => ({ method: 'POST', url: '/rides', data }),
      invalidatesTags: ['rides'],
    }),
    changeRide: build.mutation<Ride, OnRide<RideChanges>>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/rides/${id}`,
        data,
      }),
      invalidatesTags: ['rides'],
    }),
    addPaceGroup: build.mutation<Ride, NewPaceGroup & { besideId: string }>({
      query: ({ besideId, ...data }) => ({
        method: 'POST',
        url: `/rides/${besideId}/pace-groups`,
        data,
      }),
      invalidatesTags: ['rides'],
    }),
    /** Keeps a solo ride that was ridden past the free limit. */
    saveRide: build.mutation<Ride, string>({
      query: id => ({ method: 'POST', url: `/rides/${id}/save` }),
      invalidatesTags: ['rides', 'tracks'],
    }),
    cancelRide: build.mutation<Ride, OnRide<CancelRequest>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/rides/${id}/cancel`,
        data,
      }),
      invalidatesTags: ['rides'],
    }),
    deleteRide: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/rides/${id}` }),
      invalidatesTags: ['rides', 'tracks'],
    }),
    answerRide: build.mutation<Ride, OnRide<RsvpRequest>>({
      query: ({ id, ...data }) => ({
        method: 'PUT',
        url: `/rides/${id}/rsvp`,
        data,
      }),
      // The answer shows at once, and is taken back if the server refuses.
      onQueryStarted({ id, rsvp }, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          ridesApi.util.updateQueryData('getRide', id, ride => {
            ride.myRsvp = expectedRsvp(ride, rsvp);
            ride.askedAgain = false;
          })
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: ['rides'],
    }),
    inviteToRide: build.mutation<Ride, OnRide<InvitationRequest>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/rides/${id}/invitations`,
        data,
      }),
      invalidatesTags: ['rides'],
    }),
    changeAttendee: build.mutation<Ride, OnRider<AttendeeChanges>>({
      query: ({ id, userId, ...data }) => ({
        method: 'PATCH',
        url: `/rides/${id}/attendees/${userId}`,
        data,
      }),
      invalidatesTags: ['rides'],
    }),
    removeAttendee: build.mutation<void, OnRide<{ userId: string }>>({
      query: ({ id, userId }) => ({
        method: 'DELETE',
        url: `/rides/${id}/attendees/${userId}`,
      }),
      invalidatesTags: ['rides'],
    }),
  }),
});

export const {
  useAddPaceGroupMutation,
  useAnswerRideMutation,
  useCancelRideMutation,
  useChangeAttendeeMutation,
  useChangeRideMutation,
  useCreateRideMutation,
  useDeleteRideMutation,
  useGetRideQuery,
  useInviteToRideMutation,
  useListHomeChecksQuery,
  useListRidesInfiniteQuery,
  useRemoveAttendeeMutation,
  useSaveRideMutation,
  useTickOffMutation,
} = ridesApi;
