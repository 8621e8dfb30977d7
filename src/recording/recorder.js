import pLimit from 'p-limit';
import { applyFixes, applyPause, applyResume, applyTick } from '../pacing/index.js';
import { insertActiveRun, loadInterruptedRun } from './activeRun.js';
import { createSpeechQueue } from './speechQueue.js';

const TICK_INTERVAL_MS = 1000;

/**
 * Connects location fixes to the engine, the database and speech. It needs no React tree, and
 * recording and coaching need no timer. Commands run one at a time, in call order.
 */
export function createRecorder(services) {
  const { database, location, speech, haptics, clock, createId, getSettings } = services;
  const enqueue = pLimit(1);
  const speechQueue = createSpeechQueue({ speech, clock, getSettings });
  const listeners = new Set();
  let isRestored = false;
  let activeRun = null;
  let finishedRunId = null;
  let snapshot = null;
  let tickTimer = null;

  const isLive = () => activeRun !== null && !activeRun.isInterrupted();

  // A failure is ignored: if updates continue, the next fix calls this again.
  const stopUpdates = () => location.stopUpdates().catch(() => {});

  function publishSnapshot() {
    snapshot = activeRun?.getSnapshot(clock.now()) ?? null;
    listeners.forEach((listener) => listener(snapshot));
  }

  /** The timer outlives a run until its last split is spoken and the audio is released. */
  function updateTickTimer() {
    if (isLive() || speechQueue.hasPendingWork()) {
      tickTimer ??= setInterval(handleTick, TICK_INTERVAL_MS);
    } else {
      clearInterval(tickTimer);
      tickTimer = null;
    }
  }

  function handleTick() {
    if (isLive()) {
      // Skipped during a command, so that ticks cannot accumulate behind a slow write.
      if (enqueue.activeCount > 0) return;
      enqueue(() => recordStep((state) => applyTick(state, clock.now())));
    } else if (speechQueue.hasPendingWork()) {
      speechQueue.poll();
    } else {
      updateTickTimer();
    }
  }

  /** Speaks only after the write, so that a restart cannot repeat a split that was spoken. */
  async function recordStep(step) {
    if (!isLive()) return;
    const events = await activeRun.applyStep(step);
    if (events.some((event) => event.kind === 'first_fix')) haptics.playSuccess();
    publishSnapshot();
    speechQueue.announceEvents(events, snapshot.status);
  }

  async function restoreOnce() {
    if (isRestored) return;
    // A new process has no live run, so updates stop even when the database cannot be read.
    await stopUpdates();
    activeRun = await loadInterruptedRun(database);
    isRestored = true;
    publishSnapshot();
  }

  function enqueueCommand(command) {
    return enqueue(async () => {
      try {
        await restoreOnce();
        return await command();
      } finally {
        updateTickTimer();
      }
    });
  }

  async function startRun(goal) {
    if (activeRun) return;
    await location.startUpdates();
    try {
      activeRun = await insertActiveRun(database, {
        id: createId(),
        goal,
        startTimeMs: clock.now(),
      });
    } catch (error) {
      await stopUpdates();
      throw error;
    }
    finishedRunId = null;
    publishSnapshot();
    speechQueue.beginRun();
  }

  async function recordFixes(fixes) {
    if (!isLive()) return stopUpdates();
    const { autoPauseOn } = await getSettings();
    return recordStep((state) => applyFixes(state, fixes, { autoPauseOn }));
  }

  async function resumeRun() {
    if (activeRun?.isInterrupted()) {
      await location.startUpdates();
      activeRun.clearInterruption();
    }
    await recordStep((state) => applyResume(state, clock.now()));
  }

  async function endRun() {
    activeRun = null;
    speechQueue.endRun();
    await stopUpdates();
    publishSnapshot();
  }

  async function finishRun() {
    if (activeRun) {
      const events = await activeRun.finish(clock.now());
      if (isLive()) speechQueue.announceEvents(events, null);
      finishedRunId = activeRun.id;
      await endRun();
    }
    return finishedRunId;
  }

  async function discardRun() {
    if (!activeRun) return;
    await database.deleteRun(activeRun.id);
    await endRun();
  }

  return {
    restore: () => enqueueCommand(() => {}),
    start: (goal) => enqueueCommand(() => startRun(goal)),
    /** Resolves once the batch is written. The location task has no use for a rejection. */
    handleFixes: (fixes) =>
      enqueueCommand(() => recordFixes(fixes)).catch((error) =>
        console.warn(`A batch of location fixes was not recorded: ${error.message}`),
      ),
    pause: () => enqueueCommand(() => recordStep((state) => applyPause(state, clock.now()))),
    resume: () => enqueueCommand(resumeRun),
    /** Resolves to the run's id, also for a repeated call. */
    finish: () => enqueueCommand(finishRun),
    discard: () => enqueueCommand(discardRun),
    speakSample(text) {
      const completion = speechQueue.speakSample(text);
      updateTickTimer();
      return completion;
    },
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
