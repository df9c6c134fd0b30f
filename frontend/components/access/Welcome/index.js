import { Button, Card, Logo, Screen, Stack, Text } from '@/components/ui';
import { t } from '@/locales';

/** The frame of every screen before sign-in: the logo, one card, and a `link` ({ lead, label, onPress }) below. */
export default function Welcome({ title, body, leading, small, link, footer, children }) {
  return (
    <Screen welcome>
      <Stack align="center" gap="sm" pad="lg">
        <Logo size={small ? 56 : 84} glow />
        {!small && (
          <Stack align="center" gap="xxs" pad="sm">
            <Text variant="display">Innlet</Text>
            <Text tone="muted">{t('Every guest, in their own language')}</Text>
          </Stack>
        )}
      </Stack>
      <Card>
        <Stack gap="lg" pad="xs">
          {leading}
          <Stack gap="xs">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text tone="muted">{body}</Text>
          </Stack>
          {children}
        </Stack>
      </Card>
      {link && (
        <Stack row wrap justify="center" gap="xs">
          <Text tone="muted">{link.lead}</Text>
          <Button variant="text" label={link.label} onPress={link.onPress} />
        </Stack>
      )}
      {footer}
    </Screen>
  );
}
