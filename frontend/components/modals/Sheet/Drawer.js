import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION, SPACE } from '@/styles/theme';
import styles from './styles';

const SLIDE_ANIMATION = { duration: MOTION.calm, easing: Easing.out(Easing.cubic) };
// The height with a one-line title, so that measuring it seldom causes a second render.
const DEFAULT_HANDLE_HEIGHT = 76;
const ZERO_OFFSET = { top: 0, bottom: 0, left: 0, right: 0 };
// A browser scrolls even hidden overflow to a field that takes focus while the sheet is still rising.
// Detached, the sheet leaves its clipping to the Overlay, which cannot scroll.
const BROWSER_PROPS = Platform.select({ web: { detached: true, enableOverDrag: false } });

// The library takes its handle as a component, so the title reaches it through a context.
const HandleContext = createContext(null);
const Handle = () => use(HandleContext);
// The library's own background announces itself as a slider.
const Background = ({ style }) => <View style={[style, styles.background]} />;

/**
 * A phone's sheet: as tall as its content, or as the window allows with `isTall`. Dragging its `header` closes it.
 *
 * The library avoids the keyboard only for its BottomSheetTextInput, and ignores it for the app's own fields. So the
 * content is padded by `keyboardInset`, and dynamic sizing raises the sheet.
 */
export default function Drawer({ header, isTall, keyboardInset, onClose, children }) {
  const sheet = useRef(null);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [handleHeight, setHandleHeight] = useState(DEFAULT_HANDLE_HEIGHT);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  // Without an initial height, the slide starts a frame later.
  const containerLayout = useSharedValue({ height: windowHeight, offset: ZERO_OFFSET });

  // Still mounted after a drag closed it: `onClose` kept it open, for example to ask about unsaved text.
  useEffect(() => {
    if (dragCloseCount > 0) sheet.current.expand();
  }, [dragCloseCount]);

  const maxHeight = windowHeight - insets.top - SPACE.xxl - handleHeight;
  const contentStyle = {
    [isTall ? 'height' : 'maxHeight']: maxHeight,
    paddingBottom: keyboardInset || insets.bottom,
  };
  const handle = (
    <View onLayout={(event) => setHandleHeight(event.nativeEvent.layout.height)}>
      <View style={styles.grip} />
      {header}
    </View>
  );

  return (
    <HandleContext value={handle}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        {...BROWSER_PROPS}
        containerLayoutState={containerLayout}
        animationConfigs={SLIDE_ANIMATION}
        enablePanDownToClose
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={() => {
          onClose();
          setDragCloseCount((count) => count + 1);
        }}
      >
        <BottomSheetView>
          <View testID="sheet-drawer" style={contentStyle}>
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </HandleContext>
  );
}
