import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Icon, Stack, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import styles from './styles';

/** Takes files that are dropped on its children. `label` says what dropping will do. */
export default function DropZone({ label, onFiles, style, children }) {
  const { watchDrops } = useDevice();
  const zoneRef = useRef(null);
  const [isHovering, setIsHovering] = useState(false);
  const handleDrop = useEffectEvent((files) => onFiles(files));
  useEffect(
    () => watchDrops(zoneRef.current, { onHover: setIsHovering, onDrop: (files) => handleDrop(files) }),
    [watchDrops],
  );
  return (
    <View ref={zoneRef} style={style}>
      {children}
      {isHovering && (
        <Stack row justify="center" gap="sm" style={styles.overlay}>
          <Icon name="cloud-upload-outline" tone="emerald" size={24} />
          <Text variant="strong">{label}</Text>
        </Stack>
      )}
    </View>
  );
}
