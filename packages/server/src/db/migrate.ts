// Brings the database up to date. A released migration is never edited: add one.

import { Migrator, type Migration } from 'kysely';
import { OperatorError } from '../helpers/errors';
import type { Database } from './database';
import { isForbidden } from './failures';
import * as accounts from './migrations/001-accounts';
import * as maps from './migrations/002-maps';
import * as groups from './migrations/003-groups';
import * as rides from './migrations/004-rides';
import * as safety from './migrations/005-safety';
import * as media from './migrations/006-media';
import * as chat from './migrations/007-chat';
import * as feed from './migrations/008-feed';
import * as notifications from './migrations/009-notifications';
import * as places from './migrations/010-places';
import * as revocations from './migrations/011-revocations';
import * as jobs from './migrations/012-jobs';
import * as notices from './migrations/013-notices';
import * as pastWeeks from './migrations/014-past-weeks';
import * as replies from './migrations/015-replies';
import * as operator from './migrations/016-operator';
import * as sos from './migrations/017-sos';
import * as searchLoading from './migrations/018-search-loading';
import * as clubRides from './migrations/019-club-rides';
import * as routeRoads from './migrations/020-route-roads';
import * as noticeMail from './migrations/021-notice-mail';
import * as links from './migrations/022-links';
import * as signals from './migrations/023-signals';
import * as deletions from './migrations/024-deletions';
import * as trackEdits from './migrations/025-track-edits';
import * as files from './migrations/026-files';
import * as groupStops from './migrations/027-group-stops';
import * as settlements from './migrations/028-settlements';
import * as openRides from './migrations/029-open-rides';

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-maps': maps,
  '003-groups': groups,
  '004-rides': rides,
  '005-safety': safety,
  '006-media': media,
  '007-chat': chat,
  '008-feed': feed,
  '009-notifications': notifications,
  '010-places': places,
  '011-revocations': revocations,
  '012-jobs': jobs,
  '013-notices': notices,
  '014-past-weeks': pastWeeks,
  '015-replies': replies,
  '016-operator': operator,
  '017-sos': sos,
  '018-search-loading': searchLoading,
  '019-club-rides': clubRides,
  '020-route-roads': routeRoads,
  '021-notice-mail': noticeMail,
  '022-links': links,
  '023-signals': signals,
  '024-deletions': deletions,
  '025-track-edits': trackEdits,
  '026-files': files,
  '027-group-stops': groupStops,
  '028-settlements': settlements,
  '029-open-rides': openRides,
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (isForbidden(error)) {
    throw new OperatorError(
      'Cannot migrate the database: the user in DATABASE_URL must own it.'
    );
  }
  if (
    error instanceof Error &&
    /executed migration .* is missing/.test(error.message)
  ) {
    throw new OperatorError(
      'A newer Softpedal has upgraded this database: run that version, or restore the backup from before the upgrade.'
    );
  }
  if (error) throw error;
}
