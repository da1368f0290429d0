// A microphone that records a soft hum, and the browser's audio player.

import type { Unsubscribe } from '@softpedal/shared';
import { toWav } from '../../../scripts/wav.mjs';
import type { Clock } from '../../../src/device/clock';
import type { Audio } from '../../../src/device/media';
import type { World } from '../../standIns/world';
import { temporaryFile } from './pickers';

const SAMPLES_PER_SECOND = 8000;

function hum(durationMs: number): Blob {
  const length = Math.round((SAMPLES_PER_SECOND * durationMs) / 1000);
  const samples = Int16Array.from(
    { length },
    (_, index) => 2000 * Math.sin(index / 6)
  );
  return toWav(samples, SAMPLES_PER_SECOND);
}

export function createAudio(world: World, clock: Clock): Audio {
  let endPlaying: Unsubscribe | undefined;
  return {
    async record() {
      if (!world.get().grantsPermissions) return 'refused';
      const startedAt = clock.now();
      return {
        finish: async () => temporaryFile(hum(clock.now() - startedAt)),
        discard: async () => undefined,
      };
    },
    async play(uri, { onProgress, onEnd }) {
      endPlaying?.();
      const player = new window.Audio(uri);
      player.addEventListener('timeupdate', () =>
        onProgress(player.currentTime * 1000)
      );
      player.addEventListener('pause', onEnd);
      endPlaying = () => player.pause();
      await player.play();
      return endPlaying;
    },
  };
}
