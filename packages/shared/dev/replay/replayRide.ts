// Replays a club ride of twelve on a route, and notes what the voice says to
// Helen, who leads it, and to Maya, who is a member.

import {
  SAMPLE_INTERVAL_MS,
  SECOND_MS,
  type Call,
  type LiveRider,
  type PreparedRoute,
  type RouteStep,
} from '../../src';
import { planMishaps, type Mishaps } from './mishaps';
import { createReceiver, seededRandom, type Reading } from './noise';
import { createPeloton, type SimulatedRider } from './peloton';
import { createPocket, type PhoneParts } from './pocket';

export const REPLAY_START = Date.UTC(2027, 0, 9, 9);
const LONGEST_SECONDS = 8 * 3600;

export interface MadeCall {
  call: Call;
  second: number;
  ridingSeconds: number;
  /** By a turn, after which it is made again. */
  isCutOff?: boolean;
}

export interface Transcript {
  calls: MadeCall[];
  /** The route's turns that the rider took, and when. */
  turns: { step: RouteStep; ridingSeconds: number }[];
}

export interface Replay {
  leader: Transcript;
  member: Transcript;
  times: Mishaps['times'];
}

export interface ReplayOptions extends PhoneParts {
  seed: number;
  /** Whether Tom signals his puncture. */
  pressesButton: boolean;
}

function reportOf(rider: SimulatedRider, fix: Reading, t: number): LiveRider {
  const { name: userId, signal, isAbsent } = rider;
  const report = { userId, signal, t, ageMs: SECOND_MS };
  if (!isAbsent) return { ...report, ...fix, status: 'riding' };
  return rider.ridingSeconds > 0
    ? { ...report, status: 'finished', signal: undefined }
    : { ...report, status: 'notSharing' };
}

function turnsTaken(
  { steps }: PreparedRoute,
  { alongM, kmh, ownRoad, ridingSeconds }: SimulatedRider
): Transcript['turns'] {
  if (ownRoad) return [];
  return steps
    .filter(step => step.manoeuvre !== 'start')
    .filter(step => step.alongM <= alongM && step.alongM > alongM - kmh / 3.6)
    .map(step => ({ step, ridingSeconds }));
}

function note(
  { calls }: Transcript,
  made: MadeCall,
  { secondsToSay }: PhoneParts
): void {
  const last = calls.at(-1);
  if (last) last.isCutOff = made.second < last.second + secondsToSay(last.call);
  calls.push(made);
}

export async function replayRide(
  route: PreparedRoute,
  options: ReplayOptions
): Promise<Replay> {
  const random = seededRandom(options.seed);
  const peloton = createPeloton(route, random);
  const mishaps = await planMishaps(route, peloton, random, options);
  const leader: Transcript = { calls: [], turns: [] };
  const member: Transcript = { calls: [], turns: [] };
  const transcripts = new Map([
    ['Helen', leader],
    ['Maya', member],
  ]);
  const phones = Object.values(peloton.riders).map(rider => ({
    rider,
    receive: createReceiver(random),
    pocket: createPocket(
      { myId: rider.name, looksAfterGroup: rider.name === 'Helen' },
      route,
      options
    ),
  }));
  const sent = new Map<string, LiveRider>();
  let arriving: LiveRider[] = [];
  let isWaiting = false;

  for (let second = 1; peloton.headM() < route.lengthM + 70; second += 1) {
    if (second > LONGEST_SECONDS) throw new Error('The ride never ended.');
    const now = REPLAY_START + second * SECOND_MS;
    const sending: LiveRider[] = [];
    peloton.advance(second, isWaiting);

    for (const { rider, receive, pocket } of phones) {
      const { name, signal, ridingSeconds } = rider;
      const fix = receive(peloton.truthOf(rider));
      const last = sent.get(name);
      if (now % SAMPLE_INTERVAL_MS === 0) {
        sending.push(reportOf(rider, fix, now));
      } else if (last && !rider.isAbsent && last.signal !== signal) {
        sending.push({ ...last, signal });
      }

      const transcript = transcripts.get(name);
      const mayClearSignal = signal && signal !== 'goingHome';
      if (rider.isAbsent || !(transcript || mayClearSignal)) continue;
      const call = await pocket.tick({ ...fix, signal }, arriving, now);
      if (pocket.isSignalOver(now)) rider.signal = undefined;
      if (call && transcript)
        note(transcript, { call, second, ridingSeconds }, options);
      transcript?.turns.push(...turnsTaken(route, rider));
      if (name === 'Maya') isWaiting = mishaps.strike(second, pocket.guide());
    }
    for (const report of sending) sent.set(report.userId, report);
    arriving = sending;
  }
  return { leader, member, times: mishaps.times };
}
