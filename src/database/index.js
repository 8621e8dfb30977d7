import { createOperationQueue } from './connection.js';
import { deleteAllData, deleteRun } from './deletion.js';
import { getActiveGoal, saveGoal } from './goals.js';
import {
  countFinishedRuns,
  getActiveRun,
  getFinishedRun,
  listFinishedRuns,
  listSplits,
} from './runReads.js';
import { incrementShareCount, saveRecap, saveRun } from './runWrites.js';

/**
 * `openConnection()` resolves to an expo-sqlite database. It is opened and migrated by the first
 * call to any method; after a failure, the next call opens it again.
 */
export function createDatabase(openConnection) {
  const enqueueOperation = createOperationQueue(openConnection);
  const bindOperation = (operation) => (argument) =>
    enqueueOperation((connection) => operation(connection, argument));

  return {
    saveGoal: bindOperation(saveGoal),
    getActiveGoal: bindOperation(getActiveGoal),
    saveRun: bindOperation(saveRun),
    getActiveRun: bindOperation(getActiveRun),
    listSplits: bindOperation(listSplits),
    listFinishedRuns: bindOperation(listFinishedRuns),
    countFinishedRuns: bindOperation(countFinishedRuns),
    getFinishedRun: bindOperation(getFinishedRun),
    saveRecap: bindOperation(saveRecap),
    incrementShareCount: bindOperation(incrementShareCount),
    deleteRun: bindOperation(deleteRun),
    deleteAllData: bindOperation(deleteAllData),
  };
}
