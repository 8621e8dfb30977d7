// Replaces both expo-location and expo-task-manager, with the behaviour of their native modules.

const taskExecutors = new Map();
const registeredTasks = new Map();

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { Fitness: 3 };

export const hasServicesEnabledAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const getBackgroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const requestBackgroundPermissionsAsync = jest.fn();

export function defineTask(taskName, executor) {
  taskExecutors.set(taskName, executor);
}

export async function startLocationUpdatesAsync(taskName, options) {
  registeredTasks.set(taskName, options);
}

export async function hasStartedLocationUpdatesAsync(taskName) {
  return registeredTasks.has(taskName);
}

export async function stopLocationUpdatesAsync(taskName) {
  if (!registeredTasks.delete(taskName)) throw new Error(`Task "${taskName}" is not registered.`);
}

/** The options of each registered task. */
export function getRegisteredOptions() {
  return [...registeredTasks.values()];
}

/** Runs the registered task as the operating system does, and resolves when it ends. */
export function executeTask({ data, error = null }) {
  const [taskName] = registeredTasks.keys();
  if (!taskExecutors.has(taskName)) throw new Error('No task is both registered and defined.');
  return taskExecutors.get(taskName)({ data, error });
}

export function deliverFixes(fixes) {
  const locations = fixes.map(({ t, lat, lon, accuracyM, speedMps }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps },
  }));
  return executeTask({ data: { locations } });
}

/** Services on, precise location always allowed, no task. */
export function resetLocationMock() {
  taskExecutors.clear();
  registeredTasks.clear();
  hasServicesEnabledAsync.mockReset().mockResolvedValue(true);
  [
    getForegroundPermissionsAsync,
    getBackgroundPermissionsAsync,
    requestForegroundPermissionsAsync,
    requestBackgroundPermissionsAsync,
  ].forEach((permissionCall) =>
    permissionCall
      .mockReset()
      .mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true }),
  );
}
