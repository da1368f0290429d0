// Photos and voice notes.

export type MediaKind = 'photo' | 'voice';
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

export interface Media {
  id: string;
  ownerId: string;
  groupId: string | null;
  rideId: string | null;
  kind: MediaKind;
  sizeBytes: number;
  durationMs: number | null;
  uploadState: UploadState;
  createdAt: string;
}

export function mediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}
