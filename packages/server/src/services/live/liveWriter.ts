// Stores what arrives on the sockets, everyone's together once a second. None
// of it was acknowledged, and the phones upload their tracks again over HTTP.

import { SECOND_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { BaseContext } from '../../context';
import { isConnectionFailure, isMissingReference } from '../../db/failures';
import { coalesceRuns } from '../../helpers/coalesceRuns';
import {
  storeSamples,
  type SampleEntry,
  type TrackKey,
} from '../tracks/samples';

/** While the database is away, no more than this is held. */
const MAX_WAITING = 50_000;

export interface LastHeard extends TrackKey {
  heardAt: number;
  stopped: boolean;
}

export interface LiveWriter {
  addSample(entry: SampleEntry): void;
  setLastHeard(entry: LastHeard): void;
  /** Stores what waits, for a reader that must not miss it. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

async function storeLastHeard(
  { db }: BaseContext,
  lastHeard: LastHeard[]
): Promise<void> {
  if (lastHeard.length === 0) return;
  // Skipping locked rows rules out a deadlock. The next contact makes up for it.
  await sql`
    update attendees
    set heard_at = greatest(heard_at, to_timestamp(given."heardAt" / 1000.0)),
      stopped = given.stopped and phase = 'out'
    from json_to_recordset(${JSON.stringify(lastHeard)})
      as given ("rideId" uuid, "userId" uuid, "heardAt" bigint, stopped boolean),
    lateral (
      select ride_id, user_id from attendees
      where ride_id = given."rideId" and user_id = given."userId"
      for no key update skip locked
    ) free
    where attendees.ride_id = free.ride_id and attendees.user_id = free.user_id
  `.execute(db);
}

export function startLiveWriter(core: BaseContext): LiveWriter {
  let samples: SampleEntry[] = [];
  const lastHeard = new Map<string, LastHeard>();

  const flush = coalesceRuns(async () => {
    const dueSamples = samples.splice(0);
    const dueHeard = [...lastHeard.values()];
    lastHeard.clear();
    try {
      await storeSamples(core, dueSamples);
      await storeLastHeard(core, dueHeard);
    } catch (err) {
      core.log.warn({ err }, 'Live samples could not be stored');
      if (isConnectionFailure(err) || isMissingReference(err)) {
        samples = dueSamples.concat(samples).slice(-MAX_WAITING);
      }
    }
  });
  const timer = setInterval(flush, SECOND_MS);

  return {
    addSample(entry) {
      if (samples.length < MAX_WAITING) samples.push(entry);
    },
    setLastHeard(entry) {
      lastHeard.set(entry.rideId + entry.userId, entry);
    },
    flush,
    close() {
      clearInterval(timer);
      return flush();
    },
  };
}
