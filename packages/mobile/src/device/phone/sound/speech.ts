// The phone's own text-to-speech.

import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import type { Language } from '@softpedal/shared';
import type { SoundResult } from '../../sound';
import { isAndroid } from '../platform';
import { locale } from '../system';
import { whenAborted } from './whenAborted';

const STOPS_WITHIN_MS = 300;
const USUAL_ACCENTS: Record<Language, string> = {
  en: 'en-GB',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  nl: 'nl-NL',
};

/** The tag of an installed voice, in the phone's own accent if it has one. */
export async function findAccent(
  language: Language
): Promise<string | undefined> {
  const voices = await Speech.getAvailableVoices(language);
  const installed = voices.map(voice => voice.language);
  const preferred = [...locale.languageTags(), USUAL_ACCENTS[language]];
  return preferred.find(tag => installed.includes(tag)) ?? installed[0];
}

/** iOS closes the audio session as speech ends, which would cut a tone off. */
async function stopAndWait(ended: Promise<unknown>): Promise<void> {
  await Speech.stop();
  await Promise.race([
    ended,
    new Promise<void>(resolve => setTimeout(resolve, STOPS_WITHIN_MS)),
  ]);
}

async function waitForEnd(
  utteranceId: string,
  signal: AbortSignal
): Promise<SoundResult> {
  let subscriptions: { remove(): void }[] = [];
  const ended = new Promise<SoundResult>((resolve, reject) => {
    const ifOurs = (then: () => void) => (event: EventProps) => {
      if (event.id === utteranceId) then();
    };
    subscriptions = [
      Speech.onFinish(ifOurs(() => resolve('played'))),
      Speech.onStopped(ifOurs(() => resolve('stopped'))),
      Speech.onError(ifOurs(() => reject(new Error('Speech failed.')))),
    ];
  });
  try {
    const result = await Promise.race([ended, whenAborted(signal)]);
    if (signal.aborted) await stopAndWait(ended);
    return result;
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export async function say(
  text: string,
  language: Language,
  signal: AbortSignal
): Promise<SoundResult> {
  // Android's engine can take seconds to start, and a warning cannot wait.
  const accent = await Promise.race([
    findAccent(language),
    whenAborted(signal),
  ]);
  if (signal.aborted) return 'stopped';
  if (!accent) return 'noVoice';
  const utteranceId = await Speech.speak(text, {
    language: accent,
    ducking: true,
    // Normal speed, which each platform counts differently.
    rate: isAndroid() ? 1 : 0.5,
  });
  return waitForEnd(utteranceId, signal);
}
