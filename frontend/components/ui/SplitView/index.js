import { View } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { LAYOUT } from '@/styles/theme';
import styles from './styles';

/** A screen, with an `aside` where there is room for a third pane. */
export default function SplitView({ aside, children }) {
  const roomy = useWide(LAYOUT.threePanesFrom);
  return (
    <View style={styles.panes}>
      <View style={styles.main}>{children}</View>
      {roomy && aside && (
        <View role="complementary" style={styles.aside}>
          {aside}
        </View>
      )}
    </View>
  );
}
