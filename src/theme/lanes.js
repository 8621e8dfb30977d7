/** Radii of the track motif's lanes, as fractions of the outermost. */
export const LANE_RADII = [1, 0.85, 0.7, 0.55, 0.4];
export const ACCENT_LANE_INDEX = 2;

/** SVG stroke props for the lane at `laneIndex`, counted from the outside. */
export function getLaneStroke(colors, laneIndex, scale = 1) {
  return laneIndex === ACCENT_LANE_INDEX
    ? { stroke: colors.accent, strokeWidth: 3 * scale }
    : { stroke: colors.heroLane, strokeWidth: 1.25 * scale };
}
