import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Appear from '@/components/ui/Appear';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { TONES } from '@/styles/theme';
import styles from './styles';

const HEADER_CLEARANCE = 76;
// Also clears a pinned footer and the composer's input.
const TAB_BAR_CLEARANCE = 88;

const ICONS = { emerald: 'checkmark-circle', red: 'alert-circle', amber: 'warning' };

/**
 * A brief message above the tab bar or the keyboard, or with `isAtTop` under the header. Touches go through it,
 * except on its `action`. Raise one with `useToast`.
 */
export default function Toast({ text, tone = 'emerald', action, isAtTop, onDismiss }) {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const position = isAtTop
    ? { top: insets.top + HEADER_CLEARANCE }
    : { bottom: (keyboardInset || insets.bottom) + TAB_BAR_CLEARANCE };
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View role={tone === 'red' ? 'alert' : 'status'} style={[styles.container, position]}>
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
