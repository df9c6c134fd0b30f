import { Button, Icon, IconButton, Stack, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import styles from './styles';

/** Offers the language that the guest writes in. A host changes the booking's; anyone else, their own replies'. */
export default function LanguageOffer({ thread: { id, booking, conversation }, composer }) {
  const writes = useWrites();
  const attempt = useAttempt();
  const { host } = useRights();
  const code = conversation?.writesIn;
  const settled = [booking?.guestLanguage, conversation?.declinedLanguage, composer.language];
  if (!booking || !code || settled.includes(code)) return null;
  const language = getLanguageName(code);

  async function accept() {
    if (!host) return composer.change({ language: code });
    composer.change({ language: undefined });
    const saving = writes.edit('bookings', id, { guestLanguage: code });
    await attempt(saving, t('This guest’s language is now {{language}}', { language }));
  }
  const decline = () => writes.edit('conversations', id, { declinedLanguage: code }, { quiet: true });

  return (
    <Stack row gap="sm" role="status" style={styles.offer}>
      <Icon name="language" tone="blue" />
      <Text variant="detail" tone="blue" grow>
        {t('This guest writes in {{language}}.', { language })}
      </Text>
      <Stack row gap="none">
        <Button variant="text" small tone="blue" label={t('Switch')} onPress={accept} />
        <IconButton
          variant="plain"
          tone="blue"
          icon="close"
          label={t('Keep {{language}}', { language: getLanguageName(booking.guestLanguage) })}
          onPress={decline}
        />
      </Stack>
    </Stack>
  );
}
