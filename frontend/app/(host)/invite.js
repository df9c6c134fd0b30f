import { useState } from 'react';
import { members, NO_ACCESS } from '#domain/records/members.js';
import EmailField from '@/components/forms/EmailField';
import FormField from '@/components/forms/FormField';
import FormScreen from '@/components/forms/FormScreen';
import { getInterfaceLanguageOptions } from '@/components/forms/languages';
import AccessFields from '@/components/team/AccessFields';
import ContactFields from '@/components/team/ContactFields';
import { Card, SelectField } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { currentLanguage, t } from '@/locales';

/** Invites someone new, or with an `id` a former member, whose contact details are filled in. */
export default function InviteScreen({ route }) {
  const { email = '', displayName = '', phone = '', language } = useRecord('members', route.params?.id) ?? {};
  const writes = useWrites();
  const toast = useToast();
  // One id for every attempt, so that a retry after a lost response is not refused as a duplicate.
  const [id] = useState(useDevice().newId);

  const form = useServerForm({
    schema: members.createSchema,
    initial: { ...NO_ACCESS, email, displayName, phone, language: language ?? currentLanguage() },
    async onSubmit(values) {
      await writes.create('members', { ...values, id });
      toast(t('Invite sent to {{email}}', { email: values.email }));
    },
  });

  return (
    <FormScreen form={form} title={email ? t('Invite again') : t('New member')} saveLabel={t('Send invite')}>
      <Card gap="lg">
        <FormField
          form={form}
          name="email"
          as={EmailField}
          label={t('Email')}
          hint={t('The invite works only for this address.')}
        />
        <ContactFields form={form} />
        <FormField
          form={form}
          name="language"
          as={SelectField}
          icon="language"
          label={t('Language')}
          hint={t('The invite is written in this language.')}
          options={getInterfaceLanguageOptions()}
        />
      </Card>
      <AccessFields form={form} />
    </FormScreen>
  );
}
