import CopyRow from '@/components/forms/CopyRow';
import { Notice, RowGroup, Skeleton, Stack, Text } from '@/components/ui';
import { t } from '@/locales';

/** A connection's webhook address, and its verify token if it has one, under `instructions`. */
export default function WebhookDetails({ sender: { setup, unavailable, reload }, instructions }) {
  if (unavailable) {
    return (
      <Notice tone="amber" icon="cloud-offline-outline" action={{ label: t('Try again'), onPress: reload }}>
        {t('The webhook address shows once Innlet can be reached.')}
      </Notice>
    );
  }
  if (!setup?.webhookUrl) return <Skeleton rows={2} />;
  return (
    <RowGroup>
      <Stack pad="lg">
        <Text variant="detail" tone="soft">
          {instructions}
        </Text>
      </Stack>
      <CopyRow icon="link-outline" tone="blue" label={t('Webhook address')} value={setup.webhookUrl} />
      {setup.verifyToken && (
        <CopyRow icon="key-outline" tone="amber" label={t('Verify token')} value={setup.verifyToken} />
      )}
    </RowGroup>
  );
}
