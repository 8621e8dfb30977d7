import {
  MAX_DISTANCE_KM,
  MAX_PACE_SEC_PER_KM,
  MIN_DISTANCE_KM,
  MIN_PACE_SEC_PER_KM,
} from './limits.js';
import { parseTimeFields } from './timeFields.js';

// 165 s / 1.1 km evaluates to 149.99999999999997, and exactly 150 s/km is valid.
const PACE_EPSILON = 1e-9;

/** Returns kilometres, null for blank `text`, or NaN when `text` is not a decimal number. */
export function parseDistanceKm(text) {
  const decimalText = text.normalize('NFKC').trim().replace(',', '.');
  if (decimalText === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : NaN;
}

function getDistanceError(distanceKm) {
  if (distanceKm === null) return null;
  if (Number.isNaN(distanceKm)) return 'distanceFormat';
  return distanceKm < MIN_DISTANCE_KM || distanceKm > MAX_DISTANCE_KM ? 'distanceRange' : null;
}

function getTimeError(targetSeconds) {
  if (Number.isNaN(targetSeconds)) return 'timeFormat';
  return targetSeconds === 0 ? 'timeZero' : null;
}

function getPaceError(paceSecPerKm) {
  if (paceSecPerKm === null) return null;
  if (paceSecPerKm < MIN_PACE_SEC_PER_KM - PACE_EPSILON) return 'paceTooFast';
  return paceSecPerKm > MAX_PACE_SEC_PER_KM + PACE_EPSILON ? 'paceTooSlow' : null;
}

/** Blank input is incomplete and not an error. `goal` is null until the input is valid. */
export function validateGoal({ distanceKm, timeFields }) {
  const targetSeconds = timeFields.some(Boolean) ? parseTimeFields(timeFields) : null;
  const distanceError = getDistanceError(distanceKm);
  const timeError = getTimeError(targetSeconds);
  const hasPace = distanceKm !== null && targetSeconds !== null && !distanceError && !timeError;
  const paceSecPerKm = hasPace ? targetSeconds / distanceKm : null;
  const paceError = getPaceError(paceSecPerKm);
  const goal = hasPace && !paceError ? { distanceKm, targetSeconds, paceSecPerKm } : null;
  return { goal, paceSecPerKm, distanceError, timeError, paceError };
}
