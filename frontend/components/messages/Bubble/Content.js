import { formatPhone } from '#domain/rules/phone.js';
import { Button, IconTile, Stack, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useCopy } from '@/hooks/useCopy';
import { t } from '@/locales';
import { getContentStyle } from '../labels';
import styles from './styles';

function Kind({ type, title, detail }) {
  const { label, icon, tone = 'grey', hint } = getContentStyle(type);
  const below = detail || (hint && t(hint));
  return (
    <Stack row style={styles.kind}>
      <IconTile icon={icon} tone={tone} />
      <Stack gap="none" style={styles.shrinks}>
        <Text variant="strong" selectable>
          {title || t(label)}
        </Text>
        {Boolean(below) && (
          <Text variant="detail" tone="soft" selectable>
            {below}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

function Location({ content: { name, address, latitude, longitude } }) {
  const { openMaps } = useDevice();
  const attempt = useAttempt();
  const copy = useCopy();
  const point = [latitude, longitude].map((degrees) => Number(degrees).toFixed(5)).join(', ');
  const showOnMap = () => attempt(openMaps({ latitude, longitude }));
  return (
    <>
      <Kind type="location" title={name} detail={address || point} />
      <Stack row wrap rowGap="none" style={styles.inlineActions}>
        {openMaps && (
          <Button
            variant="text"
            small
            icon="navigate-outline"
            label={t('Open in maps')}
            onPress={showOnMap}
          />
        )}
        <Button
          variant="text"
          small
          icon="copy-outline"
          label={t('Copy location')}
          onPress={() => copy(point)}
        />
      </Stack>
    </>
  );
}

const Reaction = ({ content }) => <Text>{t('Reacted with {{emoji}}', { emoji: content.emoji })}</Text>;

const NewNumber = ({ address }) => (
  <Kind type="new_number" title={address && t('New number: {{number}}', { number: formatPhone(address) })} />
);

const Other = ({ content }) => <Kind type={content.type} />;

const DRAWN_AS = { location: Location, reaction: Reaction, new_number: NewNumber };

/** What came with or instead of text. */
export default function Content({ message: { content, address } }) {
  const Drawn = DRAWN_AS[content.type] ?? Other;
  return <Drawn content={content} address={address} />;
}
