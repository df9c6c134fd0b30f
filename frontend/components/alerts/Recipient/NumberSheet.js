import * as z from 'zod';
import { phone } from '#domain/records/fields.js';
import FormField from '@/components/forms/FormField';
import FormProblem from '@/components/forms/FormProblem';
import PhoneField from '@/components/forms/PhoneField';
import { Sheet } from '@/components/modals';
import { Button } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useMayDiscard } from '@/hooks/useLeaveGuard';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

const schema = z.object({ phone });

export default function NumberSheet({ member, onSaved, onClose }) {
  const writes = useWrites();
  const mayDiscard = useMayDiscard();
  const form = useServerForm({
    schema,
    initial: { phone: member.phone ?? '' },
    onSubmit: (values) => writes.edit('members', member.id, values),
  });

  async function save() {
    if (!(await form.submit())) return;
    onSaved();
    onClose();
  }

  return (
    <Sheet
      open
      onClose={async () => (!form.dirty || (await mayDiscard())) && onClose()}
      icon="chatbox"
      tone="amber"
      title={t('Alerts by SMS')}
      subtitle={member.displayName}
      footer={<Button label={t('Save')} busy={form.busy} onPress={save} />}
    >
      <FormProblem form={form} />
      <FormField form={form} name="phone" as={PhoneField} label={t('Mobile number')} />
    </Sheet>
  );
}
