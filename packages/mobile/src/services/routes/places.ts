// The area that the server's map covers, address search, and names for points.

import type {
  LatLng,
  Page,
  Place,
  PlaceQuery,
  PointLabel,
  Region,
} from '@softpedal/shared';
import { api } from '../api';

const placesApi = api.injectEndpoints({
  endpoints: build => ({
    getRegion: build.query<Region, void>({
      query: () => ({ url: '/region', offlineCopy: 'region' }),
    }),
    searchPlaces: build.query<Page<Place>, PlaceQuery>({
      query: params => ({ url: '/places', params }),
    }),
    getPointLabel: build.query<PointLabel, LatLng>({
      query: ({ lat, lng }) => ({ url: '/places/label', params: { lat, lng } }),
    }),
  }),
});

export const {
  useGetPointLabelQuery,
  useGetRegionQuery,
  useSearchPlacesQuery,
} = placesApi;
