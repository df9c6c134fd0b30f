import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import EmailField from '@/components/forms/EmailField';
import FormField from '@/components/forms/FormField';
import { Checkbox, Stack } from '@/components/ui';
import { t } from '@/locales';
import PastedField from '../PastedField';
import Step from '../Step';
import { MAIL_PROVIDERS } from './mailProviders';
import ProviderChips, { useProvider } from './ProviderChips';
import styles from './styles';

function Server({ form, name, label, portLabel }) {
  return (
    <Stack row align="start">
      <PastedField form={form} name={`${name}.host`} label={label} inputMode="url" grow />
      <Stack style={styles.port}>
        <PastedField form={form} name={`${name}.port`} label={portLabel} inputMode="numeric" />
      </Stack>
    </Stack>
  );
}

export default function EmailSteps({ form }) {
  const provider = MAIL_PROVIDERS[useProvider(form)] ?? MAIL_PROVIDERS.other;
  const { control, setValue } = form;
  const [readsReplies, ownSignIn] = useWatch({ control, name: ['readsReplies', 'ownSignIn'] });

  // When only the receiving server turns the sign-in down, its own fields open to say so.
  const readingRefused = Boolean(useFormState({ control }).errors.imap?.password);
  useEffect(() => {
    if (readingRefused) setValue('ownSignIn', true);
  }, [readingRefused, setValue]);

  function fillInServers(key) {
    for (const server of ['smtp', 'imap']) {
      const { host, port } = MAIL_PROVIDERS[key][server] ?? MAIL_PROVIDERS.other[server];
      setValue(`${server}.host`, host, { shouldValidate: Boolean(host) });
      setValue(`${server}.port`, port, { shouldValidate: true });
    }
    setValue('readsReplies', Boolean(MAIL_PROVIDERS[key].imap));
  }

  return (
    <>
      <Step number={1} title={t('Choose your provider')}>
        <ProviderChips form={form} providers={MAIL_PROVIDERS} onChange={fillInServers} />
      </Step>
      <Step number={2} title={t('Sign in to your mailbox')} how={t(provider.how)}>
        <FormField
          form={form}
          name="from"
          as={EmailField}
          label={t('Email address')}
          hint={t('Guests see this address')}
        />
        <PastedField form={form} name="smtp.password" label={t('Password')} icon="key-outline" secret />
      </Step>
      <Step
        number={3}
        title={t('Check the servers')}
        how={
          provider.smtp.host
            ? t('These are filled in for you.')
            : t('Your provider’s help pages list them under “SMTP and IMAP settings”.')
        }
      >
        <Server form={form} name="smtp" label={t('Sending server')} portLabel={t('SMTP port')} />
        <PastedField
          form={form}
          name="smtp.user"
          label={t('User name')}
          placeholder={t('Same as the email address')}
        />
        <FormField
          form={form}
          name="readsReplies"
          as={Checkbox}
          label={t('Bring replies into Innlet')}
          hint={t('Only mail from or about guests is kept. Nothing is marked as read, moved or deleted.')}
        />
        {readsReplies && (
          <>
            <Server form={form} name="imap" label={t('Receiving server')} portLabel={t('IMAP port')} />
            <FormField form={form} name="ownSignIn" as={Checkbox} label={t('It has a sign-in of its own')} />
          </>
        )}
        {readsReplies && ownSignIn && (
          <>
            <PastedField form={form} name="imap.user" label={t('Receiving user name')} />
            <PastedField form={form} name="imap.password" label={t('Receiving password')} secret />
          </>
        )}
      </Step>
    </>
  );
}
