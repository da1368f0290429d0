import { expect, test } from 'vitest';
import { HOUR_MS } from '../../common/time';
import { rideStateOf } from '../states';

const START_MS = Date.UTC(2027, 0, 9, 9);

function stateAt(hours, leaderPhase, ...otherPhases) {
  const nowMs = START_MS + hours * HOUR_MS;
  const going = [leaderPhase, ...otherPhases]
    .map((phase, index) => ({
      phase,
      phaseAt: new Date(nowMs),
      leads: index === 0,
    }))
    .filter(({ phase }) => phase !== null);
  return rideStateOf(going, START_MS, nowMs);
}

test.each([
  ['one rider is out', 'active', [1, 'finished', 'paused', 'out']],
  ['all who are out have paused', 'paused', [1, 'finished', 'paused']],
  ['a leader has finished', 'finished', [1, 'finished', 'waiting']],
  ['a leader has only gone silent', 'planned', [1, 'goneSilent', 'waiting']],
  ['one member has finished', 'planned', [1, 'waiting', 'finished']],
  [
    'that was six hours after the start',
    'finished',
    [6, 'waiting', 'finished'],
  ],
  ['nobody rode in six hours', 'planned', [6, 'waiting', 'waiting']],
  ['everyone has finished', 'finished', [1, null, 'finished', 'finished']],
  ['its only rider tried it days before', 'planned', [-72, null, 'finished']],
  ['nobody is going', 'planned', [7, null]],
])('when %s, a ride is %s', (_, state, situation) => {
  expect(stateAt(...situation)).toBe(state);
});
