// The rider's photos and voice notes of one ride: those on the server, and
// those on their way.

import type { MediaKind } from '@softpedal/shared';
import { selectUploads, type Upload } from '../../outbox/uploads';
import { useListMediaInfiniteQuery } from '../../services/media';
import {
  selectEntries,
  selectUnsentEntries,
  type OutboxEntry,
} from '../../store/outbox';
import { withUnsent } from '../../store/unsent';
import { useAllPages } from '../useAllPages';
import { useAppSelector } from '../useStore';

export interface RideMedium {
  id: string;
  kind: MediaKind;
  durationMs: number | null;
  inAlbum: boolean;
  /** Absent once it has arrived. */
  upload?: Upload;
}

export interface RideMedia {
  /** Oldest first. */
  items: RideMedium[];
  error: unknown;
  isLoading: boolean;
  refetch(): void;
}

export function hasFailed({ upload }: RideMedium): boolean {
  return upload?.entry.state === 'failed';
}

/** A photo that is taken out counts as shared until the server has heard. */
function withAlbumChange(
  items: RideMedium[],
  { command }: OutboxEntry
): RideMedium[] {
  if (command.type !== 'setInAlbum' || !command.inAlbum) return items;
  const { mediaId, inAlbum } = command;
  return items.map(item => (item.id === mediaId ? { ...item, inAlbum } : item));
}

export function useRideMedia(rideId: string): RideMedia {
  const entries = useAppSelector(selectEntries);
  const unsent = useAppSelector(selectUnsentEntries);
  const uploads = useAppSelector(selectUploads);
  const query = useListMediaInfiniteQuery({ rideId });
  const { error, isFetching } = query;
  const listed = useAllPages(query)?.reverse() ?? [];

  // An upload that has arrived fills in for the list only until that is fresh.
  const isListFresh = !isFetching && !error;
  const local = entries.flatMap(({ id, command, state }) => {
    if (command.type !== 'uploadMedia' || command.rideId !== rideId) return [];
    if (state === 'done' && isListFresh) return [];
    if (listed.some(item => item.id === id)) return [];
    const upload = uploads.find(({ key }) => key === id);
    return [
      { id, kind: command.kind, durationMs: null, inAlbum: false, upload },
    ];
  });

  const items = withUnsent([...listed, ...local], unsent, withAlbumChange);
  return { ...query, error, items };
}
