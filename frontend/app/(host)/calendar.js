import moment from 'moment';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import CalendarNotice from '@/components/calendar/CalendarNotice';
import { PHONE_WIDTHS, WIDE_WIDTHS } from '@/components/calendar/geometry';
import JumpSheet from '@/components/calendar/JumpSheet';
import Legend from '@/components/calendar/Legend';
import Timeline from '@/components/calendar/Timeline';
import TodaySummary from '@/components/calendar/TodaySummary';
import Toolbar from '@/components/calendar/Toolbar';
import SectionHeader from '@/components/navigation/SectionHeader';
import { EmptyState, Screen } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { formatMoment } from '@/locales/format';
import { selectCalendarRows } from '@/store/selectors/calendar';
import { LAYOUT } from '@/styles/theme';

export default function CalendarScreen() {
  const open = useOpen();
  const wide = useWide();
  const fitsLegendInToolbar = useWide(LAYOUT.threePanesFrom);
  const today = useToday();
  const refresh = useRefresh();
  const rows = useSelector(selectCalendarRows);
  const timeline = useRef(null);
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const [isJumpSheetOpen, setJumpSheetOpen] = useState(false);
  const anchorDate = chosenDate ?? today;
  const titles = { title: t('Calendar'), subtitle: formatMoment(moment.utc(today), 'dddd D MMMM') };

  function jumpToDate(date) {
    setJumpSheetOpen(false);
    setChosenDate(date === today ? null : date);
    timeline.current.scrollToAnchor();
  }

  if (rows.length === 0) {
    return (
      <Screen
        fill
        header={
          <SectionHeader {...titles}>
            <CalendarNotice />
          </SectionHeader>
        }
        {...refresh}
      >
        <EmptyState
          icon="calendar-outline"
          title={t('Your calendar starts with an apartment')}
          body={t('Each apartment gets a row here, with its stays and cleans. Its name is enough to start.')}
          action={{ label: t('Add apartment'), icon: 'add', onPress: () => open('apartment-form') }}
        />
      </Screen>
    );
  }

  const header = (
    <SectionHeader {...titles}>
      <CalendarNotice />
      <TodaySummary today={today} />
      <Toolbar onPressToday={() => jumpToDate(today)} refresh={refresh}>
        {fitsLegendInToolbar && <Legend />}
      </Toolbar>
    </SectionHeader>
  );
  return (
    <Screen fill scroll={false} header={header}>
      <Timeline
        key={wide}
        ref={timeline}
        rows={rows}
        anchorDate={anchorDate}
        today={today}
        widths={wide ? WIDE_WIDTHS : PHONE_WIDTHS}
        footer={!fitsLegendInToolbar && <Legend pad="lg" />}
        onPressMonth={() => setJumpSheetOpen(true)}
        refresh={refresh}
      />
      <JumpSheet
        open={isJumpSheetOpen}
        onClose={() => setJumpSheetOpen(false)}
        today={today}
        onJump={jumpToDate}
      />
    </Screen>
  );
}
