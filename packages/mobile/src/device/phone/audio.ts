// Recording and playing voice notes. Each use gets a sound object of its own.

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { Unsubscribe } from '@softpedal/shared';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import type { Audio } from '../media';
import { removePath } from './files';
import { mayUse } from './permissions';

// AAC in MPEG-4 on both platforms. Mono speech needs a third of the default rate.
const SPEECH: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const PROGRESS_EVERY_SECONDS = 0.2;

let stopPlaying: Unsubscribe | null = null;

export const audio: Audio = {
  async record() {
    if (!(await mayUse('microphone'))) return 'refused';
    stopPlaying?.();
    const sound = createSound();
    // The library's own choice is a folder that is backed up and never cleared.
    const path = `${CachesDirectoryPath}/voice-${Date.now()}.m4a`;
    const uri = await sound.startRecorder(path, SPEECH);
    return {
      async finish() {
        await sound.stopRecorder();
        return { uri, mimeType: 'audio/mp4' };
      },
      async discard() {
        await sound.stopRecorder();
        await removePath(uri);
      },
    };
  },

  async play(uri, { onProgress, onEnd }) {
    stopPlaying?.();
    const sound = createSound();

    function stop(): void {
      if (stopPlaying !== stop) return;
      stopPlaying = null;
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      sound.stopPlayer();
      onEnd();
    }

    stopPlaying = stop;
    sound.setSubscriptionDuration(PROGRESS_EVERY_SECONDS);
    sound.addPlayBackListener(({ currentPosition }) =>
      onProgress(currentPosition)
    );
    sound.addPlaybackEndListener(stop);
    await sound.startPlayer(uri);
    return stop;
  },
};
