import { useState } from 'react';
import { TEST_SCHEMAS } from '#domain/records/connections.js';
import EmailField from '@/components/forms/EmailField';
import FormField from '@/components/forms/FormField';
import FormProblem from '@/components/forms/FormProblem';
import PhoneField from '@/components/forms/PhoneField';
import { Button, Card, Section, Text } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { useMe, useRecord } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import { formatSender } from '../labels';
import Outcome from './Outcome';

export default function TestSend({ connection }) {
  const { kind } = connection;
  const { request, pull } = useServer();
  const me = useMe();
  const [messageId, setMessageId] = useState(null);
  const message = useRecord('messages', messageId);
  const byMail = kind === 'email';

  const form = useServerForm({
    schema: TEST_SCHEMAS[kind],
    initial: { to: byMail ? me.email : (me.phone ?? '') },
    async onSubmit(data) {
      setMessageId((await request({ method: 'post', url: `/connections/${kind}/test`, data })).id);
      await pull();
    },
  });

  return (
    <Section title={t('Try it')}>
      <Card gap="lg">
        {kind === 'messenger' && (
          <Text variant="detail" tone="soft">
            {t(
              'WhatsApp wants the guest to write first. From your own phone, send any message to {{number}}, then send the test.',
              { number: formatSender(connection) },
            )}
          </Text>
        )}
        <FormField
          form={form}
          name="to"
          as={byMail ? EmailField : PhoneField}
          label={byMail ? t('Your own address') : t('Your own number')}
        />
        <FormProblem form={form} />
        <Button
          variant="secondary"
          icon="paper-plane-outline"
          label={t('Send a test')}
          busy={form.busy}
          onPress={form.submit}
        />
        {message && <Outcome message={message} readsReplies={connection.readsReplies} />}
      </Card>
    </Section>
  );
}
