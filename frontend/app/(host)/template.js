import Missing from '@/components/navigation/Missing';
import TemplateEditor from '@/components/templates/TemplateEditor';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Edits the template `id`, or starts a new one: blank, or as a `copyOf` another. */
export default function TemplateScreen({ route }) {
  const { id, copyOf } = route.params ?? {};
  const saved = useRecord('templates', id);
  const original = useRecord('templates', copyOf);
  return id && !saved ? (
    <Missing title={t('Template')} />
  ) : (
    <TemplateEditor saved={saved} original={original} />
  );
}
