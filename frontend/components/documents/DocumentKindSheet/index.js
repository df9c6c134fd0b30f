import { DOCUMENT_KINDS } from '#domain/records/documents.js';
import { ChoiceSheet } from '@/components/modals';
import { t } from '@/locales';
import { DOCUMENT_KIND_OPTIONS } from '../labels';

/** A ChoiceSheet of the document kinds. */
export default function DocumentKindSheet(props) {
  const options = DOCUMENT_KINDS.map((value) => {
    const { label, icon, tone } = DOCUMENT_KIND_OPTIONS[value];
    return { value, label: t(label), icon, tone };
  });
  return <ChoiceSheet title={t('What kind of document?')} options={options} {...props} />;
}
