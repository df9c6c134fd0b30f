import { useState } from 'react';
import { nativeLanguageName } from '#domain/rules/language.js';
import { languageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { Chip, ChipRow, Section } from '@/components/ui';
import { t } from '@/locales';

/** Chooses the language to write in, and the `source` to keep in view. */
export default function LanguageBar({ languages, language, source, onShow, onSource }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const sources = languages
    .filter((code) => code !== language)
    .map((code) => ({ value: code, label: nativeLanguageName(code) }));
  const compare = {
    icon: 'eye-outline',
    label: source ? t('From {{name}}', { name: nativeLanguageName(source) }) : t('Compare'),
    onPress: () => setSheet('source'),
  };

  return (
    <>
      <ChipRow wrap>
        {languages.map((code) => (
          <Chip
            key={code}
            label={nativeLanguageName(code)}
            selected={code === language}
            onPress={() => onShow(code)}
          />
        ))}
        <Chip icon="add" label={t('Add language')} onPress={() => setSheet('add')} />
      </ChipRow>
      <Section
        title={t('Writing in {{name}}', { name: nativeLanguageName(language) })}
        action={sources.length > 0 && compare}
      />
      <ChoiceSheet
        open={sheet === 'add'}
        onClose={close}
        icon="language"
        title={t('Add language')}
        options={languageOptions().filter(({ value }) => !languages.includes(value))}
        onChange={onShow}
      />
      <ChoiceSheet
        open={sheet === 'source'}
        onClose={close}
        icon="eye-outline"
        title={t('Keep in view')}
        options={[...sources, { value: '', label: t('No other language') }]}
        value={source}
        onChange={onSource}
      />
    </>
  );
}
