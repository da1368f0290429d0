import { createDisk } from '../../../dev/testing/memoryDisk';
import {
  CLUB_RUN,
  finishedTrack,
  recordingServer,
} from '../../../dev/testing/records/recording';
import { MAYA, NOW, startPhone, TOKENS } from '../../../dev/testing/testPhone';

// What phones hold from storage version 1. Do not edit it: write a migration.
const VERSION_1 = {
  account: { isSignedIn: true, user: MAYA },
  outbox: {
    entries: [
      {
        id: 'press',
        kind: 'start',
        rideId: CLUB_RUN.id,
        method: 'POST',
        url: `/rides/${CLUB_RUN.id}/start`,
        state: 'uploading',
        queuedAt: NOW,
      },
    ],
  },
  recording: {
    current: {
      rideId: CLUB_RUN.id,
      title: 'Club run',
      solo: false,
      startedAt: NOW,
      segment: 0,
      openBatch: 0,
      phase: 'paused',
      startEntryIds: ['press'],
      lacksPlace: false,
      pausePlace: null,
      askedToResume: false,
    },
  },
};
const SAMPLE = {
  t: NOW,
  lat: 50,
  lng: 8,
  speedKmh: 24,
  hidden: false,
  segment: 0,
};

function startUpdatedPhone() {
  const disk = { ...createDisk(), tokens: TOKENS };
  for (const [name, slice] of Object.entries(VERSION_1)) {
    const fields = Object.entries({ ...slice, _persist: { version: 1 } }).map(
      ([field, value]) => [field, JSON.stringify(value)]
    );
    disk.values.set(
      `persist:${name}`,
      JSON.stringify(Object.fromEntries(fields))
    );
  }
  disk.files.set(`rides/${CLUB_RUN.id}.0.jsonl`, `\n${JSON.stringify(SAMPLE)}`);
  return startPhone({ disk, server: recordingServer() });
}

test('an outbox kept by storage version 1 is delivered', async () => {
  const { server } = await startUpdatedPhone();
  expect(server.callsTo(`POST /rides/${CLUB_RUN.id}/start`)).toHaveLength(1);
});

test('a ride begun under storage version 1 can be finished', async () => {
  expect(await finishedTrack(await startUpdatedPhone())).toEqual([SAMPLE]);
});
