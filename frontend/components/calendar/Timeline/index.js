import { use, useDeferredValue, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { addDays, daysBetween } from '#domain/rules/stays.js';
import { ClearanceContext } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { DAY_COUNT, DAYS_EACH_SIDE, measureRows } from '../geometry';
import { TimelineScroller } from '../TimelineScroller';
import ApartmentName from './ApartmentName';
import { DayColumn, DayHeading } from './Day';
import FreeDays from './FreeDays';
import MonthButton from './MonthButton';
import OlderStays from './OlderStays';
import TimelineRow from './TimelineRow';
import { IdleScrollXContext, useIdleScrollX } from './useIdleScrollX';
import { useVisibleRange } from './useVisibleRange';

const SCROLL_END_DELAY_MS = 200;

const listDates = (firstDate, lastDate) =>
  Array.from({ length: daysBetween(firstDate, lastDate) + 1 }, (_, index) => addDays(firstDate, index));

/**
 * The grid of `rows` and days. It opens with `anchorDate` in its second column, and `ref.scrollToAnchor()` returns
 * there. Remount it to change `widths`.
 */
export default function Timeline({ ref, rows, anchorDate, today, widths, footer, onPressMonth, refresh }) {
  const { nameWidth, dayWidth } = widths;
  const scroller = useRef(null);
  const clearance = use(ClearanceContext);
  const axis = useMemo(
    () => ({ ...widths, originDate: addDays(anchorDate, -DAYS_EACH_SIDE) }),
    [widths, anchorDate],
  );
  const anchorX = (DAYS_EACH_SIDE - 1) * dayWidth;
  useImperativeHandle(ref, () => ({ scrollToAnchor: () => scroller.current.scrollToX(anchorX) }));

  const { month, firstDate, lastDate, top, bottom, onScrollX, onScrollY } = useVisibleRange(axis, anchorX);
  const dates = useMemo(() => listDates(firstDate, lastDate), [firstDate, lastDate]);
  const { frames, totalHeight } = useMemo(() => measureRows(rows), [rows]);
  const visibleFrames = useMemo(
    () => frames.filter((frame) => frame.top + frame.height > top && frame.top < bottom),
    [frames, top, bottom],
  );
  // Free days are invisible targets, so they render after the bars, once scrolling has stopped.
  const deferredDates = useDeferredValue(useDebouncedValue(dates, SCROLL_END_DELAY_MS), []);
  const deferredFrames = useDeferredValue(useDebouncedValue(visibleFrames, SCROLL_END_DELAY_MS));

  const [idleScrollX, reportScrollX] = useIdleScrollX(anchorX, SCROLL_END_DELAY_MS);

  function handleScrollX(x) {
    onScrollX(x);
    reportScrollX(x);
  }

  return (
    <IdleScrollXContext value={idleScrollX}>
      <TimelineScroller
        ref={scroller}
        nameWidth={nameWidth}
        bodyWidth={DAY_COUNT * dayWidth}
        bodyHeight={totalHeight}
        initialX={anchorX}
        onScrollX={handleScrollX}
        onScrollY={onScrollY}
        corner={<MonthButton month={month} onPress={onPressMonth} />}
        dates={dates.map((date) => (
          <DayHeading key={date} date={date} isToday={date === today} axis={axis} />
        ))}
        names={visibleFrames.map((frame) => (
          <ApartmentName key={frame.row.apartment.id} {...frame} today={today} />
        ))}
        footer={<View style={{ paddingBottom: clearance }}>{footer}</View>}
        {...refresh}
      >
        {dates.map((date) => (
          <DayColumn key={date} date={date} isToday={date === today} axis={axis} />
        ))}
        {deferredFrames.map((frame) => (
          <FreeDays key={frame.row.apartment.id} {...frame} dates={deferredDates} axis={axis} />
        ))}
        {visibleFrames.map((frame) => (
          <TimelineRow
            key={frame.row.apartment.id}
            {...frame}
            firstDate={firstDate}
            lastDate={lastDate}
            axis={axis}
          />
        ))}
      </TimelineScroller>
      <OlderStays firstDate={firstDate} lastDate={lastDate} today={today} />
    </IdleScrollXContext>
  );
}
