import { Notice } from '@/components/ui';
import { t } from '@/locales';
import PastedField from '../PastedField';
import Step from '../Step';

export default function MessengerSteps({ form }) {
  return (
    <>
      <Notice>
        {t(
          'You need a number on Meta’s WhatsApp Business Platform. One that is in use in the ordinary WhatsApp app won’t do.',
        )}
      </Notice>
      <Step
        number={1}
        title={t('Find your number')}
        how={t(
          'At developers.facebook.com, open your app, then WhatsApp → API Setup. Both IDs stand under the number.',
        )}
      >
        <PastedField
          form={form}
          name="phoneNumberId"
          label={t('Phone number ID')}
          hint={t('Not the phone number itself')}
          inputMode="numeric"
        />
        <PastedField
          form={form}
          name="businessAccountId"
          label={t('Business account ID')}
          inputMode="numeric"
        />
      </Step>
      <Step
        number={2}
        title={t('Let Innlet use it')}
        how={t(
          'In Business settings → System users, generate a token that never expires, with both WhatsApp permissions. The secret is in your app, under App settings → Basic.',
        )}
      >
        <PastedField form={form} name="accessToken" label={t('Access token')} secret />
        <PastedField form={form} name="appSecret" label={t('App secret')} secret />
      </Step>
      <Step
        number={3}
        title={t('Let replies in')}
        how={t('Once you connect, Innlet shows an address and a token to paste into your Meta app.')}
      />
    </>
  );
}
