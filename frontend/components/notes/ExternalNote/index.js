import { Card, Text } from '@/components/ui';
import { t } from '@/locales';

/** The channel manager's note on `booking`, which often holds the guest's special requests. */
export default function ExternalNote({ booking }) {
  if (!booking.externalNote) return null;
  return (
    <Card gap="sm">
      <Text userText selectable>
        {booking.externalNote}
      </Text>
      <Text variant="caption">{t('From your channel manager')}</Text>
    </Card>
  );
}
