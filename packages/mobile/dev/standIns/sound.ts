// A voice and tones that take no time, and land in the world's lists.

import type { Clock } from '../../src/device/clock';
import type { Sound } from '../../src/device/sound';
import type { World } from './world';

export function createSound(world: World, clock: Clock): Sound {
  return {
    async speak(text, language) {
      const { hasVoice, spoken } = world.get();
      if (!hasVoice) return 'noVoice';
      world.set({ spoken: [...spoken, { atMs: clock.now(), text, language }] });
      return 'played';
    },
    async playTone(tone) {
      world.set({ tones: [...world.get().tones, { atMs: clock.now(), tone }] });
      return 'played';
    },
    stopSpeaking: () => undefined,
    hasVoice: async () => world.get().hasVoice,
  };
}
