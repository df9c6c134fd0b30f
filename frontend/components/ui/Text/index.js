import { Text as NativeText } from 'react-native';
import { isRightToLeft } from '#domain/rules/text.js';
import styles, { TONE_STYLES, VARIANT_STYLES } from './styles';

/**
 * All text. `variant` is a key of TYPE, and `lines` cuts it short with an ellipsis.
 * Mark a paragraph that someone wrote as `userText`, so that Arabic or Hebrew starts from the right.
 */
export default function Text({
  variant = 'body',
  tone,
  align,
  lines,
  grow,
  struck,
  userText,
  style,
  children,
  ...rest
}) {
  const leadingText = Array.isArray(children) ? children[0] : children;
  const fromRight = userText && typeof leadingText === 'string' && isRightToLeft(leadingText);
  return (
    <NativeText
      numberOfLines={lines}
      style={[
        styles.text,
        VARIANT_STYLES[variant],
        TONE_STYLES[tone],
        fromRight && styles.fromRight,
        align && { textAlign: align },
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
      {...rest}
    >
      {children}
    </NativeText>
  );
}
