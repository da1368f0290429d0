// Holds what the voice said in a replay against what really happened.

import type { Call } from '../../src';
import type { Replay, Transcript } from './replayRide';

const IN_TIME_SECONDS = { least: 4, most: 30 };
/** A turn this soon after the start or the café is called as the rider sets off. */
const AT_DOOR_SECONDS = 5;
const NO_ALARM: Call['kind'][] = ['turn', 'stopAhead', 'together'];
const MAYAS_WAY_BACK = ['offRoute', 'turnRound', 'detour', 'backOnRoute'];
const TRUE_ALARMS = [
  'late Raj',
  'strayed Maya',
  'mechanical Tom',
  'stopped Ana Tom',
  'goingHome Ivy',
];

export interface Verdict {
  turnCount: number;
  /** Those with no call 4 to 30 seconds of riding before them. */
  uncalledTurns: string[];
  /** Whatever was said that did not happen, or was said twice. */
  falseAlarms: string[];
  /** From the press if there was one, else from the puncture itself. */
  punctureHeardSeconds: number;
}

function labelOf(call: Call): string {
  const names = 'userIds' in call ? [...call.userIds].sort() : [];
  return [call.kind, ...names].join(' ');
}

export function alarmsIn({ calls }: Transcript): string[] {
  return calls
    .filter(({ call, isCutOff }) => !isCutOff && !NO_ALARM.includes(call.kind))
    .map(({ call }) => labelOf(call));
}

function uncalledTurnsIn({ calls, turns }: Transcript): string[] {
  const stop = turns.find(({ step }) => step.manoeuvre === 'stop');
  const departures = [0, stop?.ridingSeconds ?? 0];

  function isCalled({
    step,
    ridingSeconds,
  }: Transcript['turns'][number]): boolean {
    const isAtDoor = departures.some(
      departure =>
        departure < ridingSeconds &&
        ridingSeconds - departure <= AT_DOOR_SECONDS
    );
    const least = isAtDoor ? 0 : IN_TIME_SECONDS.least;
    return calls
      .filter(
        ({ call }) =>
          call.kind === 'turn' && [call.step, call.next].includes(step)
      )
      .map(made => ridingSeconds - made.ridingSeconds)
      .some(lead => lead >= least && lead <= IN_TIME_SECONDS.most);
  }

  return turns
    .filter(turn => !isCalled(turn))
    .map(({ step }) => `${step.manoeuvre} at ${step.alongM} m`);
}

export function verdictOn({ leader, member, times }: Replay): Verdict {
  const heard = leader.calls.find(
    ({ call, isCutOff }) =>
      !isCutOff && 'userIds' in call && call.userIds.includes('Tom')
  );
  const isFalse = (label: string, index: number, all: string[]): boolean =>
    !TRUE_ALARMS.includes(label) || all.indexOf(label) < index;
  return {
    turnCount: leader.turns.length + member.turns.length,
    uncalledTurns: [leader, member].flatMap(uncalledTurnsIn),
    falseAlarms: [
      ...alarmsIn(leader).filter(isFalse),
      ...alarmsIn(member)
        .filter(label => !MAYAS_WAY_BACK.includes(label))
        .filter(isFalse),
    ],
    punctureHeardSeconds:
      (heard?.second ?? Infinity) - (times.pressed ?? times.punctured ?? NaN),
  };
}
