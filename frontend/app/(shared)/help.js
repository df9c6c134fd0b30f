import SectionHeader from '@/components/navigation/SectionHeader';
import { HELP_BY_ROLE } from '@/components/settings/help-topics';
import { IconTile, RowGroup, Screen, Stack, Text } from '@/components/ui';
import { useMe } from '@/hooks/useRecords';
import { t } from '@/locales';

export default function HelpScreen() {
  const { subtitle, topics } = HELP_BY_ROLE[useMe().role];
  return (
    <Screen textOnly header={<SectionHeader page title={t('Help')} subtitle={t(subtitle)} />}>
      <RowGroup>
        {topics.map(({ icon, tone, title, body }) => (
          <Stack key={title} row align="start" pad="lg">
            <IconTile icon={icon} tone={tone} />
            <Stack grow gap="xs">
              <Text variant="strong" role="heading" aria-level={2}>
                {t(title)}
              </Text>
              <Text variant="detail" tone="soft">
                {t(body)}
              </Text>
            </Stack>
          </Stack>
        ))}
      </RowGroup>
    </Screen>
  );
}
