export { parseCheckpoint, rebuildPacingState } from './checkpoint.js';
export { applyFinish, applyInterruption, applyPause, applyResume, applyTick } from './commands.js';
export { PACE_TOLERANCE_SEC_PER_KM } from './cues.js';
export { PACE_EVENT_KINDS } from './events.js';
export { applyFixes } from './fixes.js';
export { getLiveMetrics, getTotals } from './metrics.js';
export { createPacingState } from './state.js';
