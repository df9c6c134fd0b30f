import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { useUnsavedInput } from '@/hooks/useUnsavedInput';
import { COLORS } from '@/styles/theme';
import styles from './styles';

// A phone's multiline input grows by itself, and a browser's has to be told.
function fitToText(textarea) {
  if (!textarea?.scrollHeight) return;
  textarea.style.height = 'auto';
  textarea.style.height = `${textarea.scrollHeight}px`;
}

/** A text input with no box around it, for a composer. `multiline` grows with what is typed. */
export default function TextBox({ ref, label, value, onChange, multiline, style, ...rest }) {
  const input = useRef(null);
  const fitted = multiline && Platform.OS === 'web';
  useUnsavedInput(Boolean(value));
  useImperativeHandle(ref, () => input.current, []);
  useLayoutEffect(() => {
    if (fitted) fitToText(input.current);
  }, [fitted, value]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      value={String(value ?? '')}
      onChangeText={onChange}
      multiline={multiline}
      rows={fitted ? 1 : undefined}
      onLayout={fitted ? () => fitToText(input.current) : undefined}
      placeholderTextColor={COLORS.muted}
      cursorColor={COLORS.accentBright}
      selectionColor={Platform.OS === 'ios' ? COLORS.accentBright : COLORS.accentDeep}
      keyboardAppearance="dark"
      style={[styles.input, multiline && styles.multiline, style]}
      {...rest}
    />
  );
}
