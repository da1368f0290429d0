// Routes: the library, planning a line, and finding loops.

import type {
  Loop,
  LoopRequest,
  NewRoute,
  Page,
  PlanRequest,
  Route,
  RouteChanges,
  RouteListQuery,
  RoutePlan,
  RouteSummary,
} from '@softpedal/shared';
import { api, BY_CURSOR, SLOW, type Cursor } from '../api';

export type RouteSearch = Partial<Omit<RouteListQuery, 'cursor'>>;

export const routesApi = api.injectEndpoints({
  endpoints: build => ({
    listRoutes: build.infiniteQuery<Page<RouteSummary>, RouteSearch, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/routes',
        params: { ...queryArg, cursor: pageParam },
        offlineCopy: pageParam
          ? undefined
          : ['routes', ...Object.entries(queryArg).flat()].join('-'),
      }),
      providesTags: ['routes'],
    }),
    getRoute: build.query<Route, string>({
      query: id => ({ url: `/routes/${id}`, offlineCopy: `route-${id}` }),
      providesTags: ['routes'],
    }),
    // Answers are kept by their waypoints, so a slow one never hides a newer one.
    planRoute: build.query<RoutePlan, PlanRequest>({
      query: data => ({
        ...SLOW,
        method: 'POST',
        url: '/routes/plan',
        data,
      }),
      // The tag makes a failed plan try again when the signal returns.
      providesTags: (_plan, error) => (error ? ['routes'] : []),
    }),
    findLoops: build.query<Page<Loop>, LoopRequest>({
      query: data => ({ ...SLOW, method: 'POST', url: '/routes/loops', data }),
      providesTags: (_loops, error) => (error ? ['routes'] : []),
    }),
    createRoute: build.mutation<Route, NewRoute>({
      query: data => ({ ...SLOW, method: 'POST', url: '/routes', data }),
      invalidatesTags: ['routes'],
    }),
    changeRoute: build.mutation<Route, RouteChanges & { id: string }>({
      query: ({ id, ...data }) => ({
        ...SLOW,
        method: 'PATCH',
        url: `/routes/${id}`,
        data,
      }),
      invalidatesTags: ['routes', 'rides'],
    }),
    deleteRoute: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/routes/${id}` }),
      invalidatesTags: ['routes'],
    }),
  }),
});

export const {
  useChangeRouteMutation,
  useCreateRouteMutation,
  useDeleteRouteMutation,
  useFindLoopsQuery,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useListRoutesInfiniteQuery,
  usePlanRouteQuery,
} = routesApi;
