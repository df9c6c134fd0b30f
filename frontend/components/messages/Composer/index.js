import { useState } from 'react';
import { ATTACHMENT_TYPES } from '#domain/rules/attachments.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { isRightToLeft } from '#domain/rules/text.js';
import { languageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { Chip, ChipRow, IconButton, Stack, TextBox } from '@/components/ui';
import DropZone from '@/components/uploads/DropZone';
import { useFilePicker } from '@/components/uploads/useFilePicker';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import { CHANNEL_STYLES, getChannelName, localizeStayLink, restoreStayLink } from '../labels';
import { useRemedy } from '../useRemedy';
import ChannelHint from './ChannelHint';
import ChannelPicker from './ChannelPicker';
import DraftFiles from './DraftFiles';
import Hint from './Hint';
import LanguageOffer from './LanguageOffer';
import ReadingPicker from './ReadingPicker';
import Remarks from './Remarks';
import ReplyPicker from './ReplyPicker';
import styles from './styles';
import TemplatePicker from './TemplatePicker';
import { useComposer } from './useComposer';

export default function Composer({ thread }) {
  const composer = useComposer(thread);
  const { body, hostBody, channel, language, template, files, canSend, change, type, send } = composer;
  const { booking } = thread;
  const { host } = useRights();
  const [picker, setPicker] = useState(null);
  const closePicker = () => setPicker(null);
  const pickTemplate = () => setPicker('template');
  // An approved template can be sent outside the messenger's 24-hour window, but cannot carry a file.
  const canUseApproved =
    booking && !files.content && composer.approvals.some(({ status }) => status === 'approved');
  const getRemedy = useRemedy(
    booking,
    canUseApproved ? { label: t('Use a template'), onPress: pickTemplate } : undefined,
  );
  const filePicker = useFilePicker({
    title: t('Attach a photo or PDF'),
    types: ATTACHMENT_TYPES,
    onFiles: files.add,
    recoveryTarget: files.target,
  });
  const placeholder = files.content
    ? t('Add a caption…')
    : t('Write in {{language}}…', { language: getLanguageName(language) });

  const sendOnShortcut = ({ nativeEvent: { key, ctrlKey, metaKey } }) =>
    key === 'Enter' && (ctrlKey || metaKey) && send();

  return (
    <Stack gap="sm" style={styles.composer}>
      <LanguageOffer thread={thread} composer={composer} />
      <Remarks composer={composer} getRemedy={getRemedy} pickChannel={() => setPicker('channel')} />
      <DraftFiles files={files} />
      <ChipRow background="inset">
        <Chip
          menu
          selected
          icon={CHANNEL_STYLES[channel].icon}
          tone={composer.obstacle ? 'grey' : CHANNEL_STYLES[channel].tone}
          label={getChannelName(channel, booking)}
          aria-label={t('Channel: {{name}}', { name: getChannelName(channel, booking) })}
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
            onPress={pickTemplate}
          />
        )}
      </ChipRow>
      <Stack row gap="sm" align="end">
        <IconButton
          icon="chatbubbles-outline"
          tone="emerald"
          label={t('Everyday replies')}
          onPress={() => setPicker('reply')}
        />
        <DropZone label={t('Drop to attach')} onFiles={files.add} style={styles.inputArea}>
          <TextBox
            multiline
            label={t('Message')}
            placeholder={placeholder}
            value={localizeStayLink(body)}
            onChange={(text) => type(restoreStayLink(text))}
            onKeyPress={sendOnShortcut}
            style={[styles.box, isRightToLeft(body) && styles.fromRight]}
          />
          <IconButton
            variant="plain"
            icon="attach"
            tone="muted"
            label={t('Attach a photo or PDF')}
            onPress={filePicker.openPicker}
            style={styles.attachButton}
          />
        </DropZone>
        <IconButton variant="primary" icon="arrow-up" label={t('Send')} disabled={!canSend} onPress={send} />
      </Stack>
      {hostBody && (
        <Hint icon="language" tone="accentPale">
          {hostBody}
        </Hint>
      )}
      <ChannelHint composer={composer} />

      {filePicker.pickerSheet}
      {picker === 'channel' && (
        <ChannelPicker open onClose={closePicker} {...{ composer, booking, getRemedy }} />
      )}
      {picker === 'language' && (
        <ChoiceSheet
          open
          onClose={closePicker}
          title={t('Language')}
          subtitle={t('Templates and replies go in this language. What you type goes as typed.')}
          icon="language"
          tone="blue"
          options={languageOptions([language])}
          value={language}
          onChange={(code) => change({ language: code })}
        />
      )}
      {picker === 'template' && <TemplatePicker open onClose={closePicker} composer={composer} />}
      {picker === 'reply' && (
        <ReplyPicker
          open
          onClose={closePicker}
          composer={composer}
          onChangeReading={() => setPicker('reading')}
        />
      )}
      {picker === 'reading' && <ReadingPicker open onClose={() => setPicker('reply')} />}
    </Stack>
  );
}
