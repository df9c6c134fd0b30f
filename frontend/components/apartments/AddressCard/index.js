import { Button, Card, IconTile, Stack, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useCopy } from '@/hooks/useCopy';
import { t } from '@/locales';

export default function AddressCard({ apartment: { address, addressNotes } }) {
  const { openMaps } = useDevice();
  const attempt = useAttempt();
  const copy = useCopy();
  return (
    <Card>
      {Boolean(address) && (
        <Stack row>
          <IconTile icon="location-outline" tone="pink" />
          <Text variant="strong" grow userText selectable>
            {address}
          </Text>
        </Stack>
      )}
      {Boolean(addressNotes) && (
        <Text tone="soft" userText selectable>
          {addressNotes}
        </Text>
      )}
      {Boolean(address) && (
        <Stack row wrap gap="sm">
          {openMaps && (
            <Button
              small
              variant="secondary"
              icon="navigate-outline"
              label={t('Open in maps')}
              onPress={() => attempt(openMaps({ address }))}
            />
          )}
          <Button
            small
            variant="secondary"
            icon="copy-outline"
            label={t('Copy address')}
            onPress={() => copy(address)}
          />
        </Stack>
      )}
    </Card>
  );
}
