import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { addDays } from '#domain/rules/stays.js';
import { DAY_COUNT } from '../geometry';

// The range moves in steps, so that most scroll events render nothing, and reaches a step beyond each edge.
const COLUMN_STEP = 7;
const VERTICAL_STEP = 140;

/**
 * The dates and the vertical band (`top`, `bottom`) to render for the reported scroll offsets, and the
 * `month` of the second visible column. The window's size is an upper bound of the timeline's.
 */
export function useVisibleRange({ originDate, dayWidth, nameWidth }, initialX) {
  const { width, height } = useWindowDimensions();
  const [leadingColumn, setLeadingColumn] = useState(initialX / dayWidth);
  const [verticalStep, setVerticalStep] = useState(0);

  const columnStep = Math.floor(leadingColumn / COLUMN_STEP);
  const firstColumn = Math.max(0, (columnStep - 1) * COLUMN_STEP);
  const visibleColumnCount = Math.ceil((width - nameWidth) / dayWidth);
  const lastColumn = Math.min(DAY_COUNT - 1, (columnStep + 2) * COLUMN_STEP + visibleColumnCount);

  return {
    month: addDays(originDate, leadingColumn + 1).slice(0, 'YYYY-MM'.length),
    firstDate: addDays(originDate, firstColumn),
    lastDate: addDays(originDate, lastColumn),
    top: (verticalStep - 2) * VERTICAL_STEP,
    bottom: (verticalStep + 1) * VERTICAL_STEP + height,
    onScrollX: (x) => setLeadingColumn(Math.round(x / dayWidth)),
    onScrollY: (y) => setVerticalStep(Math.floor(y / VERTICAL_STEP)),
  };
}
