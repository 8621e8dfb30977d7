export const START_TIME_MS = Date.UTC(2026, 0, 1);
export const METRES_PER_DEGREE = (Math.PI * 6371000) / 180;

const ORIGIN = { lat: 48, lon: 11 };

/** The position `northM` and `eastM` away from a fixed origin. */
export function getPosition({ northM = 0, eastM = 0 }) {
  const lat = ORIGIN.lat + northM / METRES_PER_DEGREE;
  const lon = ORIGIN.lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat, lon };
}

const getSpeedMps = (segment) => segment.speedMps ?? 1000 / segment.paceSecPerKm;

/**
 * Noise-free fixes for consecutive segments, each `{ seconds, speedMps }` or
 * `{ seconds, paceSecPerKm }`. The first fix is at `startTimeMs`. A segment may also set
 * `accuracyM`, or `hasSignal: false` to omit its fixes.
 *
 * `route` maps the distance covered to `{ northM, eastM }`; the default heads due north.
 * `reportSpeed` maps the true speed to the fix's `speedMps`.
 */
export function createFixes(segments, options = {}) {
  const {
    startTimeMs = START_TIME_MS,
    startDistanceM = 0,
    intervalSeconds = 1,
    route = (distanceM) => ({ northM: distanceM }),
    reportSpeed = (speedMps) => speedMps,
  } = options;
  const fixes = [];
  let fixIndex = 0;
  let segmentStartSeconds = 0;
  let segmentStartM = startDistanceM;
  for (const segment of segments) {
    const { seconds, accuracyM = 5, hasSignal = true } = segment;
    const speedMps = getSpeedMps(segment);
    for (; fixIndex * intervalSeconds <= segmentStartSeconds + seconds; fixIndex += 1) {
      if (!hasSignal) continue;
      const elapsedSeconds = fixIndex * intervalSeconds;
      fixes.push({
        t: startTimeMs + Math.round(elapsedSeconds * 1000),
        ...getPosition(route(segmentStartM + speedMps * (elapsedSeconds - segmentStartSeconds))),
        accuracyM,
        speedMps: reportSpeed(speedMps),
      });
    }
    segmentStartSeconds += seconds;
    segmentStartM += speedMps * seconds;
  }
  return fixes;
}
