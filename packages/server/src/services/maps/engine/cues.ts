// Turn cues: read from Valhalla's manoeuvres, and finished as a route's steps.

import type { Manoeuvre, RouteStep } from '@softpedal/shared';
import type { Maneuver } from './answers';

export type Cue = Omit<RouteStep, 'instruction' | 'distanceM'>;

/** By the numbers of Valhalla's `DirectionsLeg.Maneuver.Type`. */
const VALHALLA_TYPES: [Manoeuvre, number[]][] = [
  ['start', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slightRight', [9]],
  ['right', [10]],
  ['sharpRight', [11]],
  ['uTurn', [12, 13]],
  ['sharpLeft', [14]],
  ['left', [15]],
  ['slightLeft', [16]],
  ['keepRight', [18, 20, 23]],
  ['keepLeft', [19, 21, 24]],
  ['roundabout', [26]],
  ['ferry', [28]],
];
const LEAVE_ROUNDABOUT = 27;

const WORDING: Record<Manoeuvre, string> = {
  start: 'Start',
  straight: 'Continue',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  keepLeft: 'Keep left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
  keepRight: 'Keep right',
  uTurn: 'Turn back',
  roundabout: 'At the roundabout',
  ferry: 'Take the ferry',
  stop: 'Stop',
  arrive: 'Arrive',
};

/** A road's name, rather than its number. */
function roadNameOf(maneuver: Maneuver | undefined): string | null {
  const names = maneuver?.begin_street_names ?? maneuver?.street_names ?? [];
  return names.find(name => !/\d/.test(name)) ?? names[0] ?? null;
}

export function cuesOf(maneuvers: Maneuver[], distances: number[]): Cue[] {
  return maneuvers.flatMap((maneuver, index): Cue[] => {
    const { type, begin_shape_index, roundabout_exit_count: exit } = maneuver;
    const alongM = distances[begin_shape_index] ?? 0;
    const manoeuvre =
      VALHALLA_TYPES.find(([, types]) => types.includes(type))?.[0] ??
      'straight';
    // A roundabout is one cue, which names the road that leaves it.
    if (manoeuvre === 'roundabout') {
      const roadName = roadNameOf(maneuvers[index + 1]);
      return [{ manoeuvre, alongM, roadName, exit }];
    }
    const wasAnnounced = maneuvers[index - 1]?.roundabout_exit_count;
    if (type === LEAVE_ROUNDABOUT && wasAnnounced) return [];
    return [{ manoeuvre, alongM, roadName: roadNameOf(maneuver) }];
  });
}

function isTurn({ manoeuvre }: Cue): boolean {
  return manoeuvre !== 'start' && manoeuvre !== 'arrive';
}

function instructionFor({ manoeuvre, roadName, exit }: Cue): string {
  const action = WORDING[manoeuvre] + (exit ? ` take exit ${exit}` : '');
  if (!roadName || manoeuvre === 'ferry') return action;
  return `${action} ${manoeuvre === 'start' ? 'on' : 'onto'} ${roadName}`;
}

/** The turns among the cues, between one start and one arrival. */
export function toSteps(cues: Cue[], distanceM: number): RouteStep[] {
  const start = cues.find(cue => cue.manoeuvre === 'start' && cue.alongM < 50);
  const all: Cue[] = [
    { manoeuvre: 'start', roadName: start?.roadName ?? null, alongM: 0 },
    ...cues.filter(isTurn).map(cue => ({
      ...cue,
      alongM: Math.min(Math.round(cue.alongM), distanceM),
    })),
    { manoeuvre: 'arrive', roadName: null, alongM: distanceM },
  ];
  return all.map((cue, index) => ({
    ...cue,
    instruction: instructionFor(cue),
    distanceM: (all[index + 1] ?? cue).alongM - cue.alongM,
  }));
}
