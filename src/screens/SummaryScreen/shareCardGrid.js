// All lengths are pixels of the 1080×1350 image.
export const CARD_WIDTH = 1080;
export const CARD_MARGIN = 80;
export const GRID_HEIGHT = 580;
export const GRID_PADDING = 36;

const MAX_ROW_HEIGHT = 112;
const MAX_FONT_SIZE = 68;
// With fewer rows than the limit in a column, the next column is not needed yet.
const MAX_ROW_COUNTS = [8, 12, 16, 17, 19, 20];
// A row needs about this many ems for its label and time, and a bar needs one more.
const TEXT_WIDTH_EM = 4;

/** Lays out `rowCount` split rows in as few columns as keep them legible. */
export function getShareCardGrid(rowCount) {
  const fittingIndex = MAX_ROW_COUNTS.findIndex((limit, index) => rowCount <= limit * (index + 1));
  const columnCount = fittingIndex === -1 ? Math.ceil(Math.sqrt(rowCount / 3.3)) : fittingIndex + 1;
  const rowsPerColumn = Math.max(1, Math.ceil(rowCount / columnCount));
  const rowHeight = Math.min(MAX_ROW_HEIGHT, GRID_HEIGHT / rowsPerColumn);
  const columnWidth = (CARD_WIDTH - 2 * CARD_MARGIN - 2 * GRID_PADDING) / columnCount;
  const fontSize = Math.min(MAX_FONT_SIZE, rowHeight * 0.8, columnWidth / (TEXT_WIDTH_EM + 1.6));
  return { columnCount, rowsPerColumn, rowHeight, fontSize };
}
