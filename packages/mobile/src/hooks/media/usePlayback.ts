// Plays one voice note, downloading it first if the phone lacks it.

import { mediaPath, type Unsubscribe } from '@softpedal/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { mediaUri } from '../../services/mediaFiles';
import { useFailureText } from '../useFailureText';
import { useToast } from '../useToast';

interface Playback {
  isPlaying: boolean;
  positionMs: number;
  toggle(): void;
}

export function usePlayback(mediaId: string): Playback {
  const { device, http } = useRuntime();
  const failureText = useFailureText();
  const toast = useToast();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const fail = useEffectEvent((error: unknown) => {
    device.log.error('play a voice note', error);
    setIsPlaying(false);
    toast(failureText(error));
  });

  useEffect(() => {
    if (!isPlaying) return;
    const { audio, files } = device;
    let isWanted = true;

    async function play(): Promise<Unsubscribe | undefined> {
      const uri = await mediaUri({ http, files }, mediaPath(mediaId), 'voice');
      if (!isWanted) return;
      return audio.play(uri, {
        onProgress: reachedMs => isWanted && setPositionMs(reachedMs),
        onEnd() {
          if (isWanted) setIsPlaying(false);
          isWanted = false;
        },
      });
    }

    const playing = play().catch(error => fail(error));
    return () => {
      // Once it has ended, the player may be busy with another note.
      if (isWanted) void playing.then(stop => stop?.());
      isWanted = false;
      setPositionMs(0);
    };
  }, [device, http, isPlaying, mediaId]);

  return { isPlaying, positionMs, toggle: () => setIsPlaying(!isPlaying) };
}
