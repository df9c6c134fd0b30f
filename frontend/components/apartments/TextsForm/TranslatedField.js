import { useController } from 'react-hook-form';
import { nativeLanguageName } from '#domain/rules/language.js';
import { Field, Labelled, Notice, Stack, Text } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT } from '@/styles/theme';
import { formatStaleTranslations, TEXT_LABELS } from '../labels';
import styles from './styles';

export const withText = (texts, language, text) =>
  Object.fromEntries(Object.entries({ ...texts, [language]: text }).filter(([, value]) => value));

/** One text in one `language`, beside its `source`. `opened` and `saved` are the server's texts then and now. */
export default function TranslatedField({ form, name, language, source, opened, saved }) {
  const {
    field: { ref, value: texts, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const sideBySide = useWide(LAYOUT.threePanesFrom);

  const faulty = [language, ...Object.keys(texts)].find((code) => error?.[code]);
  const reworded = Boolean(opened[language]) && texts[language] !== opened[language];
  const untouched = Object.keys(opened).filter((code) => texts[code] === opened[code]);
  const overtaken = ![opened[language], texts[language]?.trim(), undefined].includes(saved[language]);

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
          error={faulty && `${nativeLanguageName(faulty)}: ${t(error[faulty].message)}`}
          hint={reworded ? formatStaleTranslations(untouched) : undefined}
          onChange={(text) => onChange(withText(texts, language, text))}
        />
      </Stack>
      {overtaken && (
        <Notice tone="amber" title={t('Someone else has just saved this text as:')}>
          {saved[language]}
        </Notice>
      )}
    </Labelled>
  );
}
