import { apartments } from '#domain/records/apartments.js';
import FormScreen from '@/components/forms/FormScreen';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

/** Edits one part of an apartment. Only what was changed is sent, with what it suggested for fields still blank. */
export default function PartForm({ apartment, part: { title, Fields, suggested = {} } }) {
  const writes = useWrites();
  const forBlanks = Object.fromEntries(
    Object.entries(suggested).filter(([field]) => apartment[field] === null),
  );
  const form = useServerForm({
    schema: apartments.editSchema,
    initial: { ...apartment, ...forBlanks },
    onSubmit: (_, changed) => writes.edit('apartments', apartment.id, { ...forBlanks, ...changed }),
  });
  return (
    <FormScreen form={form} title={t(title)} subtitle={apartment.name}>
      <Fields form={form} apartment={apartment} />
    </FormScreen>
  );
}
