import { createAudioFocus } from './audioFocus.js';
import { createPhraseQueue } from './phraseQueue.js';
import { createPolledTimeout, TimeoutError } from './polledTimeout.js';

// More than twice the longest phrase, so only an utterance whose callback was lost reaches it.
export const UTTERANCE_TIMEOUT_MS = 10000;

/**
 * Speaks one phrase at a time over ducked audio. Only `speakSample` returns a promise: the caller
 * never waits for speech. Timeouts and retries advance in `poll()`, called on every fix and tick.
 */
export function createSpeechQueue({ speech, clock, getSettings }) {
  const phraseQueue = createPhraseQueue();
  const audioFocus = createAudioFocus({ speech, clock });
  const timeout = createPolledTimeout(clock, UTTERANCE_TIMEOUT_MS);
  let runStatus = null;
  let currentPhrase = null;
  let isDraining = false;

  /** Resolves to the error that ended the utterance, or to null. */
  async function speakText(text) {
    try {
      await timeout.runOperation(() => speech.speak(text));
      return null;
    } catch (error) {
      // The native queue appends, so a stuck utterance would block the next one. If stop() fails
      // too, the next utterance times out and calls it again.
      if (error instanceof TimeoutError) {
        await timeout.runOperation(() => speech.stop()).catch(() => {});
      }
      return error;
    }
  }

  /** Resolves to false when the speech engine failed, and the queue should wait for a poll. */
  async function speakPhrase(phrase) {
    phraseQueue.markStarted(phrase);
    currentPhrase = phrase;
    const error = await speakText(phrase.text);
    currentPhrase = null;

    if (phrase.topic === 'sample') {
      phrase.onComplete(error);
      return true;
    }
    // A timeout is not retried: usually the phrase was spoken and only its callback was lost.
    if (!error || error instanceof TimeoutError) return true;
    phraseQueue.requeueFailed(phrase);
    return false;
  }

  const selectNextPhrase = async () => phraseQueue.selectNext(await getSettings(), runStatus);

  async function drainPhrases() {
    if (isDraining || phraseQueue.isEmpty()) return;
    isDraining = true;
    let isDucked = false;
    try {
      while (await selectNextPhrase()) {
        isDucked = true;
        await audioFocus.duck();
        // Selected again, because a phrase can become stale or muted while the audio call runs.
        const phrase = await selectNextPhrase();
        if (phrase && !(await speakPhrase(phrase))) break;
      }
    } finally {
      isDraining = false;
      if (isDucked) audioFocus.release();
    }
  }

  function poll() {
    timeout.poll();
    audioFocus.poll();
    drainPhrases();
  }

  /** The first poll prepares the speech engine, so it is ready before the first phrase. */
  function beginRun() {
    phraseQueue.resetHeardStates();
    poll();
  }

  /** `status` is the run's live status after `events`. A pace cue waits while it differs. */
  function announceEvents(events, status) {
    runStatus = status;
    events.forEach(phraseQueue.addEvent);
    poll();
  }

  /** Queued splits are still spoken; the audio is released after the last one. */
  function endRun() {
    runStatus = null;
    phraseQueue.discardReports();
    if (currentPhrase?.state) timeout.expire();
    if (!isDraining) audioFocus.release();
  }

  function speakSample(text) {
    return new Promise((resolve, reject) => {
      phraseQueue.addSample({ text, onComplete: (error) => (error ? reject(error) : resolve()) });
      poll();
    });
  }

  return {
    beginRun,
    announceEvents,
    endRun,
    speakSample,
    poll,
    hasPendingWork: () => isDraining || !phraseQueue.isEmpty() || audioFocus.hasPendingWork(),
  };
}
