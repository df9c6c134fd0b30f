import { Notice, Section } from '@/components/ui';
import { defineText, t } from '@/locales';
import WebhookDetails from '../WebhookDetails';

const WEBHOOK_HOW = {
  messenger: defineText(
    'In your Meta app, open WhatsApp → Configuration. Paste these two under Webhook and choose Verify and save. Then subscribe to “messages” and “message_template_status_update”.',
  ),
  sms: defineText(
    'In your gateway, open the number’s messaging settings. Paste this as the webhook for “A message comes in”, by POST. Without it, replies take up to five minutes.',
  ),
};

const ONE_WAY = {
  sms: defineText('Guests can’t answer a sender that is a name. Use a number to get replies.'),
  email: defineText(
    'Replies stay in your mailbox. To see them in Innlet, change the details and add the receiving server.',
  ),
};

/** How guests' answers get back to Innlet on a connected channel, where a host has something to do or know. */
export default function Replies({ sender }) {
  const { kind, connection } = sender;
  if (!connection.readsReplies) return <Notice tone="amber">{t(ONE_WAY[kind])}</Notice>;
  if (!WEBHOOK_HOW[kind]) return null;
  return (
    <Section title={connection.awaitsWebhook ? t('Last step: let replies in') : t('Let replies in')}>
      <WebhookDetails sender={sender} instructions={t(WEBHOOK_HOW[kind])} />
    </Section>
  );
}
