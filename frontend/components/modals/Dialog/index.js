import { ScrollView, View } from 'react-native';
import Appear from '@/components/ui/Appear';
import Button from '@/components/ui/Button';
import IconTile from '@/components/ui/IconTile';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { t } from '@/locales';
import Overlay from '../Overlay';
import styles from './styles';

/** A question and its consequence. A red `tone` marks a destructive action. Ask one with `useConfirm`. */
export default function Dialog({
  title,
  body,
  icon,
  tone = 'emerald',
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  const isDestructive = tone === 'red';
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.centre}>
        <Appear style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconTile
              icon={icon ?? (isDestructive ? 'warning-outline' : 'help-circle-outline')}
              tone={tone}
              size={64}
            />
            <Text variant="heading" role="heading" aria-level={2} align="center" style={styles.text}>
              {title}
            </Text>
            {!!body && (
              <Text tone="muted" align="center" style={styles.text}>
                {body}
              </Text>
            )}
          </ScrollView>
          <Stack gap="sm">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('Confirm')}
              onPress={onConfirm}
            />
            <Button variant="secondary" label={cancelLabel ?? t('Cancel')} onPress={onClose} />
          </Stack>
        </Appear>
      </View>
    </Overlay>
  );
}
