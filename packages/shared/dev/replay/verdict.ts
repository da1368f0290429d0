// Holds what the voice said in a replay against what really happened.

import type { Call } from '../../src';
import type { Replay, Transcript } from './replayRide';

const IN_TIME_SECONDS = { least: 4, most: 30 };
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

/** A call that a turn cut off is made again, and counts once. */
export function alarmsIn({ calls }: Transcript): string[] {
  return calls
    .filter(({ call }) => !NO_ALARM.includes(call.kind))
    .map(({ second, call }) => ({ second, label: labelOf(call) }))
    .filter(({ second, label }, index, all) => {
      const before = all[index - 1];
      return before?.label !== label || second - before.second > 15;
    })
    .map(({ label }) => label);
}

function uncalledTurnsIn({ calls, turns }: Transcript): string[] {
  return turns
    .filter(
      turn =>
        !calls.some(({ call, ridingSeconds }) => {
          const lead = turn.ridingSeconds - ridingSeconds;
          return (
            call.kind === 'turn' &&
            [call.step, call.next].includes(turn.step) &&
            lead >= IN_TIME_SECONDS.least &&
            lead <= IN_TIME_SECONDS.most
          );
        })
    )
    .map(({ step }) => `${step.manoeuvre} at ${step.alongM} m`);
}

export function verdictOn({ leader, member, times }: Replay): Verdict {
  const heard = leader.calls.find(
    ({ call }) => 'userIds' in call && call.userIds.includes('Tom')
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
