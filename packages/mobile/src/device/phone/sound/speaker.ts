// Gives the speaker to one sound at a time. On iOS speech, tones, voice notes
// and the microphone share one audio session, which each closes when it ends.

import type { Unsubscribe } from '@softpedal/shared';
import type { SoundResult } from '../../sound';

export interface Clip {
  kind: 'warning' | 'tone' | 'speech' | 'voiceNote';
  /** A phone call or a broken speech engine can leave a clip without an end. */
  longestMs: number;
  /** Resolves soon after an abort. Called again if the clip had to give way. */
  play(signal: AbortSignal): Promise<SoundResult>;
}

export interface Speaker {
  play(clip: Clip): Promise<SoundResult>;
  stop(matches: (clip: Clip) => boolean): void;
  /** Stops every clip, and refuses new ones until it is released. */
  keepQuiet(): Promise<Unsubscribe>;
}

interface Entry {
  clip: Clip;
  hasGivenWay: boolean;
  onEnd(result: SoundResult): void;
}

function givesWay({ clip, hasGivenWay }: Entry, newcomer: Clip): boolean {
  if (clip.kind === 'voiceNote') return true;
  // Only once, or on a busy road the radar would never let a sentence end.
  return clip.kind === 'speech' && newcomer.kind === 'warning' && !hasGivenWay;
}

function mostUrgent(entries: Entry[]): Entry | undefined {
  return (
    entries.find(({ clip }) => clip.kind === 'warning') ??
    entries.find(({ clip }) => clip.kind !== 'voiceNote') ??
    entries[0]
  );
}

export function createSpeaker(onError: (error: unknown) => void): Speaker {
  let entries: Entry[] = [];
  let playing: { entry: Entry; controller: AbortController } | null = null;
  let allPlayed = Promise.resolve();
  let isQuiet = false;

  function end(entry: Entry, result: SoundResult): void {
    entries = entries.filter(other => other !== entry);
    if (playing?.entry === entry) playing.controller.abort();
    entry.onEnd(result);
  }

  function failure(error: unknown): SoundResult {
    onError(error);
    return 'failed';
  }

  async function playEntry(entry: Entry): Promise<void> {
    const { kind, longestMs, play } = entry.clip;
    const controller = new AbortController();
    const timeout = setTimeout(
      () => end(entry, failure(new Error(`The ${kind} did not end.`))),
      longestMs
    );
    playing = { entry, controller };
    const result = await play(controller.signal).catch(failure);
    playing = null;
    clearTimeout(timeout);
    if (!controller.signal.aborted) end(entry, result);
  }

  async function playAll(): Promise<void> {
    for (let next = mostUrgent(entries); next; next = mostUrgent(entries))
      await playEntry(next);
  }

  function stop(matches: (clip: Clip) => boolean): void {
    for (const entry of entries) if (matches(entry.clip)) end(entry, 'stopped');
  }

  return {
    stop,
    async play(clip) {
      if (isQuiet) return 'stopped';
      if (playing && givesWay(playing.entry, clip)) {
        playing.entry.hasGivenWay = true;
        playing.controller.abort();
      }
      return new Promise(onEnd => {
        entries.push({ clip, hasGivenWay: false, onEnd });
        allPlayed = allPlayed.then(playAll);
      });
    },
    async keepQuiet() {
      isQuiet = true;
      stop(() => true);
      await allPlayed;
      return () => {
        isQuiet = false;
      };
    },
  };
}
