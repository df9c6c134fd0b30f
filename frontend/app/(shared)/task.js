import { useState } from 'react';
import { canStartTask, getDueDate, isTaskOpen } from '#domain/rules/tasks.js';
import Missing from '@/components/navigation/Missing';
import SharedNotes from '@/components/notes/SharedNotes';
import SyncNotice from '@/components/sync/SyncNotice';
import AssigneeRow from '@/components/task-detail/AssigneeRow';
import { getNoteGroups } from '@/components/task-detail/getNoteGroups';
import TaskAccess from '@/components/task-detail/TaskAccess';
import TaskActions from '@/components/task-detail/TaskActions';
import TaskChecklist from '@/components/task-detail/TaskChecklist';
import TaskComment from '@/components/task-detail/TaskComment';
import TaskPhotos from '@/components/task-detail/TaskPhotos';
import TaskStays from '@/components/task-detail/TaskStays';
import TaskSummary from '@/components/task-detail/TaskSummary';
import TaskSupplies from '@/components/task-detail/TaskSupplies';
import { useCanWorkOn, useTaskWrites } from '@/components/task-detail/useTaskWrites';
import CancelTaskButton from '@/components/tasks/CancelTaskButton';
import { getTaskTypeLabel } from '@/components/tasks/labels';
import TaskFollowUp from '@/components/tasks/TaskFollowUp';
import { Button, Card, Deferred, Header, IconButton, Notice, Screen, Section, Text } from '@/components/ui';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';

function WorkSections({ task }) {
  return (
    <>
      {task.checklistItems.length > 0 && (
        <Section title={t('Checklist')}>
          <Card>
            <TaskChecklist task={task} />
          </Card>
        </Section>
      )}
      <TaskPhotos task={task} />
    </>
  );
}

function TaskSections({ task, apartment }) {
  const rights = useRights();
  const canWork = useCanWorkOn(task);
  const { finishTask } = useTaskWrites(task);
  // Fixed on mount, so that the first tick does not move the checklist.
  const [showsAccessFirst] = useState(!rights.host && task.status === 'todo');
  return (
    <>
      {Boolean(task.instructions) && (
        <Section title={t('Instructions')}>
          <Card>
            <Text userText selectable>
              {task.instructions}
            </Text>
          </Card>
        </Section>
      )}
      {getNoteGroups(task).map(({ bookingId, title }) => (
        <SharedNotes key={bookingId} bookingIds={[bookingId]} title={title} />
      ))}
      {showsAccessFirst ? <TaskAccess apartment={apartment} /> : <WorkSections task={task} />}
      <Deferred>
        {showsAccessFirst && <WorkSections task={task} />}
        <TaskComment task={task} />
        <TaskSupplies apartment={apartment} />
        {rights.stays && <TaskStays task={task} />}
        {!showsAccessFirst && <TaskAccess apartment={apartment} />}
        {canWork && canStartTask(task) && (
          <Button variant="secondary" icon="checkmark" label={t('Mark done')} onPress={finishTask} />
        )}
        {rights.host && isTaskOpen(task) && <CancelTaskButton task={task} />}
      </Deferred>
    </>
  );
}

function TaskFooter({ task }) {
  const { host } = useRights();
  if (task.status !== 'cancelled') return <TaskActions task={task} />;
  if (host) return <CancelTaskButton task={task} />;
  return <Notice tone="grey">{t('This job is cancelled, so there is nothing to do.')}</Notice>;
}

export default function TaskScreen({ route }) {
  const { id } = route.params;
  const { task, apartment, isLoading } = useTask(id);
  const { host } = useRights();
  const open = useOpen();
  const back = useBack();
  if (!task) {
    const reassigned = {
      icon: 'people-outline',
      title: t('This job is not on your schedule'),
      body: t('Someone else has taken it, or it was given to someone else.'),
    };
    return <Missing title={t('Task')} loading={isLoading} notFound={host ? undefined : reassigned} />;
  }

  const editButton = (
    <IconButton icon="create-outline" label={t('Edit task')} onPress={() => open('task-form', { id })} />
  );
  const header = (
    <Header
      title={apartment.name}
      subtitle={dotted(getTaskTypeLabel(task.type), formatDate(getDueDate(task, apartment)))}
      onBack={back}
      actions={host && editButton}
    >
      <SyncNotice />
    </Header>
  );
  return (
    <Screen header={header} footer={<TaskFooter task={task} />}>
      <TaskSummary task={task} apartment={apartment} />
      {!host && task.issueOpen && (
        <Notice tone="amber" title={t('Open issue')}>
          {task.issueText}
        </Notice>
      )}
      <TaskFollowUp task={task} />
      {host && <AssigneeRow task={task} />}
      <TaskSections task={task} apartment={apartment} />
    </Screen>
  );
}
