import { useDeferredValue, useState } from 'react';
import PauseSwitch from '@/components/scheduling/PauseSwitch';
import ScheduledRow from '@/components/scheduling/ScheduledRow';
import { useScheduledRows } from '@/components/scheduling/useScheduledRows';
import { formatRelativeDate } from '@/components/tasks/labels';
import { EmptyState, Header, List, Screen, SearchField, Section } from '@/components/ui';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';

export default function ScheduledScreen() {
  const open = useOpen();
  const today = useToday();
  const refresh = useRefresh();
  const [search, setSearch] = useState('');
  const { rows, scheduledCount, loadMore } = useScheduledRows(useDeferredValue(search));

  const header = (
    <Header
      title={t('Scheduled')}
      subtitle={t('{{count}} messages queued', {
        count: scheduledCount,
        defaultValue_one: '1 message queued',
      })}
      onBack={useBack()}
    >
      {(scheduledCount > 0 || rows.length > 0 || search !== '') && (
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
      <Section title={item.day ? formatRelativeDate(item.day, today) : t('Skipped|plural')} />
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
        onEndReached={loadMore}
        {...refresh}
      />
    </Screen>
  );
}
