import { Platform, Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import StuckWrite from '@/components/sync/StuckWrite';
import { Card, Icon, IconButton, Stack, Tappable, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';
import Photo from '../Photo';
import { getPhotoLabel } from '../labels';
import styles from './styles';

function Handle({ number }) {
  const drag = useReorderableDrag();
  const grip = (
    <Icon name="reorder-two" tone="muted" size={24} label={t('Drag photo {{number}}', { number })} />
  );
  // By the time a browser reports a press, it has begun to scroll under the finger.
  return Platform.OS === 'web' ? (
    <View onPointerDown={drag} style={[styles.handle, styles.browserHandle]}>
      {grip}
    </View>
  ) : (
    <Pressable accessible={false} onPressIn={drag} style={styles.handle}>
      {grip}
    </Pressable>
  );
}

/** A gallery photo in the list that is reordered by dragging. */
export default function ArrangeRow({ photo, index, onView, onCaption, onMenu }) {
  const isDragged = useIsActive();
  const isPending = useIsOffline() && photo.waiting;
  const number = index + 1;
  return (
    <View style={styles.slot}>
      <Card flush role="listitem" tone={isDragged ? 'emerald' : undefined} style={styles.card}>
        <Stack row gap="none">
          <Handle number={number} />
          <Tappable label={getPhotoLabel(photo, index)} onPress={() => onView(photo.id)} style={styles.thumb}>
            <Photo photo={photo} />
          </Tappable>
          <Tappable
            label={t('Caption photo {{number}}', { number })}
            onPress={() => onCaption(photo)}
            style={styles.textColumn}
          >
            <Text
              variant={photo.caption ? 'strong' : 'body'}
              tone={photo.caption ? 'text' : 'muted'}
              lines={2}
            >
              {photo.caption || t('Add a caption')}
            </Text>
            {isPending ? (
              <Text variant="detail" tone="amber" lines={1}>
                {t('Waiting for connection')}
              </Text>
            ) : (
              <Text variant={index === 0 ? 'label' : 'detail'} tone={index === 0 ? 'emerald' : 'muted'}>
                {index === 0 ? t('Cover') : t('Photo {{number}}', { number })}
              </Text>
            )}
          </Tappable>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            tone="soft"
            label={t('Options for photo {{number}}', { number })}
            onPress={() => onMenu(photo.id)}
          />
        </Stack>
        {photo.refusal && (
          <View style={styles.refusal}>
            <StuckWrite record={photo} />
          </View>
        )}
      </Card>
    </View>
  );
}
