import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

const LABEL_ROOM = SPACE.xxl;
const BUTTON_ROOM = LAYOUT.control + SPACE.huge;

/** The scrolling body of a screen or sheet. When the keyboard opens, it shows the field and what follows it. */
export default function Scroller({ ref, ...rest }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const offset = useRef(0);
  const visibleHeight = useRef(0);
  useImperativeHandle(ref, () => scroller.current);

  const revealField = () => {
    if (!Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (left, top, width, height) => {
      const y = Math.min(top - LABEL_ROOM, top + height + BUTTON_ROOM - visibleHeight.current);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  };

  // iOS makes room before its keyboard has arrived and Android after, so both moments are watched.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', revealField);
    return () => listener.remove();
  });

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        visibleHeight.current = event.nativeEvent.layout.height;
        revealField();
      }}
      {...rest}
    />
  );
}
