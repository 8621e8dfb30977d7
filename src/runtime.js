import { createDatabase } from './database/index.js';
import { createRecorder } from './recording/index.js';
import { createStore, selectSettings } from './redux/index.js';

/**
 * Wires everything that works without a React tree. An entry point calls this at module scope,
 * because the system can launch the app only to deliver location fixes.
 */
export function createRuntime(services) {
  const { location, speech, haptics, clock, createId } = services;
  const database = createDatabase(services.openConnection);
  const recorder = createRecorder({
    database,
    location,
    speech,
    haptics,
    clock,
    createId,
    getSettings,
  });
  const { store, waitForRehydration } = createStore({ ...services, database, recorder });

  async function getSettings() {
    await waitForRehydration();
    return selectSettings(store.getState());
  }

  location.onFixes(recorder.handleFixes);
  return { store, recorder, database };
}
