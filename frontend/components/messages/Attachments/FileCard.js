import { View } from 'react-native';
import { IconTile, Stack, Tappable, Text } from '@/components/ui';
import { t } from '@/locales';
import styles from './styles';

/** A file's row inside a bubble. `action` follows the text, and is for a card that has no `onPress`. */
export default function FileCard({
  icon,
  tone,
  title,
  detail,
  detailTone = 'soft',
  action,
  onPress,
  children,
}) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <Stack grow gap="xxs">
        <Text variant="label" lines={2}>
          {title}
        </Text>
        <Text variant="caption" tone={detailTone}>
          {detail}
        </Text>
        {children}
      </Stack>
      {action}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Tappable label={t('Open {{name}}', { name: title })} onPress={onPress} style={styles.card}>
      {content}
    </Tappable>
  );
}
