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
import TranslatedField, { setText } from './TranslatedField';

const { title, description, houseRules, accessTranslations } = apartments.editSchema.shape;
const schema = z.object({ title, description, houseRules, accessInstructions: accessTranslations });

/** Edits a part's texts one language at a time, with another language in view to translate from. */
export default function TextsForm({ apartment, part, language: requestedLanguage = '' }) {
  const writes = useWrites();
  const confirm = useConfirm();
  // Changes are measured against the apartment as it was opened, not against what others have saved since.
  const [baseline] = useState(apartment);
  const usedLanguages = getListingLanguages(baseline, part.texts);
  const [language, setLanguage] = useState(
    readLanguage(requestedLanguage) ?? usedLanguages[0] ?? baseline.accessLanguage,
  );
  const [languages, setLanguages] = useState([...new Set([...getListingLanguages(baseline), language])]);
  const [source, setSource] = useState(usedLanguages[0] ?? language);

  const form = useServerForm({
    schema,
    initial: Object.fromEntries(part.texts.map((field) => [field, getListingTexts(baseline, field)])),
    onSubmit: (texts) => writes.edit('apartments', baseline.id, buildTextsEdit(baseline, texts)),
  });

  function selectLanguage(code) {
    if (!languages.includes(code)) setLanguages([...languages, code]);
    setLanguage(code);
  }

  const name = nativeLanguageName(language);
  async function removeLanguage() {
    const isConfirmed = await confirm({
      title: t('Remove {{name}}?', { name }),
      body: t('Its texts on this screen are deleted when you save. The other languages are kept.'),
      confirmLabel: t('Remove'),
      tone: 'red',
      icon: 'trash-outline',
    });
    if (!isConfirmed) return;
    for (const field of part.texts) {
      form.setValue(field, setText(form.getValues(field), language, ''), { shouldDirty: true });
    }
    const remainingLanguages = languages.filter((code) => code !== language);
    setLanguages(remainingLanguages);
    setLanguage(remainingLanguages[0]);
  }

  const visibleSource = source !== language && languages.includes(source) ? source : '';
  return (
    <FormScreen form={form} title={t(part.title)} subtitle={apartment.name}>
      <LanguageBar
        languages={languages}
        language={language}
        source={visibleSource}
        onShow={selectLanguage}
        onSource={setSource}
      />
      {part.texts.map((field) => (
        <Card key={field}>
          <TranslatedField
            form={form}
            name={field}
            language={language}
            source={visibleSource}
            baseline={getListingTexts(baseline, field)}
            saved={getListingTexts(apartment, field)}
          />
        </Card>
      ))}
      {languages.length > 1 && (
        <Button variant="text" tone="red" label={t('Remove {{name}}', { name })} onPress={removeLanguage} />
      )}
    </FormScreen>
  );
}
