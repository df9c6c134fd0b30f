import { useEffect } from 'react';
import { View } from 'react-native';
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
import { lockLayoutWidth } from '@/services/layout-width';
import { LAYOUT } from '@/styles/theme';
import Drawer from './Drawer';
import styles from './styles';

/** The Drawer's counterpart from tablet width, centred in the area above the keyboard. */
function Panel({ header, isTall, keyboardInset, children }) {
  return (
    <View testID="sheet-panel" style={[styles.centre, { marginBottom: keyboardInset }]}>
      <Appear style={[styles.panel, isTall && styles.tallPanel]}>
        {header}
        {children}
      </Appear>
    </View>
  );
}

export default function SheetContent({
  onClose,
  icon,
  tone,
  title,
  subtitle,
  footer,
  scroll = true,
  children,
}) {
  const Container = useWide(LAYOUT.tabletFrom) ? Panel : Drawer;
  const keyboardInset = useKeyboardInset();
  // Another layout would remount this sheet, or the pane that opened it, and discard its typed text.
  useEffect(() => lockLayoutWidth(), []);

  const header = (
    <Stack row style={styles.header}>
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

  return (
    <Container header={header} isTall={!scroll} keyboardInset={keyboardInset} onClose={onClose}>
      <ClearanceContext value={0}>
        {scroll ? (
          <Scroller alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <Stack gap="sm" pad="lg" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </ClearanceContext>
    </Container>
  );
}
