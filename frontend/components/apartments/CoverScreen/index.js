import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CoverGallery from '@/components/photos/CoverGallery';
import { IconButton, Screen, Stack, Text } from '@/components/ui';
import { useBack } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT } from '@/styles/theme';
import styles, { BAR_HEIGHT } from './styles';

/** A screen that starts with an apartment's gallery. Its buttons overlay that, and become a bar once it scrolls away. */
export default function CoverScreen({ apartment, subtitle, actions, children }) {
  const back = useBack();
  const isFramed = useWide(LAYOUT.tabletFrom);
  const insets = useSafeAreaInsets();
  const coverHeight = useRef(Infinity);
  const [isPastCover, setIsPastCover] = useState(false);

  function handleCoverLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) coverHeight.current = layout.height;
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // In a browser, a screen under another has no size and reports an offset of 0.
    if (layoutMeasurement.height === 0) return;
    setIsPastCover(contentOffset.y > Math.max(0, coverHeight.current - BAR_HEIGHT));
  }

  return (
    <Screen fill scroll={false}>
      <View style={[styles.bar, isPastCover && styles.solid]}>
        <Stack
          row
          gap="sm"
          style={[styles.column, styles.buttons, isFramed && !isPastCover && styles.insideFrame]}
        >
          {back && (
            <IconButton variant="onPhoto" icon="chevron-back" label={t('Back')} onPress={() => back()} />
          )}
          <Text variant="subheading" lines={1} grow aria-hidden style={styles.barTitle}>
            {isPastCover && apartment.name}
          </Text>
          {actions}
        </Stack>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentContainerStyle={[styles.column, { paddingBottom: insets.bottom }]}
      >
        <View style={isFramed && styles.frame} onLayout={handleCoverLayout}>
          <CoverGallery apartment={apartment} style={isFramed ? styles.wideCover : styles.cover} />
        </View>
        <Stack gap="lg" pad="lg" style={styles.body}>
          <Stack gap="xxs">
            <Text variant="title" role="heading">
              {apartment.name}
            </Text>
            <Text variant="overline" tone="emerald">
              {subtitle}
            </Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </Screen>
  );
}
