import { useState } from 'react';
import * as z from 'zod';
import { apartments } from '#domain/records/apartments.js';
import { nativeLanguageName, readLanguage } from '#domain/rules/language.js';
import { buildTextsEdit, getListingLanguages, getListingTexts } from '#domain/rules/listing-texts.js';
import FormScreen from '@/components/forms/FormScreen';
import { Button, Card } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';
import LanguageBar from './LanguageBar';
import TranslatedField, { withText } from './TranslatedField';

const { title, description, houseRules, accessTranslations } = apartments.editSchema.shape;
const schema = z.object({ title, description, houseRules, accessInstructions: accessTranslations });

/** Edits a part's texts one language at a time, with another language in view to translate from. */
export default function TextsForm({ apartment, part, language: asked = '' }) {
  const writes = useWrites();
  const confirm = useConfirm();
  // Changes are measured against the apartment as it was opened, not against what others have saved since.
  const [opened] = useState(apartment);
  const written = getListingLanguages(opened, part.texts);
  const [language, setLanguage] = useState(readLanguage(asked) ?? written[0] ?? opened.accessLanguage);
  const [languages, setLanguages] = useState([...new Set([...getListingLanguages(opened), language])]);
  const [source, setSource] = useState(written[0] ?? language);

  const form = useServerForm({
    schema,
    initial: Object.fromEntries(part.texts.map((field) => [field, getListingTexts(opened, field)])),
    onSubmit: (texts) => writes.edit('apartments', opened.id, buildTextsEdit(opened, texts)),
  });

  function show(code) {
    if (!languages.includes(code)) setLanguages([...languages, code]);
    setLanguage(code);
  }

  const name = nativeLanguageName(language);
  async function remove() {
    const agreed = await confirm({
      title: t('Remove {{name}}?', { name }),
      body: t('Its texts on this screen are deleted when you save. The other languages are kept.'),
      confirmLabel: t('Remove'),
      tone: 'red',
      icon: 'trash-outline',
    });
    if (!agreed) return;
    for (const field of part.texts) {
      form.setValue(field, withText(form.getValues(field), language, ''), { shouldDirty: true });
    }
    const left = languages.filter((code) => code !== language);
    setLanguages(left);
    setLanguage(left[0]);
  }

  const inView = source !== language && languages.includes(source) ? source : '';
  return (
    <FormScreen form={form} title={t(part.title)} subtitle={apartment.name}>
      <LanguageBar
        languages={languages}
        language={language}
        source={inView}
        onShow={show}
        onSource={setSource}
      />
      {part.texts.map((field) => (
        <Card key={field}>
          <TranslatedField
            form={form}
            name={field}
            language={language}
            source={inView}
            opened={getListingTexts(opened, field)}
            saved={getListingTexts(apartment, field)}
          />
        </Card>
      ))}
      {languages.length > 1 && (
        <Button variant="text" tone="red" label={t('Remove {{name}}', { name })} onPress={remove} />
      )}
    </FormScreen>
  );
}
