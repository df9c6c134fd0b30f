import { TONES } from '@/styles/theme';
import Stack from '../Stack';
import Tappable from '../Tappable';
import styles from './styles';

/**
 * A glass card that stacks its children. `flush` drops the padding, for a photo or rows, and `tone`
 * colours the rim. With `onPress` the whole card is one button, so put no other inside it.
 */
export default function Card({ flush, gap, tone, grow, onPress, style, children, ...rest }) {
  const look = [styles.card, tone && { borderColor: TONES[tone].ink }, grow && styles.grow, style];
  const spacing = flush ? { gap: gap ?? 'none' } : { gap, pad: 'lg' };
  if (!onPress)
    return (
      <Stack {...spacing} style={look} {...rest}>
        {children}
      </Stack>
    );
  return (
    <Tappable onPress={onPress} style={look} {...rest}>
      <Stack {...spacing}>{children}</Stack>
    </Tappable>
  );
}
