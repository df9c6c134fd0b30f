import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { canBeAssigned, isTaskOpen } from '#domain/rules/tasks.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Avatar, SelectField, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import { selectTasksOfAssignee } from '@/store/selectors/tasks';
import { selectSortedMembers } from '@/store/selectors/team';
import { ROLES } from '../labels';

const NO_ASSIGNEE = '';
const schema = z.object({ assigneeId: z.string() });

function AssigneeField({ form, member, openTasks }) {
  const assigneeId = useWatch({ control: form.control, name: 'assigneeId' });
  const countAssignable = (candidate) =>
    openTasks.filter((task) => canBeAssigned(candidate, task.apartmentId)).length;
  const candidates = useSelector(selectSortedMembers).filter(
    (candidate) => candidate.id !== member.id && countAssignable(candidate) > 0,
  );
  const assignee = candidates.find(({ id }) => id === assigneeId);
  const unassignableCount = assignee ? openTasks.length - countAssignable(assignee) : 0;
  const options = [
    {
      value: NO_ASSIGNEE,
      label: t('Nobody'),
      detail: t('Leave them unassigned'),
      leading: <Avatar tone="grey" size={40} />,
    },
    ...candidates.map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: t(ROLES[role].label),
      leading: <Avatar name={displayName} size={40} />,
    })),
  ];

  return (
    <FormField
      form={form}
      name="assigneeId"
      as={SelectField}
      icon="person-outline"
      label={t('Hand {{count}} open tasks to', {
        count: openTasks.length,
        defaultValue_one: 'Hand 1 open task to',
      })}
      options={options}
      hint={
        unassignableCount > 0
          ? t('{{count}} tasks are outside this person’s apartments, and will be unassigned.', {
              count: unassignableCount,
              defaultValue_one: '1 task is outside this person’s apartments, and will be unassigned.',
            })
          : undefined
      }
    />
  );
}

/** Confirms revoking a member or withdrawing their invite, and asks who takes their open tasks. */
export default function RevokeSheet({ member, onClose }) {
  const writes = useWrites();
  const openTasks = useSelector((state) => selectTasksOfAssignee(state, member.id)).filter(isTaskOpen);
  const isInvite = member.status === 'invited';
  const form = useServerForm({
    schema,
    initial: { assigneeId: NO_ASSIGNEE },
    onSubmit: ({ assigneeId }) =>
      writes.act('members', member.id, 'revoke', { assigneeId: assigneeId || null }),
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      icon="person-remove-outline"
      tone="red"
      title={isInvite ? t('Withdraw the invite?') : t('Revoke access?')}
      subtitle={member.displayName}
      submitLabel={isInvite ? t('Withdraw invite') : t('Revoke access')}
      submitVariant="danger"
    >
      <Text tone="soft">
        {isInvite
          ? t('The invite stops working at once. You can invite them again later.')
          : t(
              'They are signed out at once, and your workspace leaves their devices as soon as those are online. Their notes, photos and finished tasks stay.',
            )}
      </Text>
      {openTasks.length > 0 && <AssigneeField form={form} member={member} openTasks={openTasks} />}
    </FormSheet>
  );
}
