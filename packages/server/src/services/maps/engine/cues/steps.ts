// Finishes cues as a route's steps, each of them one instruction.

import type { Manoeuvre, RouteStep, Turn } from '@softpedal/shared';

const ONE_INSTRUCTION_M = 60;
/** A road that is joined this soon is the one that the route starts on. */
const AT_START_M = 50;

const WORDING: Record<Manoeuvre, string> = {
  start: 'Start',
  straight: 'Go straight on',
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

type Instruction = Omit<RouteStep, 'instruction' | 'distanceM'>;

function wordsFor({ manoeuvre, roadName, staysOn, exit, stop }: Turn): string {
  const action = WORDING[manoeuvre] + (exit ? ` take exit ${exit}` : '');
  if (stop?.name) return `${action} at ${stop.name}`;
  if (!roadName || manoeuvre === 'ferry') return action;
  if (staysOn) return `${action} to stay on ${roadName}`;
  if (manoeuvre === 'straight') return `Go straight onto ${roadName}`;
  return `${action} ${manoeuvre === 'start' ? 'on' : 'onto'} ${roadName}`;
}

function instructionFor({ followedBy, ...first }: Instruction): string {
  if (!followedBy) return wordsFor(first);
  const second = wordsFor(followedBy).replace(/^./, start =>
    start.toLowerCase()
  );
  return `${wordsFor({ ...first, roadName: null })}, then ${second}`;
}

function isSteering({ manoeuvre }: Turn): boolean {
  return manoeuvre !== 'stop' && manoeuvre !== 'ferry';
}

function pairCloseTurns(cues: Turn[]): Instruction[] {
  const paired: Instruction[] = [];
  for (const cue of cues) {
    const last = paired.at(-1);
    const joinsLast =
      last &&
      !last.followedBy &&
      cue.alongM - last.alongM <= ONE_INSTRUCTION_M &&
      [last, cue].every(isSteering);
    if (joinsLast) last.followedBy = cue;
    else paired.push({ ...cue });
  }
  return paired;
}

/** The cues in riding order, between one start and one arrival. */
export function toSteps(cues: Turn[], distanceM: number): RouteStep[] {
  const isStart = ({ manoeuvre }: Turn): boolean => manoeuvre === 'start';
  const start = cues.find(cue => isStart(cue) && cue.alongM < AT_START_M);
  const onTheWay = cues
    .filter(cue => !isStart(cue))
    .map(cue => ({
      ...cue,
      alongM: Math.min(Math.round(cue.alongM), distanceM),
    }))
    .sort((a, b) => a.alongM - b.alongM);
  const all: Instruction[] = [
    { manoeuvre: 'start', roadName: start?.roadName ?? null, alongM: 0 },
    ...pairCloseTurns(onTheWay),
    { manoeuvre: 'arrive', roadName: null, alongM: distanceM },
  ];
  return all.map((step, index) => ({
    ...step,
    instruction: instructionFor(step),
    distanceM: (all[index + 1] ?? step).alongM - step.alongM,
  }));
}
