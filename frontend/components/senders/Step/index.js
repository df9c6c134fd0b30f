import { View } from 'react-native';
import { Card, Stack, Text } from '@/components/ui';
import styles from './styles';

/** One numbered step of connecting a channel: what to do, then its fields. */
export default function Step({ number, title, how, children }) {
  return (
    <Card gap="lg">
      <Stack gap="sm">
        <Stack row>
          <View style={styles.disc}>
            <Text variant="label" tone="emerald" allowFontScaling={false}>
              {number}
            </Text>
          </View>
          <Text variant="strong" role="heading" aria-level={2} grow>
            {title}
          </Text>
        </Stack>
        {!!how && (
          <Text variant="detail" tone="soft" style={styles.how}>
            {how}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}
