import { ascending } from '#domain/rules/order.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { ChoiceSheet } from '@/components/modals';
import { EmptyState } from '@/components/ui';
import { useMayDiscard } from '@/hooks/useLeaveGuard';
import { useOpen } from '@/hooks/useOpen';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The workspace's templates, each as this guest would read it. */
export default function TemplatePicker({ composer, onClose, ...rest }) {
  const { stay, language, body, rendered, change } = composer;
  const templates = useRecords('templates');
  const open = useOpen();
  const mayDiscard = useMayDiscard();

  async function pick(templateId) {
    const hasOwnWords = body.trim() && body !== rendered?.body;
    if (!hasOwnWords || (await mayDiscard())) change({ templateId, text: undefined });
  }

  function writeOne() {
    onClose();
    open('template');
  }

  return (
    <ChoiceSheet
      title={t('Templates')}
      icon="flash-outline"
      tone="amber"
      options={[...templates].sort(ascending('name')).map((template) => ({
        value: template.id,
        label: template.name,
        detail: renderTemplate(template, stay, language).body,
      }))}
      empty={
        <EmptyState
          icon="flash-outline"
          title={t('No templates yet')}
          body={t('Write a message once in each language, and every guest gets their own.')}
          action={{ label: t('New template'), onPress: writeOne }}
        />
      }
      onChange={pick}
      onClose={onClose}
      {...rest}
    />
  );
}
