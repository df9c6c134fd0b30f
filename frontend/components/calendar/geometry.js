import { getColumnSpan } from '#domain/rules/calendar.js';
import { daysBetween } from '#domain/rules/stays.js';
import { LAYOUT } from '@/styles/theme';

export const PHONE_WIDTHS = { nameWidth: 106, dayWidth: LAYOUT.touch };
export const WIDE_WIDTHS = { nameWidth: 172, dayWidth: 52 };

export const HEADER_HEIGHT = 50;
export const LANE_HEIGHT = LAYOUT.touch;
export const COMPACT_LANE_HEIGHT = 24;

/** The space above and below a bar, inside its lane. */
export const BAR_MARGIN = 8;
/** The target of a clean's dot starts at the lower edge of the last bar, and so covers that bar's margin. */
export const DOT_TARGET_HEIGHT = LAYOUT.touch;

/** The timeline scrolls this many days to either side of its anchor date. */
export const DAYS_EACH_SIDE = 730;
export const DAY_COUNT = 2 * DAYS_EACH_SIDE;

/** The dots and the compact lanes share the space below the full lanes. */
const getRowHeight = ({ laneCount, compactLaneCount }) =>
  laneCount * LANE_HEIGHT + Math.max(DOT_TARGET_HEIGHT - BAR_MARGIN, compactLaneCount * COMPACT_LANE_HEIGHT);

/** Gives `{ row, top, height }` for each of `rows`, and their total height. */
export function measureRows(rows) {
  let totalHeight = 0;
  const frames = rows.map((row) => {
    const frame = { row, top: totalHeight, height: getRowHeight(row) };
    totalHeight += frame.height;
    return frame;
  });
  return { frames, totalHeight };
}

/** The `left` and `width` of a stay on the time axis, in points. */
export function measureStay(stay, { originDate, dayWidth }) {
  const { start, length } = getColumnSpan(stay, originDate);
  return { left: start * dayWidth, width: length * dayWidth };
}

/** The `left` and `width` of the column of `date`, in points. */
export const measureDay = (date, { originDate, dayWidth }) => ({
  left: daysBetween(originDate, date) * dayWidth,
  width: dayWidth,
});
