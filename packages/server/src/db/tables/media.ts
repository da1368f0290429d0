import type { MediaKind } from '@softpedal/shared';
import type { Generated } from 'kysely';

export interface MediaTables {
  media: {
    id: string;
    ownerId: string;
    groupId: string | null;
    rideId: string | null;
    kind: MediaKind;
    sizeBytes: number;
    storagePath: Generated<string>;
    durationMs: number | null;
    createdAt: Generated<Date>;
  };
  /** Files that have no record yet, or no longer have one. */
  looseFiles: { storagePath: string; since: Generated<Date> };
}
