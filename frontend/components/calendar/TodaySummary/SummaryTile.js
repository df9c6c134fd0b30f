import { Icon, IconTile, Pill, Stack, Tappable, Text } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { LAYOUT } from '@/styles/theme';
import GridText from '../GridText';
import styles from './styles';

/** A count. `detail` and the text of `warning` show where there is room; a phone shows a warning icon. */
export default function SummaryTile({ title, icon, tone, value, detail, warning, onPress }) {
  const fitsDetail = useWide(LAYOUT.threePanesFrom);
  return (
    <Tappable label={dotted(t(title), String(value), warning)} onPress={onPress} style={styles.tile}>
      {fitsDetail ? (
        <Stack row>
          <IconTile icon={icon} tone={tone} />
          <Stack grow gap="none">
            <Stack row gap="sm">
              <Text variant="strong" tone="soft">
                {t(title)}
              </Text>
              <Text variant="heading" grow>
                {value}
              </Text>
              {!!warning && <Pill tone="amber" icon="alert-circle" label={warning} />}
            </Stack>
            <Text variant="detail" lines={1}>
              {detail || t('None today')}
            </Text>
          </Stack>
        </Stack>
      ) : (
        <>
          <Stack row gap="xs" justify="between">
            <GridText variant="heading">{value}</GridText>
            <Icon name={warning ? 'alert-circle' : icon} tone={warning ? 'amber' : tone} />
          </Stack>
          <GridText variant="tag" tone="muted">
            {t(title)}
          </GridText>
        </>
      )}
    </Tappable>
  );
}
