import { isApproved } from '#domain/rules/approvals.js';
import { ascending } from '#domain/rules/order.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { ChoiceSheet } from '@/components/modals';
import { EmptyState } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatPreview } from '../labels';

/** The workspace's templates, each as this guest would read it. */
export default function TemplatePicker({ composer, onClose, ...rest }) {
  const { stay, language, approvals, startFrom } = composer;
  const templates = useRecords('templates');
  const open = useOpen();

  const options = [...templates].sort(ascending('name')).map((template) => {
    const rendered = renderTemplate(template, stay, language);
    const approved = isApproved(approvals, template, rendered.language);
    const look = approved
      ? { icon: 'logo-whatsapp', tone: 'emerald' }
      : { icon: 'flash-outline', tone: 'grey' };
    return { value: template.id, label: template.name, detail: formatPreview(rendered), approved, ...look };
  });

  function writeOne() {
    onClose();
    open('template');
  }

  return (
    <ChoiceSheet
      title={t('Templates')}
      icon="flash-outline"
      tone="amber"
      subtitle={
        options.some(({ approved }) => approved) && t('Those with WhatsApp’s mark can go there at any time.')
      }
      options={options}
      empty={
        <EmptyState
          icon="flash-outline"
          title={t('No templates yet')}
          body={t('Write a message once in each language, and every guest gets their own.')}
          action={{ label: t('New template'), onPress: writeOne }}
        />
      }
      onChange={(templateId) => startFrom({ templateId })}
      onClose={onClose}
      {...rest}
    />
  );
}
