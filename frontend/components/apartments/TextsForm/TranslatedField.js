import { useController } from 'react-hook-form';
import { nativeLanguageName } from '#domain/rules/language.js';
import { Field, Labelled, Notice, Stack, Text } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT } from '@/styles/theme';
import { formatStaleTranslations, TEXT_LABELS } from '../labels';
import styles from './styles';

export const setText = (texts, language, text) =>
  Object.fromEntries(Object.entries({ ...texts, [language]: text }).filter(([, value]) => value));

/** One text in one `language`, beside its `source`. `baseline` and `saved` are the server's texts then and now. */
export default function TranslatedField({ form, name, language, source, baseline, saved }) {
  const {
    field: { ref, value: texts, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const sideBySide = useWide(LAYOUT.threePanesFrom);

  const invalidLanguage = [language, ...Object.keys(texts)].find((code) => error?.[code]);
  const isReworded = Boolean(baseline[language]) && texts[language] !== baseline[language];
  const unchangedLanguages = Object.keys(baseline).filter((code) => texts[code] === baseline[code]);
  const hasConflict = ![baseline[language], texts[language]?.trim(), undefined].includes(saved[language]);

  return (
    <Labelled label={t(TEXT_LABELS[name])}>
      <Stack row={sideBySide} align="stretch">
        {Boolean(texts[source]) && (
          <Stack grow={sideBySide} style={styles.source}>
            <Text tone="muted" userText selectable>
              {texts[source]}
            </Text>
          </Stack>
        )}
        <Field
          ref={ref}
          compact
          grow={sideBySide}
          multiline={name !== 'title'}
          style={name !== 'title' && styles.paragraph}
          label={t(TEXT_LABELS[name])}
          placeholder={nativeLanguageName(language)}
          value={texts[language]}
          error={
            invalidLanguage && `${nativeLanguageName(invalidLanguage)}: ${t(error[invalidLanguage].message)}`
          }
          hint={isReworded ? formatStaleTranslations(unchangedLanguages) : undefined}
          onChange={(text) => onChange(setText(texts, language, text))}
        />
      </Stack>
      {hasConflict && (
        <Notice tone="amber" title={t('Someone else has just saved this text as:')}>
          {saved[language]}
        </Notice>
      )}
    </Labelled>
  );
}
