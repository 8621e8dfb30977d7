import { createAction } from '@reduxjs/toolkit';

/** Handled by every slice that "Delete all data" resets. The payload is `{ installId }`. */
export const dataDeleted = createAction('app/dataDeleted');
