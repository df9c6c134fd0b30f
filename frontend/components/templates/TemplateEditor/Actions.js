import { useNavigation } from '@react-navigation/native';
import { Button, Stack } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';

export default function Actions({ template: { id, name }, form }) {
  const navigation = useNavigation();
  const writes = useWrites();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function remove() {
    const agreed = await confirm({
      title: t('Delete “{{name}}”?', { name }),
      body: t(
        'Its texts and its queued messages are removed. Messages that already went stay in their threads.',
      ),
      confirmLabel: t('Delete'),
      tone: 'red',
      icon: 'trash-outline',
    });
    if (!agreed) return;
    // Unsaved changes go with it, with no second question.
    form.reset();
    if (await attempt(writes.remove('templates', id), t('Template deleted'))) navigation.goBack();
  }

  return (
    <Stack row>
      <Button
        grow
        variant="secondary"
        icon="copy-outline"
        label={t('Duplicate')}
        onPress={() => navigation.replace('template', { copyOf: id })}
      />
      <Button grow variant="danger" icon="trash-outline" label={t('Delete')} onPress={remove} />
    </Stack>
  );
}
