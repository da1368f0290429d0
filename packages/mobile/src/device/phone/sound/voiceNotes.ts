// Recording and playing voice notes.

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { LIMITS, SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import type { Audio, PlaybackListener, VoiceRecording } from '../../media';
import { removePath } from '../files/files';
import { mayUse } from '../permissions';
import { playFile } from './playFile';
import type { Clip, Speaker } from './speaker';

// AAC in MPEG-4 on both platforms. Mono speech needs a third of the default rate.
const SPEECH: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const LONGEST_PLAY_MS = 2 * LIMITS.voiceSeconds * SECOND_MS;

async function record(speaker: Speaker): Promise<VoiceRecording | 'refused'> {
  if (!(await mayUse('microphone'))) return 'refused';
  const recorder = createSound();
  // On iOS any sound would take the audio session from the microphone.
  const releaseSpeaker = await speaker.keepQuiet();
  // The library's own choice is a folder that is backed up and never cleared.
  const path = `${CachesDirectoryPath}/voice-${Date.now()}.m4a`;
  const uri = await recorder.startRecorder(path, SPEECH).catch(error => {
    releaseSpeaker();
    throw error;
  });
  const stop = (): Promise<string> =>
    recorder.stopRecorder().finally(releaseSpeaker);
  return {
    async finish() {
      await stop();
      return { uri, mimeType: 'audio/mp4' };
    },
    async discard() {
      await stop();
      await removePath(uri);
    },
  };
}

/** After an announcement, the note goes on from where it had got to. */
function play(
  speaker: Speaker,
  uri: string,
  listener: PlaybackListener
): Promise<Unsubscribe> {
  let reachedMs = 0;
  function onProgress(positionMs: number): void {
    reachedMs = Math.max(reachedMs, positionMs);
    listener.onProgress(reachedMs);
  }

  return new Promise((resolve, reject) => {
    const stop = (): void => speaker.stop(other => other === clip);
    const onStart = (): void => resolve(stop);
    const clip: Clip = {
      kind: 'voiceNote',
      longestMs: LONGEST_PLAY_MS,
      play: signal =>
        playFile(uri, signal, { fromMs: reachedMs, onStart, onProgress }),
    };
    speaker.stop(({ kind }) => kind === 'voiceNote');
    speaker.play(clip).then(result => {
      if (result === 'failed') reject(new Error('The note did not play.'));
      else resolve(stop);
      listener.onEnd();
    }, reject);
  });
}

export function createVoiceNotes(speaker: Speaker): Audio {
  return {
    record: () => record(speaker),
    play: (uri, listener) => play(speaker, uri, listener),
  };
}
