// Invented recordings, as bike computers and other apps write them.

import type { Sample } from '@softpedal/shared';
import { FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import {
  choice,
  count,
  degrees,
  height,
  MESSAGES,
  metres,
  time,
  TIMESTAMP,
} from '../../../src/services/files/write/fitFields';
import { element } from '../../../src/services/files/write/text';
import { toGpxFile } from '../../../src/services/files/write/gpx';

const ACTIVITY_FILE = 4;
const TIMER_TYPES = { start: 0, stop: 1, stopAll: 4 };

type FitMessage = [number: number, fields: FitEncoderField[]];

export function fitTimer(type: keyof typeof TIMER_TYPES, t = 0): FitMessage {
  return [
    MESSAGES.event,
    [time(TIMESTAMP, new Date(t)), choice(0, 0), choice(1, TIMER_TYPES[type])],
  ];
}

export function fitRecord(sample: Sample, odometerM = 0): FitMessage {
  return [
    MESSAGES.record,
    [
      time(TIMESTAMP, new Date(sample.t)),
      degrees(0, sample.lat),
      degrees(1, sample.lng),
      height(2, sample.ele),
      metres(5, odometerM),
      count(6, (sample.speedKmh / 3.6) * 1000),
      count(7, sample.powerW ?? 0xffff),
    ],
  ];
}

export function fitActivity(messages: FitMessage[]): Buffer<ArrayBuffer> {
  const fit = new FitEncoder();
  fit.writeMessage(MESSAGES.fileId, [choice(0, ACTIVITY_FILE)]);
  for (const message of messages) fit.writeMessage(...message);
  return Buffer.from(fit.close());
}

/** The device is paused between the pieces, here and below. */
export function fitRecording(...pieces: Sample[][]): Buffer<ArrayBuffer> {
  return fitActivity(
    pieces.flatMap(piece => [
      fitTimer('start', piece[0]?.t),
      ...piece.map(sample => fitRecord(sample)),
      fitTimer('stopAll', piece.at(-1)?.t),
    ])
  );
}

function trackpoint({ t, lat, lng, ele, powerW }: Sample): string {
  return `<Trackpoint>
  <Time>${new Date(t).toISOString()}</Time>
  <Position>
    <LatitudeDegrees>${lat}</LatitudeDegrees>
    <LongitudeDegrees>${lng}</LongitudeDegrees>
  </Position>
  ${element('AltitudeMeters', ele?.toString())}
  <Extensions><x:TPX>${element('x:Watts', powerW?.toString())}</x:TPX></Extensions>
</Trackpoint>`;
}

export function tcxRecording(...pieces: Sample[][]): string {
  const tracks = pieces.map(
    piece => `<Track>${piece.map(trackpoint).join('\n')}</Track>`
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase><Activities><Activity Sport="Biking">
<Lap>${tracks.join('')}</Lap>
</Activity></Activities></TrainingCenterDatabase>`;
}

export function gpxRecording(...segments: Sample[][]): string {
  return toGpxFile({ name: 'Lunch ride', segments }).gpx;
}
