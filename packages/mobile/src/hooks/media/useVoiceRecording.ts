// Records from the moment it mounts. What is not taken is thrown away.

import { LIMITS, SECOND_MS } from '@softpedal/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import type { TemporaryFile, VoiceRecording } from '../../device/media';

/** A late tick and the encoder's last frame must not carry it past the limit. */
const LONGEST_MS = (LIMITS.voiceSeconds - 2) * SECOND_MS;
const TICK_MS = 250;

interface Running {
  microphone: VoiceRecording;
  startedAt: number;
}

interface VoiceRecordingState {
  elapsedMs: number;
  phase: 'starting' | 'running' | 'stopped';
  /** Ends the recording if it still runs. Null when nothing could be kept. */
  stop(): Promise<TemporaryFile | null>;
}

export function useVoiceRecording(
  onUnavailable: (reason: 'refused' | 'failed') => void
): VoiceRecordingState {
  const { audio, clock, display, log } = useDevice();
  const [phase, setPhase] = useState<VoiceRecordingState['phase']>('starting');
  const [running, setRunning] = useState<Running | null>(null);
  const [elapsedMs, setElapsedMs] = useState(0);
  const clip = useRef<Promise<TemporaryFile | null>>(null);

  async function stop(): Promise<TemporaryFile | null> {
    if (!running) return null;
    setPhase('stopped');
    clip.current ??= running.microphone
      .finish()
      .catch(log.errorIn('finish a voice note'));
    return clip.current;
  }
  const stopByItself = useEffectEvent(stop);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    const opening = audio.record().catch(error => {
      log.error('open the microphone', error);
      return 'failed' as const;
    });
    void opening.then(microphone => {
      if (typeof microphone === 'string') return giveUp(microphone);
      setRunning({ microphone, startedAt: clock.now() });
      setPhase('running');
    });
    return () => {
      void opening.then(microphone => {
        if (typeof microphone !== 'string' && !clip.current)
          microphone.discard().catch(log.errorIn('discard a voice note'));
      });
    };
  }, [audio, clock, log]);

  useEffect(() => {
    if (!running || phase !== 'running') return;
    let isVisible = true;
    // The permission prompt also hides the app, for the first moment.
    let hasBegun = false;
    // The tick rests while the app is hidden, where the limit would pass unseen.
    function stopIfHidden(): void {
      if (hasBegun && !isVisible) void stopByItself();
    }
    const stops = [
      display.keepAwake(),
      display.watchVisible(visible => {
        isVisible = visible;
        stopIfHidden();
      }),
      clock.after(SECOND_MS, () => {
        hasBegun = true;
        stopIfHidden();
      }),
      clock.every(TICK_MS, () => {
        if (clip.current) return;
        const soFarMs = clock.now() - running.startedAt;
        setElapsedMs(soFarMs);
        if (soFarMs >= LONGEST_MS) void stopByItself();
      }),
    ];
    return () => stops.forEach(end => end());
  }, [clock, display, phase, running]);

  return { elapsedMs, phase, stop };
}
