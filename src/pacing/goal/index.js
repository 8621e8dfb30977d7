export { MAX_DISTANCE_KM, MIN_DISTANCE_KM } from './limits.js';
export { DISTANCE_PRESETS, findDistancePreset } from './presets.js';
export { getGapOutcome, getGoalResult } from './result.js';
export {
  createTimeFields,
  editTimeField,
  EMPTY_TIME_FIELDS,
  normalizeTimeFields,
} from './timeFields.js';
export { parseDistanceKm, validateGoal } from './validation.js';
