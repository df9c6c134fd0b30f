import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { Notice } from '@/components/ui';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatPlaceholderNames } from '../labels';

/** The most important warning about the draft, if there is one. */
export default function Remarks({
  composer: { channel, obstacle, rendered, template, language, files },
  getRemedy,
  pickChannel,
}) {
  const { readsEmailReplies } = useWorkspace();

  if (obstacle) {
    const action = files.content
      ? { label: t('Change'), onPress: pickChannel }
      : getRemedy(channel, obstacle);
    return (
      <Notice tone="amber" action={action}>
        {t(FAILURE_REASONS[obstacle])}
      </Notice>
    );
  }
  if (rendered?.empty.length > 0) {
    const names = formatPlaceholderNames(rendered.empty);
    return <Notice tone="amber">{t('Left empty for this stay: {{names}}', { names })}</Notice>;
  }
  if (rendered && rendered.language !== language) {
    const names = { wanted: nativeLanguageName(language), used: nativeLanguageName(rendered.language) };
    return (
      <Notice>
        {template
          ? t('This template is not written in {{wanted}}, so it goes in {{used}}.', names)
          : t('Everyday replies are not written in {{wanted}}, so this goes in {{used}}.', names)}
      </Notice>
    );
  }
  if (channel === 'email' && !readsEmailReplies) {
    return (
      <Notice action={getRemedy('email', 'not_connected')}>
        {t('Email replies won’t appear here until your mailbox is connected.')}
      </Notice>
    );
  }
  return null;
}
