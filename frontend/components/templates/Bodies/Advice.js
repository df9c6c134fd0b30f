import { missingLanguages, unknownPlaceholders } from '#domain/rules/template-advice.js';
import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import { useStays } from '../useStays';

const listed = (codes) => codes.map(getLanguageName).join(', ');

/** Looks through every language, since a slip in one that is not on screen would reach guests too. */
export function UnknownPlaceholders({ fields, language }) {
  return fields.flatMap(({ texts, write }, field) =>
    Object.entries(texts).flatMap(([code, text]) =>
      unknownPlaceholders(text ?? '').map(({ typed, nearest }) => (
        <Notice
          key={`${field} ${code} ${typed}`}
          tone="amber"
          title={code !== language && getLanguageName(code)}
          action={{ label: t('Replace'), onPress: () => write(code, text.replaceAll(typed, nearest)) }}
        >
          {t('{{typed}} is not a placeholder. Did you mean {{nearest}}?', { typed, nearest })}
        </Notice>
      )),
    ),
  );
}

export function OlderBodies({ edited, older, language, onLanguage }) {
  if (older.length === 0) return null;
  const next = older[(older.indexOf(language) + 1) % older.length];
  return (
    <Notice
      tone="amber"
      icon="time-outline"
      action={next !== language && { label: t('Review'), onPress: () => onLanguage(next) }}
    >
      {t('Older than the {{edited}} text: {{older}}.', {
        edited: getLanguageName(edited),
        older: listed(older),
      })}
    </Notice>
  );
}

export function MissingLanguages({ draft, language, onAdd }) {
  const today = useToday();
  const guests = useStays(draft.apartmentIds)
    .map(({ booking }) => booking)
    .filter(({ checkOut }) => checkOut >= today);
  const [first, ...others] = missingLanguages(draft, guests).filter(
    (missing) => missing.language !== language,
  );
  if (!first || draft.languages.length === 0) return null;
  return (
    <Notice icon="language" action={{ label: t('Add'), onPress: () => onAdd(first.language) }}>
      {t('{{count}} upcoming guests speak {{language}} and would get {{instead}}.', {
        count: first.count,
        language: getLanguageName(first.language),
        instead: getLanguageName(first.instead),
        defaultValue_one: '1 upcoming guest speaks {{language}} and would get {{instead}}.',
      })}
      {others.length > 0 &&
        ` ${t('Also missing: {{languages}}.', { languages: listed(others.map((other) => other.language)) })}`}
    </Notice>
  );
}
