import { useNavigation } from '@react-navigation/native';
import { Button, Card, IconTile, Stack, Text } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useRecord, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { closeIssue } from '../closeIssue';
import { EXTRA_CLEAN_REASONS } from '../labels';

function FollowUpCard({ icon, tone, title, body, action, dismissAction }) {
  return (
    <Card tone={tone}>
      <Stack row align="start">
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text tone="soft" userText selectable>
            {body}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="xs">
        <Button variant="secondary" {...action} />
        <Button variant="text" small {...dismissAction} />
      </Stack>
    </Card>
  );
}

function OpenIssue({ task }) {
  const navigation = useNavigation();
  const writes = useWrites();
  const reporter = useRecord('members', task.issueReportedBy);
  return (
    <FollowUpCard
      icon="warning-outline"
      tone="red"
      title={reporter ? t('{{name}} reported an issue', { name: reporter.displayName }) : t('Issue')}
      body={task.issueText || t('No details were given.')}
      action={{
        icon: 'construct-outline',
        label: t('Create maintenance task'),
        onPress: () => navigation.navigate('task-form', { issueTaskId: task.id }),
      }}
      dismissAction={{ label: t('Mark resolved'), onPress: () => closeIssue(writes, task) }}
    />
  );
}

function ExtraCleanOffer({ task }) {
  const writes = useWrites();
  const toast = useToast();
  const cleared = { extraCleanReason: null };

  function addClean() {
    writes.act('tasks', task.id, 'add-clean', {}, { shown: cleared, changesOthers: true });
    toast(t('Clean added'));
  }

  return (
    <FollowUpCard
      icon="sparkles-outline"
      tone="amber"
      title={t('Another clean may be needed')}
      body={t(EXTRA_CLEAN_REASONS[task.extraCleanReason])}
      action={{ icon: 'add', label: t('Add a clean'), onPress: addClean }}
      dismissAction={{ label: t('Not needed'), onPress: () => writes.edit('tasks', task.id, cleared) }}
    />
  );
}

/** The decisions that a task needs from a host. Providers see nothing. */
export default function TaskFollowUp({ task }) {
  if (!useRights().host) return null;
  return (
    <>
      {task.issueOpen && <OpenIssue task={task} />}
      {Boolean(task.extraCleanReason) && <ExtraCleanOffer task={task} />}
    </>
  );
}
