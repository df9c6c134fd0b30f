import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Appear from '@/components/ui/Appear';
import IconButton from '@/components/ui/IconButton';
import IconTile from '@/components/ui/IconTile';
import { ClearanceContext } from '@/components/ui/Screen/clearance';
import Scroller from '@/components/ui/Scroller';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT, SPACE } from '@/styles/theme';
import Overlay from '../Overlay';
import Drawer from './Drawer';
import styles from './styles';

function OpenSheet({ onClose, icon, tone, title, subtitle, footer, scroll = true, children }) {
  const isPanel = useWide(LAYOUT.tabletFrom);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardInset();

  const head = (
    <Stack row style={styles.head}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack grow gap="none">
        <Text variant="subheading" role="heading" aria-level={2} lines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" lines={4}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <IconButton icon="close" tone="soft" label={t('Close')} onPress={() => onClose()} />
    </Stack>
  );
  const body = (
    <ClearanceContext value={0}>
      {scroll ? (
        <Scroller alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </Scroller>
      ) : (
        <View style={styles.bare}>{children}</View>
      )}
      {footer && (
        <Stack gap="sm" pad="lg" style={styles.footer}>
          {footer}
        </Stack>
      )}
    </ClearanceContext>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      {isPanel ? (
        <View style={[styles.centre, { marginBottom: keyboard }]}>
          <Appear style={[styles.panel, !scroll && styles.tallPanel]}>
            {head}
            {body}
          </Appear>
        </View>
      ) : (
        <Drawer head={head} room={height - insets.top - SPACE.xxl} tall={!scroll} onClose={onClose}>
          {body}
          <View style={{ height: keyboard || insets.bottom }} />
        </Drawer>
      )}
    </Overlay>
  );
}

/**
 * A bottom sheet, or a centred panel from tablet width, with a scrolling body and a pinned `footer`.
 * Its children exist only while it is `open`. With `scroll={false}` it is tall and bare, for a List.
 */
export default function Sheet({ open, ...rest }) {
  return open ? <OpenSheet {...rest} /> : null;
}
