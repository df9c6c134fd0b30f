import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import Appear from '@/components/ui/Appear';
import ToastOutlet from '../ToastOutlet';
import FocusRestorer from './FocusRestorer';
import styles from './styles';

// Above 0, so that the very first frame responds to the tap, while a sheet is still rendering its content.
const SCRIM_INITIAL_OPACITY = 0.3;

/**
 * The layer under a sheet or dialog. The scrim, Escape and Android's back button all call `onClose`.
 * Children stay in their own React tree, so they keep their contexts and lose no keystrokes.
 */
export default function Overlay({ label, onClose, children }) {
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const layer = (
    <GestureHandlerRootView style={styles.fill}>
      <View tabIndex={-1} accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.layer}>
        <Appear testID="scrim" rise={0} initialProgress={SCRIM_INITIAL_OPACITY} style={styles.scrim}>
          <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
        </Appear>
        {children}
        <ToastOutlet />
      </View>
    </GestureHandlerRootView>
  );

  // iOS presents one Modal at a time, which would lose a question asked over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <>
      {Platform.OS === 'web' && <FocusRestorer />}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={() => onClose()}
      >
        {layer}
      </Modal>
    </>
  );
}
