import FormScreen from '@/components/forms/FormScreen';
import Missing from '@/components/navigation/Missing';
import AccessFields from '@/components/team/AccessFields';
import ContactFields from '@/components/team/ContactFields';
import { useMemberForm } from '@/components/team/useMemberForm';
import { Card } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

function MemberForm({ member }) {
  // `language` is not on this form, and its stored null would fail the schema with no field to show the error.
  const form = useMemberForm({ ...member, language: undefined });
  return (
    <FormScreen form={form} title={t('Edit member')} subtitle={member.email}>
      <AccessFields form={form} />
      <Card gap="lg">
        <ContactFields form={form} />
      </Card>
    </FormScreen>
  );
}

export default function MemberFormScreen({ route }) {
  const member = useRecord('members', route.params.id);
  if (!member || member.role === 'owner') return <Missing title={t('Edit member')} />;
  return <MemberForm member={member} />;
}
