import { MAX_SPEED_MPS } from './jumpFilter.js';

const MAX_ACCURACY_M = 30;

/**
 * Copies the fields that the engine uses. Returns null when the fix has no usable timestamp.
 * A negative, missing or implausibly high speed becomes null.
 */
export function normalizeFix(fix) {
  if (!Number.isFinite(fix?.t)) return null;
  const { t, lat, lon, accuracyM, speedMps } = fix;
  const hasSpeed = Number.isFinite(speedMps) && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
  return { t: Math.round(t), lat, lon, accuracyM, speedMps: hasSpeed ? speedMps : null };
}

export function hasUsablePosition({ lat, lon, accuracyM }) {
  return (
    [lat, lon, accuracyM].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    accuracyM > 0 &&
    accuracyM <= MAX_ACCURACY_M
  );
}
