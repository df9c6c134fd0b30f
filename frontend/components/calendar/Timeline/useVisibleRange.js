import { useDeferredValue, useMemo, useState } from 'react';
import { addDays } from '#domain/rules/stays.js';
import { DAY_COUNT } from '../geometry';

// The range moves in steps, so that most scroll events render nothing and the others render little.
const VERTICAL_STEP = 80;
const OVERSCAN = { columnCount: 5, height: 160 };
const NO_OVERSCAN = { columnCount: 0, height: 0 };
// Each pinned label costs a compositor layer or a native animation, so only bars near the left edge have one.
const PINNED_COLUMNS_EACH_SIDE = 2;

function listDates(originDate, firstColumn, lastColumn) {
  const start = Math.max(0, firstColumn);
  const end = Math.min(DAY_COUNT - 1, lastColumn);
  return Array.from({ length: end - start + 1 }, (_, index) => addDays(originDate, start + index));
}

/**
 * What to render for the reported scroll offsets in a viewport of `width` × `height`: the `dates`, and the rows from
 * `top` to `bottom`. `visibleDates` are the `dates` without the overscan, which follows the first render.
 * `month` is that of the second visible column, and bars in `pinnedRange` keep their label in view.
 */
export function useVisibleRange({ originDate, dayWidth }, { width, height }, initialX) {
  // Not transitions: scrolling does not wait for JavaScript, so a sliced render only leaves the grid empty for longer.
  const [firstColumn, setFirstColumn] = useState(initialX / dayWidth);
  const [steppedY, setSteppedY] = useState(0);
  const overscan = useDeferredValue(OVERSCAN, NO_OVERSCAN);
  const lastColumn = firstColumn + Math.ceil(width / dayWidth);

  // `firstColumn` is rounded, so half of the column before it may be visible.
  const visibleDates = useMemo(
    () => listDates(originDate, firstColumn - 1, lastColumn),
    [originDate, firstColumn, lastColumn],
  );
  const dates = useMemo(
    () => listDates(originDate, firstColumn - overscan.columnCount, lastColumn + overscan.columnCount),
    [originDate, firstColumn, lastColumn, overscan],
  );
  const pinnedRange = useMemo(
    () => ({
      firstDate: addDays(originDate, firstColumn - PINNED_COLUMNS_EACH_SIDE),
      lastDate: addDays(originDate, firstColumn + PINNED_COLUMNS_EACH_SIDE),
    }),
    [originDate, firstColumn],
  );

  return {
    dates,
    visibleDates,
    pinnedRange,
    month: addDays(originDate, firstColumn + 1).slice(0, 'YYYY-MM'.length),
    top: steppedY - overscan.height,
    bottom: steppedY + height + overscan.height,
    onScrollX: (x) => setFirstColumn(Math.round(x / dayWidth)),
    onScrollY: (y) => setSteppedY(Math.round(y / VERTICAL_STEP) * VERTICAL_STEP),
  };
}
