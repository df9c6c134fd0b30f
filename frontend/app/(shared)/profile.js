import FormScreen from '@/components/forms/FormScreen';
import TaskNoticeFields from '@/components/settings/TaskNoticeFields';
import ContactFields from '@/components/team/ContactFields';
import { useMemberForm } from '@/components/team/useMemberForm';
import { Card, Notice } from '@/components/ui';
import { useMe } from '@/hooks/useRecords';
import { t } from '@/locales';

export default function ProfileScreen() {
  const { id, email, role, displayName, phone, taskNoticeChannels } = useMe();
  const form = useMemberForm({ id, displayName, phone, taskNoticeChannels });
  return (
    <FormScreen form={form} title={t('Profile')} subtitle={email}>
      <Card gap="lg">
        <ContactFields form={form} />
      </Card>
      {role === 'owner' && <Notice>{t('Guests see this name where a template names their host.')}</Notice>}
      {role === 'provider' && <TaskNoticeFields form={form} />}
    </FormScreen>
  );
}
