// The app and the server both import this directory, so it may depend only on zod.
export { isFullSplit } from './decisiveKm.js';
export { buildRecapRequest } from './request.js';
export {
  MAX_PREVIOUS_RUN_COUNT,
  modelNameSchema,
  recapRequestSchema,
  recapResponseSchema,
  recapTextSchema,
} from './schemas.js';
