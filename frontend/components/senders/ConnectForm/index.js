import * as z from 'zod';
import { CREDENTIAL_SCHEMAS } from '#domain/records/connections.js';
import FormProblem from '@/components/forms/FormProblem';
import { getChannelName } from '@/components/messages/labels';
import SyncNotice from '@/components/sync/SyncNotice';
import { Button, Header, Screen, Text } from '@/components/ui';
import { useLeaveGuard, useMayDiscard } from '@/hooks/useLeaveGuard';
import { useBack } from '@/hooks/useOpen';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import EmailSteps from './EmailSteps';
import { MAIL_PROVIDERS } from './mailProviders';
import MessengerSteps from './MessengerSteps';
import SmsSteps from './SmsSteps';

const NO_SIGN_IN = { user: '', password: '' };

const mailAsShown = ({ from, smtp, imap, readsReplies, ownSignIn }) => ({
  from,
  smtp,
  imap: readsReplies ? { ...imap, ...(!ownSignIn && NO_SIGN_IN) } : null,
});

const FORMS = {
  messenger: {
    Steps: MessengerSteps,
    schema: CREDENTIAL_SCHEMAS.messenger,
    blank: { phoneNumberId: '', businessAccountId: '', accessToken: '', appSecret: '' },
  },
  sms: {
    Steps: SmsSteps,
    schema: CREDENTIAL_SCHEMAS.sms,
    blank: { url: '', accountId: '', authToken: '', signingKey: '' },
  },
  email: {
    Steps: EmailSteps,
    schema: z.preprocess(mailAsShown, CREDENTIAL_SCHEMAS.email),
    blank: {
      smtp: { ...MAIL_PROVIDERS.other.smtp, ...NO_SIGN_IN },
      imap: { ...MAIL_PROVIDERS.other.imap, ...NO_SIGN_IN },
      readsReplies: true,
      ownSignIn: false,
    },
  },
};

/** The steps that connect a channel, or replace a connection's details. `onDone` leads back to that connection. */
export default function ConnectForm({ sender: { kind, connection, connect }, onDone }) {
  const { Steps, schema, blank } = FORMS[kind];
  const back = useBack();
  const mayDiscard = useMayDiscard();
  const form = useServerForm({
    schema,
    initial: { ...blank, provider: null, from: connection?.sender ?? '' },
    onSubmit: connect,
  });
  useLeaveGuard(form.dirty);

  const cancel = async () => (!form.dirty || (await mayDiscard())) && onDone();
  const submit = async () => (await form.submit()) && onDone();

  const header = (
    <Header
      title={getChannelName(kind)}
      subtitle={connection ? t('Change details') : t('Not connected')}
      onBack={connection ? cancel : back}
    >
      <SyncNotice />
      <FormProblem form={form} />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={<Button label={t('Check and connect')} busy={form.busy} onPress={submit} />}
    >
      <Steps form={form} />
      <Text variant="caption" align="center">
        {connection
          ? t('The present details stay in use until the new ones pass the check.')
          : t('These details are stored encrypted and never shown again.')}
      </Text>
    </Screen>
  );
}
