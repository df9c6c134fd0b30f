import WebhookDetails from '@/components/senders/WebhookDetails';
import { Section } from '@/components/ui';
import { t } from '@/locales';

export default function WebhookSection({ connection: { awaitsWebhook }, sender }) {
  const instructions = awaitsWebhook
    ? t(
        'Paste this address as the webhook URL in Smoobu’s API settings. Until then, changes take up to 15 minutes to show.',
      )
    : t('Smoobu reports each change to this private address. Innlet also checks every 15 minutes.');
  return (
    <Section title={awaitsWebhook ? t('Last step: instant updates') : t('Instant updates')}>
      <WebhookDetails sender={sender} instructions={instructions} />
    </Section>
  );
}
