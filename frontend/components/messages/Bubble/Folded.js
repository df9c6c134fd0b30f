import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import styles from './styles';
import Words from './Words';

/** Text that stays out of the way until it is asked for. */
export default function Folded({ label, text }) {
  const [shown, setShown] = useState(false);
  return (
    <>
      <Tappable label={label} aria-expanded={shown} onPress={() => setShown(!shown)} style={styles.fold}>
        <Text variant="tag" tone="soft">
          {label}
        </Text>
        <Icon name={shown ? 'chevron-up' : 'chevron-down'} tone="soft" size={13} />
      </Tappable>
      {shown && (
        <View style={styles.unfolded}>
          <Words text={text} variant="detail" tone="soft" />
        </View>
      )}
    </>
  );
}
