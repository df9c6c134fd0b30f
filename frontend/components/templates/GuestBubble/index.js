import { localizeStayLink } from '@/components/messages/labels';
import { Stack, Text } from '@/components/ui';
import styles from './styles';

/** A message as it would be sent, over a `footnote`. */
export default function GuestBubble({ subject, body, footnote }) {
  return (
    <Stack gap="xs" style={styles.bubble}>
      {!!subject && (
        <Text variant="strong" userText>
          {subject}
        </Text>
      )}
      <Text userText>{localizeStayLink(body)}</Text>
      {!!footnote && (
        <Text variant="caption" tone="soft">
          {footnote}
        </Text>
      )}
    </Stack>
  );
}
