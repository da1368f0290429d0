import type { Media } from '@softpedal/shared';
import type { Generated } from 'kysely';

export interface MediaTables {
  media: Omit<
    Media,
    'inAlbum' | 'storagePath' | 'uploadState' | 'createdAt'
  > & {
    inAlbum: Generated<boolean>;
    storagePath: Generated<string>;
    createdAt: Generated<Date>;
  };
  /** Files that have no record yet, or no longer have one. */
  looseFiles: { storagePath: string; since: Generated<Date> };
}
