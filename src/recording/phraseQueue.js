import { getPhrase } from './phrases.js';

// These events report a state, so only the newest one of each topic is still true.
const REPORT_BY_EVENT_KIND = {
  fast: { topic: 'pace', state: 'fast' },
  slow: { topic: 'pace', state: 'slow' },
  on_target: { topic: 'pace', state: 'on_target' },
  auto_pause: { topic: 'pause', state: 'paused' },
  manual_pause: { topic: 'pause', state: 'paused' },
  auto_resume: { topic: 'pause', state: 'running' },
  manual_resume: { topic: 'pause', state: 'running' },
  signal_lost: { topic: 'signal', state: 'lost' },
  // Without timers, the fix that ends an outage also detects it. The runner must still hear of the
  // outage, because the silence during it did not mean "on pace".
  signal_restored: { topic: 'signal', state: 'available', keepsEarlierReport: true },
};

// What the silence at the start of a run tells the runner.
const INITIAL_STATE_BY_TOPIC = { pace: 'on_target', pause: 'running', signal: 'available' };

const MAX_ATTEMPT_COUNT = 3;

/**
 * Decides which phrase is spoken next. A phrase is `{ text, topic, state?, attemptCount }`.
 * A state report is never simply dropped: it waits until it can be spoken or a newer one replaces
 * it, so the last one that the runner heard does not remain uncorrected.
 */
export function createPhraseQueue() {
  let phrases = [];
  let heardStateByTopic = {};

  const hasTopic = (topic) => phrases.some((phrase) => phrase.topic === topic);

  function addReport(text, { topic, state, keepsEarlierReport }) {
    if (hasTopic(topic) && !keepsEarlierReport) {
      phrases = phrases.filter((phrase) => phrase.topic !== topic);
      if (heardStateByTopic[topic] === state) return;
    }
    phrases.push({ text, topic, state, attemptCount: 0 });
  }

  function addEvent(event) {
    const report = REPORT_BY_EVENT_KIND[event.kind];
    if (report) {
      addReport(getPhrase(event), report);
    } else if (event.kind === 'split') {
      phrases.push({ text: getPhrase(event), topic: 'split', attemptCount: 0 });
    }
  }

  /** Discards muted splits and returns the phrase to speak now, if any. */
  function selectNext({ voiceOn, splitsOn }, runStatus) {
    if (!splitsOn) phrases = phrases.filter((phrase) => phrase.topic !== 'split');
    const candidates = phrases.filter((phrase) => voiceOn || !phrase.state);
    // A pace cue comes last: it is about the present, and "Resumed" must precede it.
    return (
      candidates.find(({ topic }) => topic !== 'pace') ??
      candidates.find(({ state }) => state === runStatus)
    );
  }

  function markStarted(phrase) {
    phrases = phrases.filter((other) => other !== phrase);
    phrase.attemptCount += 1;
    if (phrase.state) heardStateByTopic[phrase.topic] = phrase.state;
  }

  function requeueFailed(phrase) {
    delete heardStateByTopic[phrase.topic];
    const isReplaced = phrase.state && hasTopic(phrase.topic);
    if (!isReplaced && phrase.attemptCount < MAX_ATTEMPT_COUNT) phrases.unshift(phrase);
  }

  function resetHeardStates() {
    heardStateByTopic = { ...INITIAL_STATE_BY_TOPIC };
  }

  function discardReports() {
    phrases = phrases.filter((phrase) => !phrase.state);
  }

  return {
    addEvent,
    addSample: (sample) => phrases.push({ ...sample, topic: 'sample', attemptCount: 0 }),
    selectNext,
    markStarted,
    requeueFailed,
    resetHeardStates,
    discardReports,
    isEmpty: () => phrases.length === 0,
  };
}
