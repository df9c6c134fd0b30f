import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { addDays } from '#domain/rules/stays.js';
import { DAY_COUNT } from '../geometry';

// The range moves in steps, so that most scroll events render nothing and the others render little.
const VERTICAL_STEP = 70;
const OVERSCAN_COLUMNS = 6;
// Below the viewport, the height of the screen's header serves as the overscan.
const OVERSCAN_ABOVE = 210;

/**
 * The dates and the vertical band (`top`, `bottom`) to render for the reported scroll offsets, and the
 * `month` of the second visible column. The window's size is an upper bound of the timeline's.
 */
export function useVisibleRange({ originDate, dayWidth, nameWidth }, initialX) {
  const { width, height } = useWindowDimensions();
  const [leadingColumn, setLeadingColumn] = useState(initialX / dayWidth);
  const [steppedY, setSteppedY] = useState(0);

  const firstColumn = Math.max(0, leadingColumn - OVERSCAN_COLUMNS);
  const visibleColumnCount = Math.ceil((width - nameWidth) / dayWidth);
  const lastColumn = Math.min(DAY_COUNT - 1, leadingColumn + visibleColumnCount + OVERSCAN_COLUMNS);

  return {
    month: addDays(originDate, leadingColumn + 1).slice(0, 'YYYY-MM'.length),
    firstDate: addDays(originDate, firstColumn),
    lastDate: addDays(originDate, lastColumn),
    top: steppedY - OVERSCAN_ABOVE,
    bottom: steppedY + height,
    onScrollX: (x) => setLeadingColumn(Math.round(x / dayWidth)),
    onScrollY: (y) => setSteppedY(Math.floor(y / VERTICAL_STEP) * VERTICAL_STEP),
  };
}
