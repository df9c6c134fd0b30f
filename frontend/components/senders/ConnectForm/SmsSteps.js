import { defineText, t } from '@/locales';
import PastedField from '../PastedField';
import Step from '../Step';
import ProviderChips, { useProvider } from './ProviderChips';

const GATEWAYS = {
  twilio: {
    label: 'Twilio',
    url: 'https://api.twilio.com/2010-04-01',
    how: defineText(
      'The Account SID and the Auth Token are on the console’s first page, under Account Info.',
    ),
  },
  other: {
    label: defineText('Other'),
    url: '',
    how: defineText('Both are on your gateway’s API page. Some call the account ID a SID or a project ID.'),
  },
};

export default function SmsSteps({ form }) {
  const gateway = GATEWAYS[useProvider(form)];
  return (
    <>
      <Step
        number={1}
        title={t('Choose your gateway')}
        how={t('Any gateway that speaks Twilio’s protocol works, also one that you host yourself.')}
      >
        <ProviderChips
          form={form}
          providers={GATEWAYS}
          onChange={(key) => form.setValue('url', GATEWAYS[key].url, { shouldValidate: key !== 'other' })}
        />
        <PastedField form={form} name="url" label={t('API address')} placeholder="https://" inputMode="url" />
      </Step>
      <Step number={2} title={t('Let Innlet use it')} how={t((gateway ?? GATEWAYS.other).how)}>
        <PastedField form={form} name="accountId" label={t('Account ID')} />
        <PastedField form={form} name="authToken" label={t('Auth token')} secret />
        <PastedField
          form={form}
          name="signingKey"
          label={t('Signing key')}
          hint={t('Only if your gateway has one apart from the token')}
          secret
        />
      </Step>
      <Step
        number={3}
        title={t('Say who it’s from')}
        how={t(
          'A number of this account, with its country code. A name of up to 11 letters works in some countries, but guests can’t answer it.',
        )}
      >
        <PastedField form={form} name="from" label={t('Sender number or name')} />
      </Step>
      <Step
        number={4}
        title={t('Let replies in')}
        how={t('Once you connect, Innlet shows an address to paste into your gateway.')}
      />
    </>
  );
}
