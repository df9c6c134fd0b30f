import { useState } from 'react';
import { englishLanguageName, nativeLanguageName } from '#domain/rules/language.js';
import { languageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { Chip, ChipRow, IconButton, Stack, TextBox } from '@/components/ui';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { CHANNEL_LOOKS, channelName } from '../words';
import ChannelPicker from './ChannelPicker';
import Remarks from './Remarks';
import styles from './styles';
import TemplatePicker from './TemplatePicker';
import { useComposer } from './useComposer';

export default function Composer({ thread }) {
  const composer = useComposer(thread);
  const { body, channel, language, template, canSend, change, send } = composer;
  const { booking } = thread;
  const { host } = useRights();
  const [picker, setPicker] = useState(null);
  const sheet = (name) => ({ open: picker === name, onClose: () => setPicker(null) });

  // Emptying the box lets go of the template.
  const type = (text) => change(text ? { text } : { text: undefined, templateId: undefined });
  const sendOnShortcut = ({ nativeEvent: { key, ctrlKey, metaKey } }) =>
    key === 'Enter' && (ctrlKey || metaKey) && send();

  return (
    <Stack gap="xs" style={styles.composer}>
      <Remarks composer={composer} booking={booking} />
      <ChipRow>
        <Chip
          menu
          selected
          icon={CHANNEL_LOOKS[channel].icon}
          tone={composer.obstacle ? 'grey' : CHANNEL_LOOKS[channel].tone}
          label={channelName(channel, booking)}
          aria-label={t('Channel: {{name}}', { name: channelName(channel, booking) })}
          onPress={() => setPicker('channel')}
        />
        <Chip
          menu
          icon="language"
          label={nativeLanguageName(language)}
          aria-label={t('Language: {{name}}', { name: nativeLanguageName(language) })}
          onPress={() => setPicker('language')}
        />
        {host && booking && (
          <Chip
            icon="flash-outline"
            selected={Boolean(template)}
            label={template?.name ?? t('Templates')}
            onPress={() => setPicker('template')}
          />
        )}
      </ChipRow>
      <Stack row gap="sm" align="end">
        <TextBox
          multiline
          label={t('Message')}
          placeholder={t('Write in {{language}}…', { language: t(englishLanguageName(language)) })}
          value={body}
          onChange={type}
          onKeyPress={sendOnShortcut}
          style={styles.box}
        />
        <IconButton variant="primary" icon="arrow-up" label={t('Send')} disabled={!canSend} onPress={send} />
      </Stack>

      <ChannelPicker {...sheet('channel')} composer={composer} booking={booking} />
      <ChoiceSheet
        {...sheet('language')}
        title={t('Language')}
        subtitle={t('Templates go in this language. What you type goes as typed.')}
        icon="language"
        tone="blue"
        options={languageOptions([language])}
        value={language}
        onChange={(code) => change({ language: code })}
      />
      {picker === 'template' && <TemplatePicker {...sheet('template')} composer={composer} />}
    </Stack>
  );
}
