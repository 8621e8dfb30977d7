// Browser stand-ins for the services that need a phone.
import * as Speech from 'expo-speech';
import { openDatabaseAsync } from 'expo-sqlite';
import { captureRef } from 'react-native-view-shot';

const CARD_SIZE = { width: 1080, height: 1350 };

const doNothing = async () => {};

/** Downloads the image in place of opening a share sheet. */
async function downloadView(viewRef, { fileName }) {
  const link = document.createElement('a');
  link.href = await captureRef(viewRef, { format: 'png', result: 'data-uri', ...CARD_SIZE });
  link.download = fileName;
  link.click();
}

export const createBrowserServices = () => ({
  openConnection: () => openDatabaseAsync('hushpace.db'),
  haptics: { playSuccess: doNothing, playImpact: doNothing },
  keepAwake: { activate: doNothing, deactivate: doNothing },
  sharing: { getCardSize: () => CARD_SIZE, shareView: downloadView, clearImages: doNothing },
  speech: {
    prepare: doNothing,
    duckAudio: doNothing,
    releaseAudio: doNothing,
    stop: () => Speech.stop(),
    // The browser queues utterances itself, and one without voices never reports the end.
    speak: async (text) => Speech.speak(text, { language: 'en' }),
  },
});
