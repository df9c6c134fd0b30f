import { useState } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useCopy } from '@/hooks/useCopy';
import { t } from '@/locales';

/** Directions and the door code, which stays hidden until it is tapped. */
export default function AccessChips({ apartment: { address, doorCode } }) {
  const { openMaps } = useDevice();
  const attempt = useAttempt();
  const copy = useCopy();
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  if (!address && !doorCode) return null;

  const addressAction = openMaps
    ? { icon: 'navigate-outline', label: t('Directions'), onPress: () => attempt(openMaps({ address })) }
    : { icon: 'copy-outline', label: t('Copy address'), onPress: () => copy(address) };
  return (
    <ChipRow wrap>
      {Boolean(address) && <Chip {...addressAction} />}
      {Boolean(doorCode) && (
        <Chip
          icon="keypad-outline"
          tone="amber"
          label={isCodeVisible ? doorCode : t('Door code')}
          selected={isCodeVisible}
          onPress={() => setIsCodeVisible(!isCodeVisible)}
        />
      )}
    </ChipRow>
  );
}
