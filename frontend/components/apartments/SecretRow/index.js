import { useState } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { t } from '@/locales';
import CopyButton from '../CopyButton';
import styles from './styles';

const MASK = '••••••';

/** A code that stays hidden until its row is tapped, and can be copied unseen. */
export default function SecretRow({ label, value, ...rest }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Row
      label={isRevealed ? `${label}: ${value}` : t('Show: {{label}}', { label })}
      trailing={<Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} tone="muted" />}
      action={<CopyButton label={label} value={value} />}
      onPress={() => setIsRevealed(!isRevealed)}
      {...rest}
    >
      <Text variant="subheading" style={styles.code}>
        {isRevealed ? value : MASK}
      </Text>
      <Text variant="detail">{label}</Text>
    </Row>
  );
}
