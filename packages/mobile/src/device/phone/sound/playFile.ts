// Plays one sound file. Our patch makes the library turn music down meanwhile.

import { createSound } from 'react-native-nitro-sound';
import type { SoundResult } from '../../sound';
import { whenAborted } from './whenAborted';

const PROGRESS_EVERY_SECONDS = 0.2;

interface PlayOptions {
  fromMs?: number;
  onStart?(): void;
  onProgress?(positionMs: number): void;
}

export async function playFile(
  uri: string,
  signal: AbortSignal,
  { fromMs, onStart, onProgress }: PlayOptions = {}
): Promise<SoundResult> {
  const player = createSound();
  player.setSubscriptionDuration(PROGRESS_EVERY_SECONDS);
  player.addPlayBackListener(({ currentPosition }) =>
    onProgress?.(currentPosition)
  );
  const ended = new Promise<SoundResult>(resolve =>
    player.addPlaybackEndListener(() => resolve('played'))
  );
  try {
    await player.startPlayer(uri);
    if (fromMs) await player.seekToPlayer(fromMs);
    onStart?.();
    return await Promise.race([ended, whenAborted(signal)]);
  } finally {
    player.removePlayBackListener();
    player.removePlaybackEndListener();
    // This is also what turns the music up again.
    await player.stopPlayer();
  }
}
