const WHITE = '#FFFFFF';

// Android tints its themed and notification icons, so only their opacity matters.
export const PALETTES = {
  color: { lane: '#3460DC', laneOpacity: 0.85, trail: '#4FE0AE' },
  monochrome: { lane: WHITE, laneOpacity: 0.4, trail: WHITE },
};

// The track is centred on the origin, with its straights along the x axis before the tilt.
const TILT_DEGREES = -28;
const HALF_STRAIGHT = 116;
const LANE_GAP = 18;
const RUNNER_LANE = { radius: 196, width: 96 };
const ALL_LANES = [{ radius: 102, width: 56 }, RUNNER_LANE, { radius: 290, width: 56 }];
const RUNNER_RADIUS = 80;
const RUNNER_CENTER = `cx="${HALF_STRAIGHT}" cy="${RUNNER_LANE.radius}"`;
const MASK_BOUNDS = 'x="-500" y="-500" width="1000" height="1000"';

/** Anticlockwise, as on a real track: top straight, left bend, bottom straight. */
function getOpenLanePath(radius) {
  const bend = `A${radius} ${radius} 0 0 0 ${-HALF_STRAIGHT} ${radius}`;
  return `M${HALF_STRAIGHT} ${-radius} H${-HALF_STRAIGHT} ${bend} H${HALF_STRAIGHT}`;
}

function drawLane({ radius, width }) {
  const bend = `A${radius} ${radius} 0 0 0 ${HALF_STRAIGHT} ${-radius}`;
  return `<path d="${getOpenLanePath(radius)} ${bend} Z" stroke-width="${width}"/>`;
}

function drawTrack(lanes, palette) {
  return `
    <linearGradient id="fade" gradientUnits="userSpaceOnUse"
        x1="${-HALF_STRAIGHT}" x2="${HALF_STRAIGHT}">
      <stop stop-color="white"/><stop offset="1" stop-color="black"/>
    </linearGradient>
    <mask id="trailFade" maskUnits="userSpaceOnUse" ${MASK_BOUNDS}>
      <rect ${MASK_BOUNDS} fill="white"/>
      <rect x="-500" y="-500" width="1000" height="500" fill="url(#fade)"/>
    </mask>
    <mask id="runnerGap" maskUnits="userSpaceOnUse" ${MASK_BOUNDS}>
      <rect ${MASK_BOUNDS} fill="white"/>
      <circle ${RUNNER_CENTER} r="${RUNNER_RADIUS + LANE_GAP}" fill="black"/>
    </mask>
    <g transform="rotate(${TILT_DEGREES})">
      <g mask="url(#runnerGap)" fill="none">
        <g stroke="${palette.lane}" opacity="${palette.laneOpacity}">
          ${lanes.map(drawLane).join('')}
        </g>
        <path d="${getOpenLanePath(RUNNER_LANE.radius)}" stroke="${palette.trail}"
            stroke-width="${RUNNER_LANE.width}" mask="url(#trailFade)"/>
      </g>
      <circle ${RUNNER_CENTER} r="${RUNNER_RADIUS}" fill="${WHITE}"/>
    </g>`;
}

/** `coverage` is the diameter of the circle around the track, as a fraction of `sizePx`. */
export function drawTrackSvg({ sizePx, coverage, palette = PALETTES.color, hasSideLanes = true }) {
  const lanes = hasSideLanes ? ALL_LANES : [RUNNER_LANE];
  const outerLane = lanes.at(-1);
  const halfSize = (HALF_STRAIGHT + outerLane.radius + outerLane.width / 2) / coverage;
  const viewBox = [-halfSize, -halfSize, 2 * halfSize, 2 * halfSize].join(' ');
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">
    ${drawTrack(lanes, palette)}
  </svg>`;
}
