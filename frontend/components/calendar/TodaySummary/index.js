import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import BookingRow from '@/components/bookings/BookingRow';
import { getGuestName } from '@/components/bookings/labels';
import { Sheet } from '@/components/modals';
import TaskRow from '@/components/tasks/TaskRow';
import { EmptyState, List, RowGroup, Stack } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { defineText, t } from '@/locales';
import { formatDate } from '@/locales/format';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { selectDayOverview, selectUnreadyArrivalCount } from '@/store/selectors/calendar';
import ArrivalStatus from './ArrivalStatus';
import SummaryTile from './SummaryTile';

// A longer sheet is virtualised.
const MAX_PLAIN_ROWS = 8;

const GROUPS = {
  arrivals: {
    title: defineText('Arrivals'),
    icon: 'log-in-outline',
    tone: 'emerald',
    emptyTitle: defineText('Nobody arrives today'),
  },
  departures: {
    title: defineText('Departures'),
    icon: 'log-out-outline',
    tone: 'blue',
    emptyTitle: defineText('Nobody leaves today'),
  },
  cleans: {
    title: defineText('Cleans'),
    icon: 'sparkles-outline',
    tone: 'amber',
    emptyTitle: defineText('Nothing to clean today'),
  },
};

function GroupSheet({ groupName, records, today, onClose }) {
  const open = useOpen();
  const { title, icon, tone, emptyTitle } = GROUPS[groupName];
  const isLong = records.length > MAX_PLAIN_ROWS;
  // A long sheet has a fixed height, so it can open before its rows are rendered.
  const deferredRecords = useDeferredValue(records, []);

  function renderRow({ item }) {
    const openRecord = (screen) => {
      onClose();
      open(screen, { id: item.id });
    };
    if (groupName === 'cleans')
      return <TaskRow key={item.id} task={item} onPress={() => openRecord('task')} />;
    return (
      <BookingRow key={item.id} booking={item} chevron trailing={null} onPress={() => openRecord('booking')}>
        {groupName === 'arrivals' && <ArrivalStatus booking={item} />}
      </BookingRow>
    );
  }

  function renderBody() {
    if (records.length === 0) return <EmptyState icon={icon} tone="grey" title={t(emptyTitle)} />;
    if (isLong) return <List inCard data={deferredRecords} renderItem={renderRow} />;
    return <RowGroup>{records.map((item) => renderRow({ item }))}</RowGroup>;
  }

  return (
    <Sheet
      open
      onClose={onClose}
      icon={icon}
      tone={tone}
      title={t(title)}
      subtitle={formatDate(today)}
      scroll={!isLong}
    >
      {renderBody()}
    </Sheet>
  );
}

const listGuestNames = (bookings) => bookings.map(getGuestName).join(', ');

/** Today's arrivals, departures and cleans as counts. Each opens its list. */
export default function TodaySummary({ today }) {
  const overview = useSelector((state) => selectDayOverview(state, today));
  const unreadyCount = useSelector((state) => selectUnreadyArrivalCount(state, today));
  const apartmentNames = useSelector(selectApartmentNames);
  const [openGroupName, setOpenGroupName] = useState(null);
  const { arrivals, departures, cleans } = overview;
  const doneCount = cleans.filter((task) => task.status === 'done').length;
  const getTileProps = (groupName) => ({ ...GROUPS[groupName], onPress: () => setOpenGroupName(groupName) });

  return (
    <Stack row gap="sm" align="stretch">
      <SummaryTile
        {...getTileProps('arrivals')}
        value={arrivals.length}
        detail={listGuestNames(arrivals)}
        warning={unreadyCount > 0 && t('{{count}} not ready', { count: unreadyCount })}
      />
      <SummaryTile
        {...getTileProps('departures')}
        value={departures.length}
        detail={listGuestNames(departures)}
      />
      <SummaryTile
        {...getTileProps('cleans')}
        value={cleans.length > 0 ? `${doneCount}/${cleans.length}` : 0}
        detail={cleans.map((task) => apartmentNames[task.apartmentId]).join(', ')}
      />
      {openGroupName && (
        <GroupSheet
          groupName={openGroupName}
          records={overview[openGroupName]}
          today={today}
          onClose={() => setOpenGroupName(null)}
        />
      )}
    </Stack>
  );
}
