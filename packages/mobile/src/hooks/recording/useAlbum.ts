// A ride's album: the other riders' photos, and putting one's own in or out.

import { skipToken } from '@reduxjs/toolkit/query';
import type { AlbumPhoto } from '@softpedal/shared';
import { useRuntime } from '../../context/RuntimeContext';
import { useListAlbumInfiniteQuery } from '../../services/media';
import { useAllPages } from '../useAllPages';
import { useAttempt } from '../useAttempt';
import { useMe } from '../useMe';

export interface Album {
  ofOthers: AlbumPhoto[];
  error: unknown;
  refetch(): void;
  setInAlbum(mediaId: string, inAlbum: boolean): void;
}

/** Null for a ride that has none. */
export function useAlbum(rideId: string, hasAlbum: boolean): Album | null {
  const { outbox } = useRuntime();
  const attempt = useAttempt();
  const myId = useMe().id;
  const query = useListAlbumInfiniteQuery(hasAlbum ? rideId : skipToken);
  const photos = useAllPages(query) ?? [];
  if (!hasAlbum) return null;
  return {
    ofOthers: photos.filter(({ owner }) => owner.id !== myId),
    error: query.error,
    refetch: query.refetch,
    setInAlbum: (mediaId, inAlbum) =>
      attempt(outbox.add({ type: 'setInAlbum', rideId, mediaId, inAlbum })),
  };
}
