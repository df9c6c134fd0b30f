import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { addDays } from '#domain/rules/stays.js';
import { DAY_COUNT } from '../geometry';

// The range moves in steps, so that most scroll events render nothing, and reaches a step beyond each edge.
const COLUMN_STEP = 7;
const VERTICAL_STEP = 140;

/**
 * The dates and the vertical band (`top`, `bottom`) to render for the scroll offsets that it is told, and the
 * `month` at the leading edge. The window's size is an upper bound of the timeline's.
 */
export function useVisibleRange({ originDate, dayWidth, nameWidth }, initialX) {
  const { width, height } = useWindowDimensions();
  const getColumnStep = (x) => Math.floor(x / dayWidth / COLUMN_STEP);
  const getMonth = (x) => addDays(originDate, Math.round(x / dayWidth) + 1).slice(0, 'YYYY-MM'.length);
  const [columnStep, setColumnStep] = useState(() => getColumnStep(initialX));
  const [month, setMonth] = useState(() => getMonth(initialX));
  const [verticalStep, setVerticalStep] = useState(0);

  const firstColumn = Math.max(0, (columnStep - 1) * COLUMN_STEP);
  const visibleColumnCount = Math.ceil((width - nameWidth) / dayWidth);
  const lastColumn = Math.min(DAY_COUNT - 1, (columnStep + 2) * COLUMN_STEP + visibleColumnCount);

  return {
    month,
    firstDate: addDays(originDate, firstColumn),
    lastDate: addDays(originDate, lastColumn),
    top: (verticalStep - 2) * VERTICAL_STEP,
    bottom: (verticalStep + 1) * VERTICAL_STEP + height,
    onScrollX(x) {
      setColumnStep(getColumnStep(x));
      setMonth(getMonth(x));
    },
    onScrollY: (y) => setVerticalStep(Math.floor(y / VERTICAL_STEP)),
  };
}
