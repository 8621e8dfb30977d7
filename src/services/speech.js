import * as Speech from 'expo-speech';
import pLimit from 'p-limit';
import { i18n } from '../i18n/index.js';
import { createDucking } from './ducking.js';

/** May never settle: neither platform guarantees a callback, so the caller needs a deadline. */
function speak(text) {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      // Must be a bare language code: on Android, expo-speech misparses a tag such as "en-GB".
      language: i18n.resolvedLanguage,
      onDone: resolve,
      onStopped: resolve,
      onError: (cause) => reject(new Error(`The speech engine failed on "${text}".`, { cause })),
    });
  });
}

export function createSpeechService() {
  const ducking = createDucking();
  // Ducking takes several native calls. Interleaved, a release could leave audio ducked.
  const runSerially = pLimit(1);
  return {
    async prepare() {
      // Listing the voices starts the Android engine, which would otherwise delay the first cue.
      await Promise.all([runSerially(ducking.prepare), Speech.getAvailableVoicesAsync()]);
    },
    speak,
    stop: () => Speech.stop(),
    duckAudio: () => runSerially(ducking.duckAudio),
    releaseAudio: () => runSerially(ducking.releaseAudio),
  };
}
