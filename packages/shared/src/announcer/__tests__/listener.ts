// Notes what the announcer says as a scene changes.

import { finishCall, NEW_ANNOUNCER, nextCall, type Call, type Scene } from '..';
import { NEW_GUIDE } from '../../guidance';
import { startLiveGroup } from '../../live';

const EMPTY_SCENE: Scene = {
  guide: NEW_GUIDE,
  guidance: null,
  group: startLiveGroup('me', null),
  voice: 'all',
  isPaused: false,
  looksAfterGroup: false,
  openedSosIds: [],
};

export function createListener() {
  let announcer = NEW_ANNOUNCER;
  const calls: Call[] = [];

  /** The call is left unfinished. */
  function begin(scene: Partial<Scene>, now: number) {
    const next = nextCall(announcer, { ...EMPTY_SCENE, ...scene }, now);
    announcer = next.announcer;
    if (next.call) calls.push(next.call);
    return next.call;
  }

  /** Hears all that there is to say, as if speech took no time. */
  function hear(scene: Partial<Scene>, now: number) {
    do announcer = finishCall(announcer);
    while (begin(scene, now));
  }

  const labels = () =>
    calls.map(call => [call.kind, ...(call.userIds ?? [])].join(' '));

  return { calls, labels, begin, hear };
}
