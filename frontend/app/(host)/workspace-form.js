import { workspaces } from '#domain/records/workspaces.js';
import { TimeFields } from '@/components/apartments/ArrivalFields';
import CurrencyField from '@/components/forms/CurrencyField';
import FormField from '@/components/forms/FormField';
import FormScreen from '@/components/forms/FormScreen';
import { Card, Section, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useWorkspace } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

export default function WorkspaceFormScreen() {
  const { id, name, currency, timeZone, checkInTime, checkOutTime } = useWorkspace();
  const writes = useWrites();
  const form = useServerForm({
    schema: workspaces.editSchema,
    initial: { name, currency, timeZone, checkInTime, checkOutTime },
    onSubmit: (_, changed) => writes.edit('workspaces', id, changed),
  });

  return (
    <FormScreen form={form} title={t('Name and defaults|short')} subtitle={name}>
      <Card gap="lg">
        <FormField form={form} name="name" label={t('Workspace name')} icon="business-outline" />
        <FormField
          form={form}
          name="currency"
          as={CurrencyField}
          label={t('Currency')}
          hint={t('Offered for the bookings that you add.')}
        />
      </Card>
      <Section title={t('For new apartments')}>
        <TimeFields form={form} />
        <Text variant="caption" align="center">
          {t('Existing apartments keep their own times and zone.')}
        </Text>
      </Section>
    </FormScreen>
  );
}
