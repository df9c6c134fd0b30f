import { useState } from 'react';
import { REPLY_GROUPS } from '#domain/phrases/index.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { matcherFor } from '#domain/rules/text.js';
import { Sheet } from '@/components/modals';
import { Chip, EmptyState, List, SearchField, Skeleton, Stack, Tappable, Text } from '@/components/ui';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import styles from './styles';
import { useReadingLanguage, useReplies } from './useReplies';

function listed(render, search) {
  const matches = matcherFor(search);
  return REPLY_GROUPS.flatMap(({ key, label, replies }) => {
    const found = replies
      .map((id) => ({ id, ...render(id) }))
      .filter(({ body, hostBody }) => body && matches(body, hostBody));
    return found.length > 0 ? [{ id: `group ${key}`, heading: t(label) }, ...found] : [];
  });
}

function NoReplies({ replies: { loaded, failed, retry } }) {
  if (loaded) return <EmptyState icon="search" tone="grey" title={t('Nothing matches')} />;
  if (!failed) return <Skeleton rows={5} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="amber"
      title={t('The replies could not be loaded')}
      action={{ label: t('Try again'), onPress: retry }}
    />
  );
}

/** Everyday replies in the member's own language, each over what the guest would get. */
export default function ReplyPicker({ composer, onChangeReading, onClose, ...rest }) {
  const replies = useReplies(composer.stay, composer.language);
  const reading = nativeLanguageName(useReadingLanguage());
  const [search, setSearch] = useState('');

  function renderItem({ item: { id, heading, body, hostBody } }) {
    if (heading) {
      return (
        <Text variant="overline" style={styles.group}>
          {heading}
        </Text>
      );
    }
    const label = hostBody ?? body;
    const pick = () => {
      onClose();
      composer.startFrom({ reply: { key: id, label } });
    };
    return (
      <Tappable highlight onPress={pick} style={styles.reply}>
        <Text userText>{label}</Text>
        {hostBody && (
          <Text variant="detail" userText>
            {body}
          </Text>
        )}
      </Tappable>
    );
  }

  return (
    <Sheet
      scroll={false}
      icon="chatbubbles-outline"
      title={t('Everyday replies')}
      subtitle={t('The guest gets it in {{language}}.', {
        language: getLanguageName(replies.language),
      })}
      onClose={onClose}
      {...rest}
    >
      <Stack row gap="sm" style={styles.replySearch}>
        <SearchField grow label={t('Search replies')} value={search} onChange={setSearch} />
        <Chip
          menu
          icon="eye-outline"
          label={reading}
          aria-label={t('You read them in: {{name}}', { name: reading })}
          onPress={onChangeReading}
        />
      </Stack>
      <List
        inCard
        data={listed(replies.render, search)}
        isHeading={({ heading }) => Boolean(heading)}
        renderItem={renderItem}
        empty={<NoReplies replies={replies} />}
      />
    </Sheet>
  );
}
