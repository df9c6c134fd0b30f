import { useState } from 'react';
import { TextInput } from 'react-native';
import { CODE_LENGTH, readCode } from '#domain/records/access.js';
import { COLORS } from '@/styles/theme';
import Labelled from '../Labelled';
import Stack from '../Stack';
import Text from '../Text';
import Well from '../Well';
import styles from './styles';

function nextCode(code, text) {
  const digits = readCode(text);
  // A whole code pasted after earlier digits replaces them.
  const pastedAfter = digits.startsWith(code) && digits.length >= code.length + CODE_LENGTH;
  return digits.slice(pastedAfter ? code.length : 0).slice(0, CODE_LENGTH);
}

/**
 * Six boxes drawn under one input, so that pasting and autofill work. The `label` is only spoken, and
 * `onComplete` gets the code when its last digit arrives.
 */
export default function CodeField({ label, value, onChange, onComplete, onBlur, error, hint, ...rest }) {
  const [focused, setFocused] = useState(false);
  const code = value ?? '';
  const cursor = Math.min(code.length, CODE_LENGTH - 1);

  const type = (text) => {
    const next = nextCode(code, text);
    if (next === code) return;
    onChange(next);
    if (next.length === CODE_LENGTH) onComplete?.(next);
  };

  return (
    <Labelled error={error} hint={hint}>
      <Stack>
        <Stack row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Well key={index} focused={focused && index === cursor} invalid={!!error} style={styles.box}>
              <Text variant="heading">{code[index]}</Text>
            </Well>
          ))}
        </Stack>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={code}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          caretHidden
          selectionColor={COLORS.clear}
          style={styles.input}
          {...rest}
        />
      </Stack>
    </Labelled>
  );
}
