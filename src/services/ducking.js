import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import silentClip from '../../assets/audio/silence.wav';

/** Omitted fields reset to their defaults, so every call passes all three. */
function setInterruptionMode(interruptionMode) {
  return setAudioModeAsync({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}

/**
 * iOS ducks other apps while the audio session is active in `duckOthers` mode. expo-audio
 * reactivates the session after a phone call, so between cues the mode is `mixWithOthers`.
 */
function createSessionDucking() {
  return {
    // The mode is set for each cue.
    async prepare() {},
    async duckAudio() {
      await setInterruptionMode('duckOthers');
      await setIsAudioActiveAsync(true);
    },
    async releaseAudio() {
      try {
        await setIsAudioActiveAsync(false);
      } finally {
        await setInterruptionMode('mixWithOthers');
      }
    },
  };
}

/**
 * Android ducks other apps while this app holds audio focus, and expo-audio holds focus only while
 * a player plays. The silent clip lasts 10 s and does not loop, so focus also ends if
 * `releaseAudio` is never called.
 */
function createFocusDucking() {
  let isModeSet = false;
  let player = null;

  // Once only: the call also resets the speakerphone route, which would disturb a phone call.
  async function prepare() {
    if (isModeSet) return;
    await setInterruptionMode('duckOthers');
    isModeSet = true;
  }

  // Each player owns a media session, which takes the headset buttons away from the music app.
  function releasePlayer() {
    const releasedPlayer = player;
    player = null;
    releasedPlayer?.remove();
    releasedPlayer?.release();
  }

  return {
    prepare,
    async duckAudio() {
      await prepare();
      await setIsAudioActiveAsync(true);
      releasePlayer();
      player = createAudioPlayer(silentClip);
      player.play();
    },
    async releaseAudio() {
      // Also called without a player: focus requested during a phone call is granted after it.
      // On rejection the player is kept, so that the end of its clip gives up the focus.
      await setIsAudioActiveAsync(false);
      releasePlayer();
    },
  };
}

/** expo-speech neither configures the iOS audio session nor requests Android audio focus. */
export function createDucking() {
  return Platform.OS === 'android' ? createFocusDucking() : createSessionDucking();
}
