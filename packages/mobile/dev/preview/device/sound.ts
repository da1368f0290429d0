// Makes the stand-in's speech and tones heard through the browser.

import { toneFileName, type Sound } from '../../../src/device/sound';

export function aloud(standIn: Sound): Sound {
  return {
    hasVoice: standIn.hasVoice,
    async speak(text, language) {
      const result = await standIn.speak(text, language);
      if (result !== 'played') return result;
      // Skipping ahead would otherwise leave minutes of speech waiting.
      if (speechSynthesis.pending) speechSynthesis.cancel();
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      speechSynthesis.speak(utterance);
      return result;
    },
    playTone(tone) {
      const file = new URL(
        `../../../ios/Softpedal/Tones/${toneFileName(tone)}.wav`,
        import.meta.url
      );
      // A browser refuses to play before the page's first click.
      new Audio(file.href).play().catch(console.info);
      return standIn.playTone(tone);
    },
    stopSpeaking: () => speechSynthesis.cancel(),
  };
}
