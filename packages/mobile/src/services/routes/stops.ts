// Cafés and other stops: lists of them, their hours, saving them, and groups' notes.

import type {
  Page,
  Poi,
  PoiDetail,
  StopDetailQuery,
  StopListQuery,
  StopNoteFields,
  StopNoteParams,
  StopsAlongRequest,
} from '@softpedal/shared';
import { api, tagsOf } from '../api';

const itemsOf = (page: Page<Poi>): Poi[] => page.items;

export const stopsApi = api.injectEndpoints({
  endpoints: build => ({
    listStops: build.query<Poi[], StopListQuery>({
      query: params => ({
        url: '/pois',
        params,
        // Any other list says what is open now, which a copy would get wrong.
        offlineCopy: params.rideId && `stops-${params.rideId}`,
      }),
      transformResponse: itemsOf,
      providesTags: (_stops, _error, { rideId }) => [
        'stops',
        'routes',
        ...tagsOf('rides', [rideId]),
      ],
    }),
    listStopsAlong: build.query<Poi[], StopsAlongRequest>({
      query: data => ({ method: 'POST', url: '/pois/along', data }),
      transformResponse: itemsOf,
      providesTags: ['stops'],
    }),
    getStop: build.query<PoiDetail, StopDetailQuery & { id: string }>({
      query: ({ id, ...params }) => ({ url: `/pois/${id}`, params }),
      providesTags: ['stops'],
    }),
    setStopSaved: build.mutation<unknown, { id: string; saved: boolean }>({
      query: ({ id, saved }) => ({
        method: saved ? 'PUT' : 'DELETE',
        url: `/pois/${id}/saved`,
      }),
      invalidatesTags: ['stops'],
    }),
    saveStopNote: build.mutation<unknown, StopNoteParams & StopNoteFields>({
      query: ({ id, groupId, ...data }) => ({
        method: 'PUT',
        url: `/pois/${id}/notes/${groupId}`,
        data,
      }),
      invalidatesTags: ['stops'],
    }),
    deleteStopNote: build.mutation<void, StopNoteParams>({
      query: ({ id, groupId }) => ({
        method: 'DELETE',
        url: `/pois/${id}/notes/${groupId}`,
      }),
      invalidatesTags: ['stops'],
    }),
  }),
});

export const {
  useDeleteStopNoteMutation,
  useGetStopQuery,
  useListStopsAlongQuery,
  useListStopsQuery,
  useSaveStopNoteMutation,
  useSetStopSavedMutation,
} = stopsApi;
