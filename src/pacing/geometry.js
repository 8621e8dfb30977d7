import { getElapsedSeconds } from './timeSeries.js';

const EARTH_RADIUS_M = 6371000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance between two `{ lat, lon }` positions. */
export function getDistanceM(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Straight-line speed between two fixes, where `to.t > from.t`. */
export function getPositionSpeedMps(from, to) {
  return getDistanceM(from, to) / getElapsedSeconds(from, to);
}
