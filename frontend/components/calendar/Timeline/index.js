import { use, useDeferredValue, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { addDays } from '#domain/rules/stays.js';
import { ClearanceContext } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { DAY_COUNT, DAYS_EACH_SIDE, HEADER_HEIGHT, measureRows } from '../geometry';
import { TimelineScroller } from '../TimelineScroller';
import ApartmentName from './ApartmentName';
import CleansSheet from './CleansSheet';
import { DayColumn, DayHeading } from './Day';
import FreeDays from './FreeDays';
import MonthButton from './MonthButton';
import OlderStays from './OlderStays';
import styles from './styles';
import TimelineRow from './TimelineRow';
import { IdleSpanContext, useIdleSpan } from './useIdleSpan';
import { useVisibleRange } from './useVisibleRange';

const SCROLL_END_DELAY_MS = 200;

/**
 * The grid of `rows` and days. It opens with `anchorDate` in its second column, and `ref.scrollToAnchor()` returns
 * there. Remount it to change `widths`.
 */
export default function Timeline({ ref, rows, anchorDate, today, widths, footer, onPressMonth, refresh }) {
  const { nameWidth, dayWidth } = widths;
  const scroller = useRef(null);
  // The `{ apartment, date }` whose cleans are listed in a sheet.
  const [cleanDay, setCleanDay] = useState(null);
  const clearance = use(ClearanceContext);
  const axis = useMemo(
    () => ({ ...widths, originDate: addDays(anchorDate, -DAYS_EACH_SIDE) }),
    [widths, anchorDate],
  );
  const anchorX = (DAYS_EACH_SIDE - 1) * dayWidth;
  useImperativeHandle(ref, () => ({ scrollToAnchor: () => scroller.current.scrollToX(anchorX) }));

  // The window is an upper bound of the timeline's size until that is measured.
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState(null);
  const { width, height } = measuredSize ?? windowSize;
  const viewport = { width: width - nameWidth, height: height - HEADER_HEIGHT };

  const { month, dates, visibleDates, pinnedRange, top, bottom, onScrollX, onScrollY } = useVisibleRange(
    axis,
    viewport,
    anchorX,
  );
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const { frames, totalHeight } = useMemo(() => measureRows(rows), [rows]);
  const visibleFrames = useMemo(
    () => frames.filter((frame) => frame.top + frame.height > top && frame.top < bottom),
    [frames, top, bottom],
  );
  // Free days are invisible targets, so they render after the bars, once scrolling has stopped.
  const deferredDates = useDeferredValue(useDebouncedValue(visibleDates, SCROLL_END_DELAY_MS), []);
  const deferredFrames = useDeferredValue(useDebouncedValue(visibleFrames, SCROLL_END_DELAY_MS));

  const [idleSpan, reportScrollX] = useIdleSpan(anchorX, viewport.width, SCROLL_END_DELAY_MS);

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser measures a hidden tab as empty.
    if (layout.width > 0) setMeasuredSize(layout);
  }

  function handleScrollX(x) {
    onScrollX(x);
    reportScrollX(x);
  }

  return (
    <View style={styles.timeline} onLayout={handleLayout}>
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
        <IdleSpanContext value={idleSpan}>
          {visibleFrames.map((frame) => (
            <TimelineRow
              key={frame.row.apartment.id}
              {...frame}
              firstDate={firstDate}
              lastDate={lastDate}
              pinnedRange={pinnedRange}
              axis={axis}
              onChooseClean={setCleanDay}
            />
          ))}
        </IdleSpanContext>
      </TimelineScroller>
      <OlderStays firstDate={firstDate} lastDate={lastDate} today={today} />
      {cleanDay && <CleansSheet {...cleanDay} onClose={() => setCleanDay(null)} />}
    </View>
  );
}
