import { Row, RowGroup, Section } from '@/components/ui';
import { t } from '@/locales';
import { PARTS } from '../parts';
import { useEditPart } from '../useEditPart';

/** One part of a listing, with Edit for hosts. While `empty` it shows them its `prompt`, and others nothing. */
export default function PartSection({
  apartment,
  part,
  language,
  title = t(PARTS[part].title),
  empty,
  prompt,
  children,
}) {
  const edit = useEditPart(apartment);
  const onPress = () => edit(part, language);
  if (!empty) {
    const action = edit && { label: t('Edit'), 'aria-label': t('Edit: {{title}}', { title }), onPress };
    return (
      <Section title={title} action={action}>
        {children}
      </Section>
    );
  }
  if (!edit) return null;
  return (
    <Section title={title}>
      <RowGroup>
        <Row icon="add" tone="grey" onPress={onPress} {...prompt} />
      </RowGroup>
    </Section>
  );
}
