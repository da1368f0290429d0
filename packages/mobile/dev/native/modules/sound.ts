// The speech library and the sound player. Each sound takes a moment to end.

import { SECOND_MS } from '@softpedal/shared';
import { join } from '../../standIns/world';
import type { Host, NativeModules } from '../host';

const SENTENCE_MS = 2 * SECOND_MS;
const FILE_MS = SECOND_MS / 2;

type SpeechListener = (event: { id: string }) => void;

function eventOf(listeners: Set<SpeechListener>): object {
  return (listener: SpeechListener) => ({ remove: join(listeners, listener) });
}

export function speechModules({ clock, outputs }: Host): NativeModules {
  const finishListeners = new Set<SpeechListener>();
  return {
    RNSpeech: {
      getAvailableVoices: async () => [{ language: 'en-GB' }],
      async speakWithOptions(text: string) {
        const id = String(outputs.spoken.push(text));
        clock.after(SENTENCE_MS, () =>
          finishListeners.forEach(onFinish => onFinish({ id }))
        );
        return id;
      },
      onFinish: eventOf(finishListeners),
      onStopped: eventOf(new Set()),
      onError: eventOf(new Set()),
    },
  };
}

export function soundPlayer({ clock, outputs }: Host): object {
  let onEnd: (() => void) | undefined;
  return {
    addPlaybackEndListener(listener: () => void) {
      onEnd = listener;
    },
    async startPlayer(uri: string) {
      outputs.playedFiles.push(uri);
      clock.after(FILE_MS, () => onEnd?.());
    },
  };
}
