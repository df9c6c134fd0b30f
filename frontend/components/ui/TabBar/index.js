import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRADIENTS, SPACE } from '@/styles/theme';
import NavItem from '../NavItem';
import styles from './styles';

/**
 * The phone's floating bar. `items` are { key, label, icon, count }, and `onSelect` gets a key.
 * It tells the tab navigator its height, which is how a Screen keeps clear of it.
 */
export default function TabBar({ items, active, onSelect }) {
  const { bottom } = useSafeAreaInsets();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(bottom, SPACE.md) }]}
    >
      <LinearGradient colors={GRADIENTS.intoPage} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {items.map((item) => (
          <NavItem key={item.key} item={item} selected={item.key === active} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );
}
