import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildWifiQr } from '#domain/rules/wifi.js';
import { Sheet } from '@/components/modals';
import { Icon, Row, Text } from '@/components/ui';
import { t } from '@/locales';
import { COLORS } from '@/styles/theme';
import CopyButton from '../CopyButton';
import styles from './styles';

function QrCode({ apartment }) {
  const { size, path } = buildWifiQr(apartment);
  return (
    <View accessible role="img" aria-label={t('Wifi QR code')} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={COLORS.page} />
      </Svg>
    </View>
  );
}

/** The network's name, with the QR code that joins it. */
export default function WifiRow({ apartment }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="wifi"
        tone="blue"
        title={apartment.wifiName}
        detail={t('Wifi name')}
        trailing={<Icon name="qr-code-outline" tone="emerald" label={t('Show the QR code')} />}
        action={<CopyButton label={t('Wifi name')} value={apartment.wifiName} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        icon="wifi"
        tone="blue"
        title={apartment.wifiName}
        subtitle={apartment.name}
      >
        <QrCode apartment={apartment} />
        <Text tone="soft" align="center">
          {t('Point a phone’s camera at it to join the wifi.')}
        </Text>
      </Sheet>
    </>
  );
}
