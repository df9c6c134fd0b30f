import { ScrollView, View } from 'react-native';
import Appear from '@/components/ui/Appear';
import Button from '@/components/ui/Button';
import IconTile from '@/components/ui/IconTile';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { t } from '@/locales';
import Overlay from '../Overlay';
import styles from './styles';

/** A question and its consequence. A red `tone` marks a loss. Ask one with `useConfirm`. */
export default function Dialog({
  open,
  title,
  body,
  icon,
  tone = 'emerald',
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  if (!open) return null;
  const loss = tone === 'red';
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.centre}>
        <Appear style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <IconTile
              icon={icon ?? (loss ? 'warning-outline' : 'help-circle-outline')}
              tone={tone}
              size={64}
            />
            <Text variant="heading" role="heading" aria-level={2} align="center" style={styles.line}>
              {title}
            </Text>
            {!!body && (
              <Text tone="muted" align="center" style={styles.line}>
                {body}
              </Text>
            )}
          </ScrollView>
          <Stack gap="sm">
            <Button
              variant={loss ? 'danger' : 'primary'}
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
