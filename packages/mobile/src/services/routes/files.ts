// Sends a FIT, TCX or GPX file to the server, to be read as a route or a ride.

import type {
  ImportedRide,
  ImportedRoute,
  ImportQuery,
} from '@softpedal/shared';
import type { AxiosRequestConfig } from 'axios';
import { api, SLOW } from '../api';

export interface FileUpload extends ImportQuery {
  bytes: Uint8Array;
}

function upload(url: string, { bytes, part }: FileUpload): AxiosRequestConfig {
  return {
    ...SLOW,
    method: 'POST',
    url,
    params: { part },
    headers: { 'Content-Type': 'application/octet-stream' },
    // Given a view, axios would send the whole buffer behind it.
    data: new Uint8Array(bytes).buffer,
  };
}

const filesApi = api.injectEndpoints({
  endpoints: build => ({
    importRoute: build.mutation<ImportedRoute, FileUpload>({
      query: file => upload('/routes/import', file),
    }),
    importRide: build.mutation<ImportedRide, FileUpload>({
      query: file => upload('/rides/import', file),
      invalidatesTags: ['rides', 'tracks'],
    }),
  }),
});

export const { useImportRideMutation, useImportRouteMutation } = filesApi;
