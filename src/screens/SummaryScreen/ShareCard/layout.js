// All lengths are pixels of the 1080×1350 image.
export const CARD_WIDTH = 1080;
export const CARD_MARGIN = 80;
export const GRID_PADDING = 40;
export const MAX_GRID_HEIGHT = 580;

const GRID_WIDTH = CARD_WIDTH - 2 * (CARD_MARGIN + GRID_PADDING);
const MAX_ROW_HEIGHT = 112;
const MAX_FONT_SIZE = 68;
const FONT_SIZE_PER_ROW_HEIGHT = 0.82;
const MAX_SINGLE_COLUMN_ROW_COUNT = 8;
const MAX_BAR_COLUMN_ROW_COUNT = 16;
// Longer runs have no room for bars, and the time carries the colour.
const MAX_BAR_COLUMN_COUNT = 4;
// Without bars, this shape fills the grid's width and height about equally.
const ROWS_TO_COLUMNS_RATIO = 3.1;
const TEXT_WIDTH_EM = 4.8;
const MIN_BAR_WIDTH_EM = 1.8;

function getColumnCount(rowCount) {
  if (rowCount <= MAX_SINGLE_COLUMN_ROW_COUNT) return 1;
  const barColumnCount = Math.max(2, Math.ceil(rowCount / MAX_BAR_COLUMN_ROW_COUNT));
  if (barColumnCount <= MAX_BAR_COLUMN_COUNT) return barColumnCount;
  return Math.round(Math.sqrt(rowCount / ROWS_TO_COLUMNS_RATIO));
}

/** Lays out one or more split rows, adding columns to keep them legible. */
export function getShareCardGrid(rowCount) {
  const columnCount = getColumnCount(rowCount);
  const rowsPerColumn = Math.ceil(rowCount / columnCount);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, MAX_GRID_HEIGHT / rowsPerColumn);
  const hasBars = columnCount <= MAX_BAR_COLUMN_COUNT;
  const rowWidthEm = TEXT_WIDTH_EM + (hasBars ? MIN_BAR_WIDTH_EM : 0);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    rowHeight * FONT_SIZE_PER_ROW_HEIGHT,
    GRID_WIDTH / columnCount / rowWidthEm,
  );
  return { columnCount, rowsPerColumn, rowHeight, fontSize, hasBars };
}
