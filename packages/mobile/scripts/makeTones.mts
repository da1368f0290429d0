// `npm run tones -w @softpedal/mobile`: writes the app's tones into both native
// projects. Each has a shape of its own, and all are high enough to carry from
// a phone's small speaker over the wind.

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toneFileName, TONES, type Tone } from '../src/device/sound';
import { toWav } from './wav.mjs';

const SAMPLES_PER_SECOND = 22_050;
const FOLDERS = ['../android/app/src/main/res/raw', '../ios/Softpedal/Tones'];
/** A note that starts or stops faster than this clicks. */
const FADE_MS = 6;
const PEAK = 0.95 * 2 ** 15;

interface Note {
  hz: number;
  ms: number;
}

const note = (hz: number, ms: number): Note => ({ hz, ms });
const rest = (ms: number): Note => note(0, ms);
const repeat = (times: number, ...notes: Note[]): Note[] =>
  Array.from({ length: times }, () => notes).flat();

/** Time for music to duck, and for a Bluetooth earpiece to wake. */
const LEAD_IN = rest(100);
/** On iOS the player reports its end up to this much early, and is then stopped. */
const LEAD_OUT = rest(100);

const TUNES: Record<Tone, Note[]> = {
  // A two-note siren.
  sos: repeat(6, note(1976, 200), note(1480, 200)),
  // Three quick, high pips.
  vehicle: repeat(3, note(2637, 90), rest(50)),
  // Three slow steps down.
  radarLost: [note(1760, 220), note(1319, 220), note(880, 450)],
  // One step up.
  turn: [note(1319, 120), note(1760, 220)],
  // Two long, low notes.
  offRoute: repeat(2, note(784, 320), rest(100)),
  // A chord, up and back.
  groupNews: [
    note(1047, 110),
    note(1319, 110),
    note(1568, 110),
    note(1319, 200),
  ],
};

function samplesOf({ hz, ms }: Note): number[] {
  const length = Math.round((SAMPLES_PER_SECOND * ms) / 1000);
  return Array.from({ length }, (_, index) => {
    const atMs = (1000 * index) / SAMPLES_PER_SECOND;
    const loudness = Math.min(1, atMs / FADE_MS, (ms - atMs) / FADE_MS);
    return PEAK * loudness * Math.sin((2 * Math.PI * hz * atMs) / 1000);
  });
}

for (const tone of TONES) {
  const notes = [LEAD_IN, ...TUNES[tone], LEAD_OUT];
  const samples = Int16Array.from(notes.flatMap(samplesOf));
  const bytes = await toWav(samples, SAMPLES_PER_SECOND).arrayBuffer();
  for (const relative of FOLDERS) {
    const folder = path.resolve(import.meta.dirname, relative);
    await mkdir(folder, { recursive: true });
    await writeFile(`${folder}/${toneFileName(tone)}.wav`, Buffer.from(bytes));
  }
}
