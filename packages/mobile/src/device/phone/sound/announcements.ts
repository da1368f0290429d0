// Speech and tones, as clips for the speaker.

import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { SECOND_MS } from '@softpedal/shared';
import { toneFileName, type Sound, type Tone } from '../../sound';
import { isAndroid } from '../platform';
import { playFile } from './playFile';
import type { Speaker } from './speaker';
import { findAccent, say } from './speech';

const WARNINGS: Tone[] = ['sos', 'vehicle', 'radarLost'];
const LONGEST_TONE_MS = 5 * SECOND_MS;
const ENGINE_STARTS_WITHIN_MS = 6 * SECOND_MS;
/** About half of normal speed. */
const SLOWEST_MS_PER_LETTER = 150;

function toneUri(tone: Tone): string {
  return isAndroid()
    ? `android.resource://app.softpedal/raw/${toneFileName(tone)}`
    : `${MainBundlePath}/${toneFileName(tone)}.wav`;
}

export function createAnnouncements(speaker: Speaker): Sound {
  return {
    speak: (text, language) =>
      speaker.play({
        kind: 'speech',
        longestMs:
          ENGINE_STARTS_WITHIN_MS + text.length * SLOWEST_MS_PER_LETTER,
        play: signal => say(text, language, signal),
      }),
    playTone: tone =>
      speaker.play({
        kind: WARNINGS.includes(tone) ? 'warning' : 'tone',
        longestMs: LONGEST_TONE_MS,
        play: signal => playFile(toneUri(tone), signal),
      }),
    stopSpeaking: () => speaker.stop(({ kind }) => kind === 'speech'),
    // An Android phone with no speech engine at all rejects.
    hasVoice: language => findAccent(language).then(Boolean, () => false),
  };
}
