import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../Logo';
import NavItem from '../NavItem';
import Stack from '../Stack';
import Text from '../Text';
import styles from './styles';

/** The TabBar's items on a wide layout, between the logo and a `footer`. */
export default function Sidebar({ items, active, onSelect, footer }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}>
      <Stack row style={styles.brand}>
        <Logo size={34} />
        <Text variant="subheading">Innlet</Text>
      </Stack>
      <ScrollView>
        <Stack role="tablist" aria-orientation="vertical" gap="xs" pad="md">
          {items.map((item) => (
            <NavItem key={item.key} inline item={item} selected={item.key === active} onSelect={onSelect} />
          ))}
        </Stack>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
