import { View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { LAYOUT } from '@/styles/theme';
import styles from './styles';

/** A `list` beside its `detail` on wide layouts, then an `aside` where there is room. Phones get the list. */
export default function SplitView({ list, detail, aside }) {
  const wide = useWide();
  const roomy = useWide(LAYOUT.threePanesFrom);
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : styles.main}>{list}</View>
      {wide && <View style={styles.main}>{detail}</View>}
      {roomy && aside && (
        <View role="complementary" style={styles.aside}>
          {aside}
        </View>
      )}
    </View>
  );
}
