export const MIN_DISTANCE_KM = 0.1;
export const MAX_DISTANCE_KM = 100;
export const MIN_PACE_SEC_PER_KM = 150;
export const MAX_PACE_SEC_PER_KM = 1200;
