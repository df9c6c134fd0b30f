import { CHANNEL_MANAGER_SCHEMA } from '#domain/records/connections.js';
import FormProblem from '@/components/forms/FormProblem';
import PastedField from '@/components/senders/PastedField';
import Step from '@/components/senders/Step';
import SyncNotice from '@/components/sync/SyncNotice';
import { Button, Header, Screen, Text } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLeaveGuard, useMayDiscard } from '@/hooks/useLeaveGuard';
import { useBack } from '@/hooks/useOpen';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

/** The screen that takes Smoobu's key. Back calls `onCancel`, or leaves the route when there is none. */
export default function KeyForm({ subtitle, onSubmit, onCancel }) {
  const form = useServerForm({
    schema: CHANNEL_MANAGER_SCHEMA,
    initial: { apiKey: '', apiSecret: '' },
    onSubmit,
  });
  const back = useBack();
  const mayDiscard = useMayDiscard();
  useLeaveGuard(form.dirty);

  const cancel = async () => (!form.dirty || (await mayDiscard())) && onCancel();
  useAndroidBack(onCancel && cancel);
  const header = (
    <Header title={t('Connect Smoobu')} subtitle={subtitle} onBack={onCancel ? cancel : back}>
      <SyncNotice />
      <FormProblem form={form} />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={<Button label={t('Check and connect')} busy={form.busy} onPress={form.submit} />}
    >
      <Step
        number={1}
        title={t('Create a key in Smoobu')}
        how={t(
          'Open Advanced → API Keys and create a key that includes the Guest Data permission. Smoobu shows the secret only once.',
        )}
      />
      <Step number={2} title={t('Paste it here')}>
        <PastedField form={form} name="apiKey" label={t('API key')} />
        <PastedField
          form={form}
          name="apiSecret"
          label={t('API secret')}
          secret
          onSubmitEditing={form.submit}
        />
      </Step>
      <Text variant="caption" align="center">
        {t(
          'The key is stored encrypted. Innlet never changes your bookings, prices or availability in Smoobu.',
        )}
      </Text>
    </Screen>
  );
}
