import {
  applyFinish,
  applyInterruption,
  createPacingState,
  getLiveMetrics,
  getTotals,
  PACE_EVENT_KINDS,
  parseCheckpoint,
  rebuildPacingState,
} from '../pacing/index.js';

const NO_ROWS = { points: [], splits: [], events: [] };

function appendRows(rows, { points = [], events }) {
  return {
    points: [...rows.points, ...points],
    splits: [...rows.splits, ...events.flatMap((event) => event.split ?? [])],
    events: [...rows.events, ...events.filter((event) => PACE_EVENT_KINDS.includes(event.kind))],
  };
}

function selectStoredTotals({ distanceM, movingSeconds, avgPaceSecPerKm, goalCrossingSeconds }) {
  return { distanceM, movingSeconds, avgPaceSecPerKm, goalCrossingSeconds };
}

function getEngineOptions(run) {
  return {
    startTimeMs: Date.parse(run.startedAt),
    goalPaceSecPerKm: run.goalPaceSecPerKm,
    goalDistanceM: run.goalDistanceKm * 1000,
  };
}

/** Holds the engine state of the unfinished `run`, and its rows that are not yet committed. */
function createActiveRun({ database, run, pacingState, isInterrupted }) {
  let unsavedRows = NO_ROWS;
  let hasSaveFailed = false;

  async function save() {
    const totals = getTotals(pacingState);
    await database.saveRun({
      run: {
        ...run,
        ...selectStoredTotals(totals),
        state: totals.isPaused ? 'paused' : 'recording',
      },
      checkpoint: JSON.stringify(pacingState),
      ...unsavedRows,
    });
    unsavedRows = NO_ROWS;
    hasSaveFailed = false;
  }

  /**
   * Runs `step(pacingState)` and resolves to its events once its rows are written. A step without
   * points or events writes nothing. The rows of a failed write are included in the next one.
   */
  async function applyStep(step) {
    const { state, events, points = [] } = step(pacingState);
    pacingState = state;
    if (points.length > 0 || events.length > 0) {
      unsavedRows = appendRows(unsavedRows, { points, events });
      await save().catch(() => {
        hasSaveFailed = true;
      });
    }
    return events;
  }

  /** Resolves to the last events. If the write rejects, the run is unchanged and can continue. */
  async function finish(nowMs) {
    const { events, partialSplit, totals } = applyFinish(pacingState, nowMs);
    const rows = appendRows(unsavedRows, { events });
    const lastFixTimeMs = totals.lastFixTimeMs ?? Date.parse(run.startedAt);
    // nowMs precedes the last fix when the phone's clock was set back during the run.
    const endTimeMs = isInterrupted ? lastFixTimeMs : Math.max(nowMs, lastFixTimeMs);
    await database.saveRun({
      run: {
        ...run,
        ...selectStoredTotals(totals),
        state: 'finished',
        endedAt: new Date(endTimeMs).toISOString(),
      },
      checkpoint: null,
      ...rows,
      splits: partialSplit ? [...rows.splits, partialSplit] : rows.splits,
    });
    return events;
  }

  function getSnapshot(nowMs) {
    return {
      runId: run.id,
      startedAt: run.startedAt,
      goalDistanceKm: run.goalDistanceKm,
      goalPaceSecPerKm: run.goalPaceSecPerKm,
      isInterrupted,
      hasSaveFailed,
      ...getLiveMetrics(pacingState, nowMs),
    };
  }

  return {
    id: run.id,
    isInterrupted: () => isInterrupted,
    clearInterruption() {
      isInterrupted = false;
    },
    save,
    applyStep,
    finish,
    getSnapshot,
  };
}

/** Stores a new run with a copy of the goal's values, so that editing the goal cannot change it. */
export async function insertActiveRun(database, { id, goal, startTimeMs }) {
  const run = {
    id,
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: null,
    goalDistanceKm: goal.distanceKm,
    goalPaceSecPerKm: goal.paceSecPerKm,
  };
  const pacingState = createPacingState(getEngineOptions(run));
  const activeRun = createActiveRun({ database, run, pacingState, isInterrupted: false });
  await activeRun.save();
  return activeRun;
}

/** Resolves to the run that an earlier process left unfinished, or to null. */
export async function loadInterruptedRun(database) {
  const stored = await database.getActiveRun();
  if (!stored) return null;

  const { run, checkpoint, lastFixTimeMs } = stored;
  if (lastFixTimeMs === null) {
    // The process ended while waiting for GPS, so there is nothing to resume.
    await database.deleteRun(run.id);
    return null;
  }
  const storedState =
    parseCheckpoint(checkpoint) ??
    rebuildPacingState({
      ...getEngineOptions(run),
      ...selectStoredTotals(run),
      lastFixTimeMs,
      splits: await database.listSplits(run.id),
    });
  const pacingState = applyInterruption(storedState).state;
  return createActiveRun({ database, run, pacingState, isInterrupted: true });
}
