import { useState } from 'react';
import { ascending, descending } from '#domain/rules/order.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { useEditPart } from '@/components/apartments/useEditPart';
import { Button, Row, RowGroup, Section, Text } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecord, useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import TaskRow from '../TaskRow';
import { translateChecklistStep } from '../labels';

const PAGE_SIZE = 5;

function PagedTasks({ tasks }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {tasks.slice(0, visibleCount).map((task) => (
          <TaskRow key={task.id} task={task} showsDate omitsApartment />
        ))}
      </RowGroup>
      {tasks.length > visibleCount && (
        <Button
          variant="text"
          label={t('Show more')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** An apartment's default cleaner, checklist and tasks, for hosts. */
export default function CleaningPanel({ apartment }) {
  const open = useOpen();
  const editPart = useEditPart(apartment);
  const cleaner = useRecord('members', apartment.defaultCleanerId);
  const tasks = useRecordsBy('tasks', 'apartmentId', apartment.id);
  const openTasks = tasks.filter(isTaskOpen).sort(ascending('dueAt'));
  const doneTasks = tasks.filter(({ status }) => status === 'done').sort(descending('dueAt'));
  const addAction = { label: t('Add task'), onPress: () => open('task-form', { apartmentId: apartment.id }) };

  return (
    <>
      <Section title={t('After every check-out')}>
        <RowGroup>
          <Row
            icon="person-outline"
            tone={cleaner ? 'emerald' : 'amber'}
            title={t('Default cleaner')}
            detail={cleaner?.displayName ?? t('Nobody yet, so cleans start unassigned')}
            onPress={() => editPart('cleaning')}
          />
          <Row
            icon="list"
            tone="cyan"
            title={t('Checklist')}
            detail={
              dotted(...apartment.cleaningChecklist.map(translateChecklistStep)) ||
              t('Add the steps of a clean')
            }
            onPress={() => editPart('cleaning')}
          />
        </RowGroup>
      </Section>
      <Section title={t('To do')} action={apartment.archived ? undefined : addAction}>
        {openTasks.length > 0 ? (
          <PagedTasks tasks={openTasks} />
        ) : (
          <Text variant="detail">{t('Nothing to do. The next check-out will add its clean here.')}</Text>
        )}
      </Section>
      {doneTasks.length > 0 && (
        <Section title={t('Recently done')}>
          <PagedTasks tasks={doneTasks} />
        </Section>
      )}
    </>
  );
}
