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
    durationMs: number | null;
    createdAt: Generated<Date>;
  };
}
