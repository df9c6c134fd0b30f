import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { nativeLanguageName } from '#domain/rules/language.js';
import { olderBodies } from '#domain/rules/template-advice.js';
import { languageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { Button, Chip, ChipRow, Deferred, Section, Stack } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import BodyField from '../BodyField';
import { useDraft } from '../useDraft';
import { MissingLanguages, OlderBodies, UnknownPlaceholders } from './Advice';
import PlaceholderChips from './PlaceholderChips';

/** A form's text per language. Its error names the language, which may not be the one on screen. */
function useTexts(form, name) {
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  const faulty = Object.keys(field.value).find((code) => error?.[code]);
  return {
    texts: field.value,
    write: (language, text) => field.onChange({ ...form.getValues(name), [language]: text }),
    error: faulty
      ? `${getLanguageName(faulty)}: ${t(error[faulty].message)}`
      : error?.message && t(error.message),
  };
}

/** The message in each language. A removed language stays in the form as null, which is how it is saved. */
export default function Bodies({ form, saved, language, onLanguage }) {
  const toast = useToast();
  const draft = useDraft(form);
  const bodies = useTexts(form, 'bodies');
  const subjects = useTexts(form, 'subjects');
  const bodyField = useRef(null);
  const subjectField = useRef(null);
  const [inSubject, setInSubject] = useState(false);
  const [adding, setAdding] = useState(false);

  const languages = Object.keys(bodies.texts).filter((code) => bodies.texts[code] !== null);
  const age = saved ? olderBodies(saved, draft) : { older: [] };
  const named = { language: getLanguageName(language) };
  const hasSubject = draft.channels.includes('email');

  function addLanguage(code) {
    if (!languages.includes(code)) bodies.write(code, '');
    onLanguage(code);
  }

  function removeLanguage() {
    const writeBoth = (getText) =>
      [bodies, subjects].forEach(({ texts, write }) => write(language, getText(texts)));
    writeBoth(() => null);
    onLanguage(languages.find((code) => code !== language));
    const undo = () => writeBoth((texts) => texts[language] ?? null);
    toast(t('{{language}} removed', named), { action: { label: t('Undo'), onPress: undo } });
  }

  const insertPlaceholder = (name) =>
    (inSubject && hasSubject ? subjectField : bodyField).current.insert(`{${name}}`);
  const getFieldProps = ({ texts, write, error }) => ({
    language,
    error,
    value: texts[language] ?? '',
    onChange: (text) => write(language, text),
  });

  return (
    <Section
      title={t('Message in {{language}}', named)}
      action={{ label: t('Add language'), onPress: () => setAdding(true) }}
    >
      <ChipRow>
        {languages.map((code) => (
          <Chip
            key={code}
            label={nativeLanguageName(code)}
            icon={age.older.includes(code) ? 'time-outline' : undefined}
            selected={code === language}
            onPress={() => onLanguage(code)}
          />
        ))}
      </ChipRow>
      <BodyField
        key={`body ${language}`}
        ref={bodyField}
        paragraph
        label={t('Message in {{language}}', named)}
        placeholder={t('Write in {{language}}…', named)}
        onFocus={() => setInSubject(false)}
        {...getFieldProps(bodies)}
      />
      <PlaceholderChips onInsert={insertPlaceholder} />
      <UnknownPlaceholders fields={[bodies, subjects]} language={language} />
      {hasSubject && (
        <BodyField
          key={`subject ${language}`}
          ref={subjectField}
          caption={t('Email subject')}
          label={t('Email subject')}
          placeholder={t('Optional')}
          onFocus={() => setInSubject(true)}
          {...getFieldProps(subjects)}
        />
      )}
      <OlderBodies {...age} language={language} onLanguage={onLanguage} />
      <Deferred>
        <MissingLanguages draft={draft} language={language} onAdd={addLanguage} />
      </Deferred>
      {languages.length > 1 && (
        <Stack row justify="end">
          <Button
            small
            variant="text"
            tone="muted"
            label={t('Remove {{language}}', named)}
            onPress={removeLanguage}
          />
        </Stack>
      )}
      {adding && (
        <ChoiceSheet
          open
          onClose={() => setAdding(false)}
          icon="language"
          title={t('Add language')}
          options={languageOptions().filter(({ value }) => !languages.includes(value))}
          onChange={addLanguage}
        />
      )}
    </Section>
  );
}
