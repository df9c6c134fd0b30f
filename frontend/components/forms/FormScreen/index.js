import { useNavigation } from '@react-navigation/native';
import { Button, Header, Notice, Screen } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';
import FormProblem from '../FormProblem';

/**
 * A screen that is one form, saved straight to the server. Save is in the header, clear of the keyboard, and
 * leads back unless `onSaved` leads elsewhere. Leaving with unsaved changes asks first.
 * `savesOffline` is for record types that queue, and omits the offline warning. A `notice` stays pinned below Save.
 */
export default function FormScreen({
  form,
  title,
  subtitle,
  saveLabel,
  actions,
  notice,
  onSaved,
  savesOffline,
  children,
}) {
  const navigation = useNavigation();
  const offline = useIsOffline();
  const leave = useLeaveGuard(form.dirty);
  const save = async () => (await form.submit()) && leave(onSaved);

  const header = (
    <Header
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={
        <>
          {actions}
          <Button small label={saveLabel ?? t('Save')} busy={form.busy} onPress={save} />
        </>
      }
    >
      <FormProblem form={form} />
      {notice}
      {offline && !savesOffline && !form.problem && (
        <Notice tone="amber" icon="cloud-offline-outline">
          {t('You’re offline. This can be saved once you’re connected.')}
        </Notice>
      )}
    </Header>
  );
  return <Screen header={header}>{children}</Screen>;
}
