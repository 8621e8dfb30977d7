/** By location access status. */
export const LOCATION_ICONS = {
  undetermined: 'map-marker',
  granted: 'map-marker-check',
  foregroundOnly: 'cellphone-lock',
  approximate: 'map-marker-radius',
  denied: 'map-marker-off',
  servicesOff: 'crosshairs-off',
};
