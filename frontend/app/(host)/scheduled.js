import { useState } from 'react';
import { useSelector } from 'react-redux';
import { matcherFor } from '#domain/rules/text.js';
import PauseSwitch from '@/components/scheduling/PauseSwitch';
import ScheduledRow from '@/components/scheduling/ScheduledRow';
import { dayName } from '@/components/scheduling/labels';
import { EmptyState, Header, List, Screen, SearchField, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { selectMissed, selectQueued } from '@/store/selectors/scheduling';

const under = (heading, entries) => (entries.length > 0 ? [heading, ...entries] : []);

function byDay(entries) {
  const days = {};
  for (const entry of entries) (days[entry.day] ??= []).push(entry);
  return Object.keys(days)
    .sort()
    .flatMap((day) => under({ id: day, day }, days[day]));
}

export default function ScheduledScreen() {
  const open = useOpen();
  const now = useNow();
  const today = useToday();
  const refresh = useRefresh();
  const queued = useSelector(selectQueued);
  const missed = useSelector((state) => selectMissed(state, now));
  const [search, setSearch] = useState('');

  const matches = matcherFor(search);
  const found = ({ message, booking, apartment }) =>
    matches(booking.guestName, apartment.name, message.templateName);
  const rows = [...under({ id: 'missed' }, missed.filter(found)), ...byDay(queued.filter(found))];

  const header = (
    <Header
      title={t('Scheduled')}
      subtitle={t('{{count}} messages queued', {
        count: queued.length,
        defaultValue_one: '1 message queued',
      })}
      onBack={useBack()}
    >
      {(rows.length > 0 || search !== '') && (
        <SearchField label={t('Search guests, apartments, templates')} value={search} onChange={setSearch} />
      )}
    </Header>
  );
  const empty = search ? (
    <EmptyState icon="search" tone="grey" title={t('No message matches')} body={t('Try another name.')} />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t('Nothing is scheduled')}
      body={t('Give a template a time, such as a day before check-in, and each guest’s message waits here.')}
      action={{ label: t('Open templates'), icon: 'flash-outline', onPress: () => open('templates') }}
    />
  );
  const renderItem = ({ item }) =>
    item.message ? (
      <ScheduledRow entry={item} onPress={() => open('scheduled-message', { id: item.id })} />
    ) : (
      <Section title={item.day ? dayName(item.day, today) : t('Skipped|plural')} />
    );

  return (
    <Screen scroll={false} header={header}>
      <List
        inCard
        data={rows}
        isHeading={(row) => !row.message}
        header={!search && <PauseSwitch />}
        empty={empty}
        renderItem={renderItem}
        {...refresh}
      />
    </Screen>
  );
}
