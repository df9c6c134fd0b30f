import * as z from 'zod';
import { phone } from '#domain/records/fields.js';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import PhoneField from '@/components/forms/PhoneField';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

const schema = z.object({ phone });

export default function NumberSheet({ member, onSaved, onClose }) {
  const writes = useWrites();
  const form = useServerForm({
    schema,
    initial: { phone: member.phone ?? '' },
    onSubmit: (values) => writes.edit('members', member.id, values).then(onSaved),
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      icon="chatbox"
      tone="amber"
      title={t('Alerts by SMS')}
      subtitle={member.displayName}
    >
      <FormField form={form} name="phone" as={PhoneField} label={t('Mobile number')} />
    </FormSheet>
  );
}
