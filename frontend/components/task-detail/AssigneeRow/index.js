import { useState } from 'react';
import AssigneeSheet from '@/components/tasks/AssigneeSheet';
import { Avatar, IconTile, Row, RowGroup } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

/** For hosts: shows and changes who a task is assigned to. */
export default function AssigneeRow({ task }) {
  const assignee = useRecord('members', task.assigneeId);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          leading={
            assignee ? (
              <Avatar name={assignee.displayName} size={40} />
            ) : (
              <IconTile icon="person-add-outline" tone="amber" />
            )
          }
          title={assignee?.displayName ?? t('Unassigned')}
          detail={assignee ? t('Assigned to this task') : t('Choose who does it')}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <AssigneeSheet tasks={[task]} open={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
