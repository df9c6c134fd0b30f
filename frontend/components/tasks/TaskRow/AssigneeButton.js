import { useState } from 'react';
import { View } from 'react-native';
import { getFirstName } from '#domain/rules/first-name.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { Avatar, Icon, Tappable, Text } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import AssigneeSheet from '../AssigneeSheet';
import styles, { AVATAR_SIZE } from './styles';

function MemberBadge({ member }) {
  return (
    <>
      <Avatar name={member.displayName} size={AVATAR_SIZE} />
      <Text variant="caption" lines={1}>
        {getFirstName(member.displayName)}
      </Text>
    </>
  );
}

function UnassignedBadge() {
  return (
    <>
      <View style={styles.emptyAvatar}>
        <Icon name="person-add-outline" tone="amber" size={15} />
      </View>
      <Text variant="tag" tone="amber" lines={1}>
        {t('Assign')}
      </Text>
    </>
  );
}

/** Who has a task, or who finished it. While the task is open, a press opens the AssigneeSheet. */
export default function AssigneeButton({ task }) {
  const member = useRecord('members', task.finishedBy ?? task.assigneeId);
  const [isAssigning, setIsAssigning] = useState(false);
  const label = member ? t('Assigned to {{name}}', { name: member.displayName }) : t('Assign');

  return (
    <>
      {isTaskOpen(task) ? (
        <Tappable label={label} style={styles.assignee} onPress={() => setIsAssigning(true)}>
          {member ? <MemberBadge member={member} /> : <UnassignedBadge />}
        </Tappable>
      ) : (
        <View style={styles.assignee}>{member && <MemberBadge member={member} />}</View>
      )}
      {isAssigning && <AssigneeSheet open tasks={[task]} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
