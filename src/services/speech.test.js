import * as Speech from 'expo-speech';
import * as expoAudio from '../../dev/testing/expoAudioMock.js';
import { PLATFORMS, setPlatform } from '../../dev/testing/setPlatform.js';
import { createSpeechService } from './speech.js';

jest.mock('expo-audio', () => require('../../dev/testing/expoAudioMock.js'));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

let speech;

function createServiceOn(platform) {
  setPlatform(platform);
  expoAudio.resetAudioMock();
  speech = createSpeechService();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe.each(PLATFORMS)('speech on %s', (platform) => {
  beforeEach(() => createServiceOn(platform));

  test('prepare starts the engine without ducking other audio', async () => {
    await speech.prepare();
    expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
  });

  test.each(['onDone', 'onStopped'])('speak resolves on %s', async (callbackName) => {
    Speech.speak.mockImplementation((_text, options) => options[callbackName]());
    await speech.speak('Too fast');
    expect(Speech.speak).toHaveBeenCalledWith(
      'Too fast',
      expect.objectContaining({ language: 'en' }),
    );
  });

  test('speak rejects with the text that failed', async () => {
    Speech.speak.mockImplementation((_text, options) => options.onError(new Error()));
    await expect(speech.speak('Too fast')).rejects.toThrow('failed on "Too fast"');
  });

  test('stop interrupts the engine', async () => {
    await speech.stop();
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  test('a cue is audible on a locked, silenced phone without a call to prepare', async () => {
    await speech.duckAudio();
    expect(expoAudio.canPlayLockedAndSilenced()).toBe(true);
  });

  test('other audio ducks and returns for each cue', async () => {
    const duckedStates = [];
    for (const operation of ['duckAudio', 'releaseAudio', 'duckAudio', 'releaseAudio']) {
      await speech[operation]();
      duckedStates.push(expoAudio.isOtherAudioDucked());
    }
    expect(duckedStates).toEqual([true, false, true, false]);
  });

  test('other audio returns when the release overlaps the duck', async () => {
    await Promise.all([speech.duckAudio(), speech.releaseAudio()]);
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
  });

  test('other audio ducks again after a rejected mode change', async () => {
    expoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
    await expect(speech.duckAudio()).rejects.toThrow('Session is busy');
    await speech.duckAudio();
    expect(expoAudio.isOtherAudioDucked()).toBe(true);
  });

  test('other audio returns when a rejected release is retried', async () => {
    await speech.duckAudio();
    expoAudio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session is busy'));
    await expect(speech.releaseAudio()).rejects.toThrow('Session is busy');
    await speech.releaseAudio();
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
    expect(expoAudio.getLivePlayerCount()).toBe(0);
  });
});

async function playCueDuringPhoneCall() {
  expoAudio.startPhoneCall();
  await speech.duckAudio();
  await speech.releaseAudio();
  expoAudio.endPhoneCall();
}

describe('the iOS audio session', () => {
  beforeEach(() => createServiceOn('ios'));

  test('does not duck other audio when it is reactivated after a phone call', async () => {
    await playCueDuringPhoneCall();
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
  });

  test('stops ducking even when deactivation is rejected', async () => {
    await speech.duckAudio();
    expoAudio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session is busy'));
    await expect(speech.releaseAudio()).rejects.toThrow();
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
  });
});

describe('Android audio focus', () => {
  beforeEach(() => createServiceOn('android'));

  test('is given up by the next release when it was granted after a phone call', async () => {
    await playCueDuringPhoneCall();
    expect(expoAudio.isOtherAudioDucked()).toBe(true);
    await speech.releaseAudio();
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
  });

  test('is held by one player during consecutive cues', async () => {
    await speech.duckAudio();
    await speech.duckAudio();
    expect(expoAudio.getLivePlayerCount()).toBe(1);
  });

  test('leaves no player that could capture the headset buttons', async () => {
    await speech.duckAudio();
    await speech.releaseAudio();
    expect(expoAudio.getLivePlayerCount()).toBe(0);
  });

  test('needs the audio mode to be set only once', async () => {
    await speech.prepare();
    await playCueDuringPhoneCall();
    expect(expoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
  });
});
