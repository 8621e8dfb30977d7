export const DISTANCE_PRESETS = [
  { id: 'fiveK', distanceKm: 5 },
  { id: 'tenK', distanceKm: 10 },
  { id: 'half', distanceKm: 21.0975 },
  { id: 'marathon', distanceKm: 42.195 },
];

export const findDistancePreset = (distanceKm) =>
  DISTANCE_PRESETS.find((preset) => preset.distanceKm === distanceKm);
