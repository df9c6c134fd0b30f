import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Appear from '@/components/ui/Appear';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { TONES } from '@/styles/theme';
import styles from './styles';

const ICONS = { emerald: 'checkmark-circle', red: 'alert-circle', amber: 'warning' };

/** A brief message under the header. Touches go through it, except on its `action`. Raise one with `useToast`. */
export default function Toast({ text, tone = 'emerald', action, onDismiss }) {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View role={tone === 'red' ? 'alert' : 'status'} style={[styles.container, { top }]}>
      <View style={styles.toast}>
        <Appear rise={0} style={[styles.background, { borderColor: TONES[tone].rim }]} />
        <Stack row gap="sm" style={styles.message}>
          <Icon name={ICONS[tone] ?? 'information-circle'} tone={tone} size={22} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </Stack>
        {action && <Button variant="text" tone={tone} label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}
