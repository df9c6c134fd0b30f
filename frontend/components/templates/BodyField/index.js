import { useImperativeHandle, useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { nativeLanguageName } from '#domain/rules/language.js';
import { isRightToLeft } from '#domain/rules/text.js';
import { splitAtPlaceholders } from '#domain/rules/template-advice.js';
import { Labelled, TextBox } from '@/components/ui';
import Well from '@/components/ui/Well';
import styles from './styles';

/**
 * Text in a `language`, with its placeholders marked. The marks are drawn behind a plain input, which leaves
 * Japanese and Chinese keyboards undisturbed. Its `ref` can `insert(text)` at the cursor.
 */
export default function BodyField({
  ref,
  caption,
  language,
  value,
  onChange,
  onFocus,
  error,
  paragraph,
  ...rest
}) {
  const input = useRef(null);
  const cursor = useRef(null);
  const [focused, setFocused] = useState(false);
  const [movedTo, setMovedTo] = useState();

  useImperativeHandle(ref, () => ({
    insert(text) {
      const { start, end } = cursor.current ?? { start: value.length, end: value.length };
      const before = value.slice(0, start) + text;
      onChange(before + value.slice(end));
      input.current.focus();
      cursor.current = { start: before.length, end: before.length };
      setMovedTo(cursor.current);
    },
  }));

  const words = [
    styles.words,
    isRightToLeft(nativeLanguageName(language)) ? styles.fromRight : styles.fromLeft,
  ];
  return (
    <Labelled label={caption} error={error}>
      <Well focused={focused} invalid={!!error}>
        <View style={styles.layers}>
          <Text aria-hidden style={[words, styles.marks]}>
            {splitAtPlaceholders(value).map(({ text, placeholder, unknown }, index) => (
              <Text key={index} style={[placeholder && styles.placeholder, unknown && styles.unknown]}>
                {text}
              </Text>
            ))}
          </Text>
          <TextBox
            ref={input}
            multiline
            aria-invalid={!!error}
            lang={language}
            value={value}
            selection={movedTo}
            onChange={(text) => {
              setMovedTo(undefined);
              onChange(paragraph ? text : text.replaceAll('\n', ' '));
            }}
            onSelectionChange={({ nativeEvent }) => {
              cursor.current = nativeEvent.selection;
              setMovedTo(undefined);
            }}
            onFocus={() => {
              setFocused(true);
              onFocus();
            }}
            onBlur={() => setFocused(false)}
            style={[words, styles.input, paragraph && styles.paragraph]}
            {...rest}
          />
        </View>
      </Well>
    </Labelled>
  );
}
