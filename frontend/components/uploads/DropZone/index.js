import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Icon, Stack, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import styles from './styles';

/** Takes files that are dropped on its children. `label` says what dropping will do. */
export default function DropZone({ label, onFiles, style, children }) {
  const { watchDrops } = useDevice();
  const zone = useRef(null);
  const [hovering, setHovering] = useState(false);
  const dropped = useEffectEvent((files) => onFiles(files));
  useEffect(
    () => watchDrops(zone.current, { onHover: setHovering, onDrop: (files) => dropped(files) }),
    [watchDrops],
  );
  return (
    <View ref={zone} style={style}>
      {children}
      {hovering && (
        <Stack row justify="center" gap="sm" style={styles.veil}>
          <Icon name="cloud-upload-outline" tone="emerald" size={24} />
          <Text variant="strong">{label}</Text>
        </Stack>
      )}
    </View>
  );
}
