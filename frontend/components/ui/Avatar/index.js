import { View } from 'react-native';
import { initialsOf } from '#domain/rules/text.js';
import { TONES } from '@/styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import styles from './styles';

const PERSON_TONES = ['emerald', 'blue', 'violet', 'pink', 'amber', 'cyan'];

const toneFor = (name) =>
  PERSON_TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % PERSON_TONES.length];

/** A person's initials, in a tone that follows from the name unless given. `icon` sits on the corner. */
export default function Avatar({ name, tone, size = 44, icon, iconTone = 'emerald' }) {
  const initials = initialsOf(name ?? '');
  const shade = tone ?? toneFor(name ?? '');
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: TONES[shade].fill }]}
    >
      {initials ? (
        <Text
          variant="strong"
          tone={shade}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" tone={shade} size={size * 0.45} />
      )}
      {icon && (
        <View style={[styles.disc, styles.corner, { backgroundColor: TONES[iconTone].ink }]}>
          <Icon name={icon} tone="onAccent" size={11} />
        </View>
      )}
    </View>
  );
}
