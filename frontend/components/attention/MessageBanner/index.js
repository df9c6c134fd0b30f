import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHANNEL_STYLES, formatPreview } from '@/components/messages/labels';
import { Appear, Avatar, IconButton, Row } from '@/components/ui';
import { t } from '@/locales';
import { useContactName } from '../useContactName';
import styles from './styles';
import { useNewMessage } from './useNewMessage';

function Arrival({ conversation: { id, lastMessage }, onOpen, onClose }) {
  const { top } = useSafeAreaInsets();
  const name = useContactName(id);
  const { icon, tone } = CHANNEL_STYLES[lastMessage.channel];
  const label = t('New message from {{name}}', { name });
  const swipeAway = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View role="status" style={[styles.dock, { top }]}>
      <GestureDetector gesture={swipeAway}>
        <Appear rise={-24} style={styles.card}>
          <Row
            label={label}
            lines={1}
            leading={<Avatar name={name} icon={icon} iconTone={tone} size={40} />}
            title={name}
            detail={formatPreview(lastMessage)}
            detailTone="soft"
            onPress={onOpen}
            action={
              <IconButton variant="plain" tone="muted" icon="close" label={t('Hide')} onPress={onClose} />
            }
          />
        </Appear>
      </GestureDetector>
    </View>
  );
}

/** Drops in over any screen when a guest writes. `route` is the screen in view. */
export default function MessageBanner({ route, navigation }) {
  const { conversation, dismiss } = useNewMessage(route.name === 'thread' && route.params.id);
  if (!conversation) return null;

  function openThread() {
    dismiss();
    navigation.navigate('thread', { id: conversation.id }, { pop: true });
  }
  return <Arrival key={conversation.id} conversation={conversation} onOpen={openThread} onClose={dismiss} />;
}
