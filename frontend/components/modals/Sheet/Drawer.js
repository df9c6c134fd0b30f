import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { MOTION } from '@/styles/theme';
import styles from './styles';

const SLIDE = { duration: MOTION.calm, easing: Easing.out(Easing.cubic) };
const USUAL_HANDLE_HEIGHT = 76;
// A browser scrolls even hidden overflow to a field that takes focus while the sheet is still rising.
// Detached, the sheet leaves its clipping to the Overlay, which cannot scroll.
const BROWSER_PROPS = Platform.select({ web: { detached: true, enableOverDrag: false } });

// The library takes its handle as a component, so the title reaches it through a context.
const HandleContext = createContext(null);
const Handle = () => use(HandleContext);
// The library's own background announces itself as a slider.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

/** A phone's sheet: as tall as its content, up to `room`, and dragged shut by its `head`. */
export default function Drawer({ head, room, tall, onClose, children }) {
  const sheet = useRef(null);
  const [handleHeight, setHandleHeight] = useState(USUAL_HANDLE_HEIGHT);
  const [timesDraggedShut, setTimesDraggedShut] = useState(0);

  // Still here after being dragged shut: its owner kept it open, perhaps to ask about unsaved text.
  useEffect(() => {
    if (timesDraggedShut > 0) sheet.current.expand();
  }, [timesDraggedShut]);

  const maxHeight = room - handleHeight;
  const handle = (
    <View onLayout={(event) => setHandleHeight(event.nativeEvent.layout.height)}>
      <View style={styles.grip} />
      {head}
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
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundComponent={Ground}
        onClose={() => {
          onClose();
          setTimesDraggedShut((times) => times + 1);
        }}
      >
        <BottomSheetView>
          <View style={tall ? { height: maxHeight } : { maxHeight }}>{children}</View>
        </BottomSheetView>
      </BottomSheet>
    </HandleContext>
  );
}
