// The phone's voice and tones, which reach a rider with the screen off.

import type { Language } from '@softpedal/shared';

export const TONES = [
  'sos',
  'vehicle',
  'radarLost',
  'turn',
  'offRoute',
  'groupNews',
] as const;

export type Tone = (typeof TONES)[number];

/** `stopped` also means that the microphone was open, so nothing was played. */
export type SoundResult = 'played' | 'stopped' | 'noVoice' | 'failed';

/**
 * Sounds play one at a time, in the order asked, with other apps' music turned
 * down and a voice note held. Each call resolves when its sound is over, and
 * none rejects.
 */
export interface Sound {
  speak(text: string, language: Language): Promise<SoundResult>;
  /** `sos`, `vehicle` and `radarLost` cut into speech, which then starts again. */
  playTone(tone: Tone): Promise<SoundResult>;
  /** Ends the sentence being spoken and drops those that wait. Tones play on. */
  stopSpeaking(): void;
  hasVoice(language: Language): Promise<boolean>;
}

/** Without its ending. Android allows no capitals in a resource's name. */
export const toneFileName = (tone: Tone): string =>
  `tone_${tone.toLowerCase()}`;
