import { getColumnSpan } from '#domain/rules/calendar.js';
import { daysBetween } from '#domain/rules/stays.js';
import { LAYOUT } from '@/styles/theme';

export const PHONE_WIDTHS = { nameWidth: 106, dayWidth: LAYOUT.touch };
export const WIDE_WIDTHS = { nameWidth: 172, dayWidth: 52 };

export const HEADER_HEIGHT = 50;
export const LANE_HEIGHT = LAYOUT.touch;
export const COMPACT_LANE_HEIGHT = 24;

/** The timeline scrolls this many days to either side of its anchor date. */
export const DAYS_EACH_SIDE = 730;
export const DAY_COUNT = 2 * DAYS_EACH_SIDE;

/** The first compact lane is always there, because it also holds the task dots. */
const getRowHeight = ({ laneCount, compactLaneCount }) =>
  laneCount * LANE_HEIGHT + Math.max(1, compactLaneCount) * COMPACT_LANE_HEIGHT;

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
