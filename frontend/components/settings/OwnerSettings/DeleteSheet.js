import { createDeletionSchema } from '#domain/records/workspaces.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/FeedbackContext';
import { useServer } from '@/contexts/WorkspaceContext';
import { useWorkspace } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

export default function DeleteSheet({ onClose }) {
  const workspace = useWorkspace();
  const account = useAccount();
  const { request } = useServer();
  const toast = useToast();
  const { id, name } = workspace;

  const form = useServerForm({
    schema: createDeletionSchema(workspace),
    initial: { name: '' },
    async onSubmit(params) {
      await request({ method: 'delete', url: `/workspaces/${id}`, params });
      await account.signOut();
      toast(t('{{name}} has been deleted', { name }));
    },
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      icon="trash-outline"
      tone="red"
      title={t('Delete {{name}}?', { name })}
      subtitle={t('This cannot be undone')}
      submitLabel={t('Delete for good')}
      submitVariant="danger"
    >
      <Text tone="soft">
        {t(
          'Every apartment, booking, message, task, photo and document is deleted, and your team is signed out. Scheduled messages stop, and guests’ links no longer open.',
        )}
      </Text>
      <Text variant="detail">
        {t('Your listings and bookings on Airbnb and Booking.com stay as they are.')}
      </Text>
      <FormField
        form={form}
        name="name"
        label={t('Type “{{name}}” to confirm', { name })}
        autoCorrect={false}
        autoComplete="off"
      />
    </FormSheet>
  );
}
