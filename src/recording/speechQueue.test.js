import * as fc from 'fast-check';
import {
  createManualClock,
  createSpeechRecorder,
  flushPromises,
  neverSettle,
} from '../../dev/testing/recorderHarness.js';
import { IDLE_RELEASE_INTERVAL_MS } from './audioFocus.js';
import { createSpeechQueue, UTTERANCE_TIMEOUT_MS } from './speechQueue.js';

const FIRST_SPLIT = 'Kilometre 1, 5 minutes';
const SECOND_SPLIT = 'Kilometre 2, 5 minutes';
const createSplitEvent = (index) => ({ kind: 'split', split: { index, seconds: 300 } });

let clock;
let speech;
let settings;
let queue;
let utterances;

/** Every utterance stays pending until the test settles it through `utterances`. */
function createQueue() {
  clock = createManualClock();
  speech = createSpeechRecorder();
  settings = { voiceOn: true, splitsOn: true };
  utterances = [];
  speech.completeUtterance = () =>
    new Promise((resolve, reject) => utterances.push({ resolve, reject }));
  queue = createSpeechQueue({ speech, clock, getSettings: async () => settings });
}

beforeEach(async () => {
  createQueue();
  queue.beginRun();
  await flushPromises();
});

async function announceEvent(event, status = 'on_target') {
  queue.announceEvents([event], status);
  await flushPromises();
}

const announcePace = (kind) => announceEvent({ kind }, kind);

async function completeUtterances() {
  while (utterances.length > 0) {
    utterances.shift().resolve();
    await flushPromises();
  }
}

async function failUtterance() {
  utterances.shift().reject(new Error('Engine failure'));
  await flushPromises();
}

async function pollAfter(elapsedMs) {
  clock.nowMs += elapsedMs;
  queue.poll();
  await flushPromises();
}

describe('order', () => {
  test('a cue waits for the split that is being spoken', async () => {
    const stop = jest.spyOn(speech, 'stop');
    await announceEvent(createSplitEvent(1));
    await announcePace('fast');
    expect(speech.spokenTexts).toEqual([FIRST_SPLIT]);

    await completeUtterances();
    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, 'Too fast']);
    expect(stop).not.toHaveBeenCalled();
  });

  test('every split of one batch is spoken, under one ducking', async () => {
    const releaseAudio = jest.spyOn(speech, 'releaseAudio');
    queue.announceEvents([createSplitEvent(1), createSplitEvent(2)], 'on_target');
    await flushPromises();
    await completeUtterances();

    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, SECOND_SPLIT]);
    expect(releaseAudio).toHaveBeenCalledTimes(1);
  });
});

describe('stale reports', () => {
  test('only the newest waiting pace cue is spoken', async () => {
    await announceEvent(createSplitEvent(1));
    await announcePace('fast');
    await announcePace('slow');
    await completeUtterances();

    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, 'Too slow']);
  });

  test.each([
    ['fast', 'on_target'],
    ['auto_pause', 'auto_resume'],
  ])('an unspoken %s and the following %s cancel out', async (firstKind, secondKind) => {
    queue.announceEvents([{ kind: firstKind }, { kind: secondKind }], 'on_target');
    await flushPromises();

    expect(speech.spokenTexts).toEqual([]);
  });

  test('an outage that is detected only at its end is still announced', async () => {
    queue.announceEvents([{ kind: 'signal_lost' }, { kind: 'signal_restored' }], 'on_target');
    await flushPromises();
    await completeUtterances();

    expect(speech.spokenTexts).toEqual(['GPS signal lost', 'GPS is back']);
  });

  test('"Back on target" is spoken however late, once "Too fast" was heard', async () => {
    await announcePace('fast');
    await announcePace('on_target');
    await pollAfter(600000);

    expect(speech.spokenTexts).toEqual(['Too fast', 'Back on target']);
  });

  test('a pace cue waits during a pause and is spoken if it still applies', async () => {
    queue.announceEvents([{ kind: 'slow' }, { kind: 'manual_pause' }], 'paused');
    await flushPromises();
    await completeUtterances();
    expect(speech.spokenTexts).toEqual(['Paused']);

    await announceEvent({ kind: 'manual_resume' }, 'slow');
    await completeUtterances();
    expect(speech.spokenTexts).toEqual(['Paused', 'Resumed', 'Too slow']);
  });

  test('a cue that becomes stale while the audio is being ducked is dropped', async () => {
    jest.spyOn(speech, 'duckAudio').mockImplementationOnce(async () => {
      queue.announceEvents([{ kind: 'on_target' }], 'on_target');
    });
    await announcePace('fast');

    expect(speech.spokenTexts).toEqual([]);
  });

  test('for any timing, the last pace cue heard is the current state', async () => {
    const textByKind = { fast: 'Too fast', slow: 'Too slow', on_target: 'Back on target' };
    const action = fc.constantFrom(...Object.keys(textByKind), 'complete', 'timeout', 'toggle');
    const property = fc.asyncProperty(fc.array(action, { maxLength: 20 }), async (actions) => {
      createQueue();
      queue.beginRun();
      let status = 'on_target';
      for (const name of actions) {
        if (name === 'complete') utterances.shift()?.resolve();
        else if (name === 'timeout') await pollAfter(UTTERANCE_TIMEOUT_MS);
        else if (name === 'toggle') settings.voiceOn = !settings.voiceOn;
        else if (name !== status) await announcePace((status = name));
      }
      settings.voiceOn = true;
      await pollAfter(1000);
      await completeUtterances();

      expect(speech.spokenTexts.at(-1) ?? textByKind.on_target).toBe(textByKind[status]);
      expect(speech.isDucked).toBe(false);
    });
    await fc.assert(property, { seed: 20260101, numRuns: 200 });
  });
});

describe('toggles', () => {
  test.each([
    ['voiceOn', [FIRST_SPLIT, SECOND_SPLIT]],
    ['splitsOn', [FIRST_SPLIT, 'Too fast']],
  ])('turning %s off mutes phrases that are already queued', async (setting, expectedTexts) => {
    await announceEvent(createSplitEvent(1));
    await announceEvent(createSplitEvent(2));
    await announcePace('fast');
    settings[setting] = false;
    await completeUtterances();

    expect(speech.spokenTexts).toEqual(expectedTexts);
  });

  test('turning both on again speaks the current state and no earlier split', async () => {
    const duckAudio = jest.spyOn(speech, 'duckAudio');
    settings = { voiceOn: false, splitsOn: false };
    await announceEvent(createSplitEvent(1));
    await announcePace('fast');
    expect(duckAudio).not.toHaveBeenCalled();

    settings = { voiceOn: true, splitsOn: true };
    await pollAfter(1000);
    await completeUtterances();
    expect(speech.spokenTexts).toEqual(['Too fast']);
  });
});

describe('lost callback', () => {
  beforeEach(async () => {
    await announceEvent(createSplitEvent(1));
    await announceEvent(createSplitEvent(2));
  });

  test('the utterance is stopped at the timeout and not before', async () => {
    const stop = jest.spyOn(speech, 'stop');
    await pollAfter(UTTERANCE_TIMEOUT_MS - 1);
    expect(stop).not.toHaveBeenCalled();

    await pollAfter(1);
    expect(stop).toHaveBeenCalledTimes(1);
    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, SECOND_SPLIT]);
  });

  test('a late callback does not end the next utterance', async () => {
    await pollAfter(UTTERANCE_TIMEOUT_MS);
    utterances.shift().resolve();
    await flushPromises();

    expect(speech.isDucked).toBe(true);
  });

  test('setting the clock back does not postpone the timeout', async () => {
    await pollAfter(-3600000);
    await pollAfter(UTTERANCE_TIMEOUT_MS);

    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, SECOND_SPLIT]);
  });
});

describe('failures', () => {
  test('a phrase that fails is retried by the next poll', async () => {
    await announceEvent(createSplitEvent(1));
    await failUtterance();
    await pollAfter(1000);

    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, FIRST_SPLIT]);
  });

  test('a phrase that fails three times no longer blocks the next one', async () => {
    await announceEvent(createSplitEvent(1));
    await announceEvent(createSplitEvent(2));
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await failUtterance();
      await pollAfter(1000);
    }

    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, FIRST_SPLIT, FIRST_SPLIT, SECOND_SPLIT]);
  });

  describe.each(['prepare', 'duckAudio', 'releaseAudio', 'stop'])('%s', (method) => {
    test.each([
      ['rejects', () => Promise.reject(new Error('Audio session is busy'))],
      ['never settles', neverSettle],
    ])('does not block speech when it always %s', async (_, implementation) => {
      createQueue();
      speech[method] = implementation;
      for (const index of [1, 2]) {
        await announceEvent(createSplitEvent(index));
        for (let second = 0; second < 30; second += 1) await pollAfter(1000);
      }

      expect(speech.spokenTexts).toEqual([FIRST_SPLIT, SECOND_SPLIT]);
    });
  });

  test('a rejected prepare is retried until it succeeds', async () => {
    createQueue();
    const prepare = jest.spyOn(speech, 'prepare').mockRejectedValueOnce(new Error('Busy'));
    for (let second = 0; second < 5; second += 1) await pollAfter(1000);

    expect(prepare).toHaveBeenCalledTimes(2);
  });

  test('a rejected duck is retried during the utterance', async () => {
    jest.spyOn(speech, 'duckAudio').mockRejectedValueOnce(new Error('Busy'));
    await announceEvent(createSplitEvent(1));
    expect(speech.isDucked).toBe(false);

    await pollAfter(1000);
    expect(speech.isDucked).toBe(true);
  });

  test('a rejected release is retried by the next poll', async () => {
    jest.spyOn(speech, 'releaseAudio').mockRejectedValueOnce(new Error('Busy'));
    await announceEvent(createSplitEvent(1));
    await completeUtterances();
    expect(speech.isDucked).toBe(true);

    await pollAfter(1000);
    expect(speech.isDucked).toBe(false);
  });
});

describe('ducking', () => {
  test.each([
    ['done', completeUtterances],
    ['an error', failUtterance],
    ['the timeout', () => pollAfter(UTTERANCE_TIMEOUT_MS)],
    ['the end of the run', () => queue.endRun()],
  ])('is released after %s', async (_, endUtterance) => {
    await announcePace('fast');
    expect(speech.isDucked).toBe(true);

    await endUtterance();
    await flushPromises();
    expect(speech.isDucked).toBe(false);
  });

  test('the end of the run drops waiting cues and lets splits complete', async () => {
    const stop = jest.spyOn(speech, 'stop');
    await announceEvent(createSplitEvent(1));
    await announceEvent({ kind: 'auto_pause' }, 'auto_paused');
    await announceEvent(createSplitEvent(2));
    queue.endRun();
    await completeUtterances();

    expect(speech.spokenTexts).toEqual([FIRST_SPLIT, SECOND_SPLIT]);
    expect(stop).not.toHaveBeenCalled();
    expect(speech.isDucked).toBe(false);
  });

  test('ducking that the system restores while idle is released', async () => {
    speech.isDucked = true;
    await pollAfter(IDLE_RELEASE_INTERVAL_MS - 1);
    expect(speech.isDucked).toBe(true);

    await pollAfter(1);
    expect(speech.isDucked).toBe(false);
  });
});

describe('speakSample', () => {
  test('speaks with both toggles off and resolves when done', async () => {
    settings = { voiceOn: false, splitsOn: false };
    const completion = queue.speakSample('Sample');
    await flushPromises();
    await completeUtterances();

    await expect(completion).resolves.toBeUndefined();
    expect(speech.spokenTexts).toEqual(['Sample']);
  });

  test.each([
    ['Engine failure', failUtterance],
    ['did not complete', () => pollAfter(UTTERANCE_TIMEOUT_MS)],
  ])('rejects with "%s"', async (message, endUtterance) => {
    const assertion = expect(queue.speakSample('Sample')).rejects.toThrow(message);
    await flushPromises();
    await endUtterance();

    await assertion;
  });
});
