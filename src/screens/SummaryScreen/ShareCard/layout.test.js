import { getShareCardGrid, MAX_GRID_HEIGHT } from './layout.js';

const createRowCounts = (maxCount) => Array.from({ length: maxCount }, (_, index) => index + 1);

test('every row count up to 300 has a cell for each row, within the grid height', () => {
  for (const rowCount of createRowCounts(300)) {
    const { columnCount, rowsPerColumn, rowHeight } = getShareCardGrid(rowCount);
    expect(columnCount * rowsPerColumn).toBeGreaterThanOrEqual(rowCount);
    expect(Math.round(rowsPerColumn * rowHeight)).toBeLessThanOrEqual(MAX_GRID_HEIGHT);
  }
});

test('up to 101 rows, times are at least 25 px high', () => {
  const fontSizes = createRowCounts(101).map((rowCount) => getShareCardGrid(rowCount).fontSize);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(25);
});

test.each([
  [1, 1],
  [5, 1],
  [22, 2],
  [43, 3],
  [101, 6],
])('%i rows use %i columns', (rowCount, columnCount) => {
  expect(getShareCardGrid(rowCount).columnCount).toBe(columnCount);
});
