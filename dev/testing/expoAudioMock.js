// Replaces expo-audio, with the session and focus rules of AudioModule.swift and AudioModule.kt.
import { Platform } from 'react-native';

let mode;
let isActive;
let hasFocus;
let hasPendingFocusRequest;
let isInCall;
const livePlayers = new Set();

export const setAudioModeAsync = jest.fn();
export const setIsAudioActiveAsync = jest.fn();

function requestFocus() {
  if (isInCall) hasPendingFocusRequest = true;
  else hasFocus = true;
}

export function createAudioPlayer() {
  const player = {
    play() {
      if (isActive) requestFocus();
    },
    remove() {},
    release: () => livePlayers.delete(player),
  };
  livePlayers.add(player);
  return player;
}

export function isOtherAudioDucked() {
  return mode.interruptionMode === 'duckOthers' && (Platform.OS === 'ios' ? isActive : hasFocus);
}

export function canPlayLockedAndSilenced() {
  return mode.shouldPlayInBackground === true && mode.playsInSilentMode === true;
}

export function getLivePlayerCount() {
  return livePlayers.size;
}

export function startPhoneCall() {
  isInCall = true;
}

/** iOS reactivates the session. Android grants a focus request that was made during the call. */
export function endPhoneCall() {
  isInCall = false;
  if (Platform.OS === 'ios') isActive = true;
  hasFocus ||= hasPendingFocusRequest;
  hasPendingFocusRequest = false;
}

export function resetAudioMock() {
  mode = {};
  isActive = false;
  hasFocus = false;
  hasPendingFocusRequest = false;
  isInCall = false;
  livePlayers.clear();
  setAudioModeAsync.mockReset().mockImplementation(async (nextMode) => {
    mode = nextMode;
  });
  setIsAudioActiveAsync.mockReset().mockImplementation(async (nextIsActive) => {
    isActive = nextIsActive;
    if (!isActive) hasFocus = false;
  });
}
