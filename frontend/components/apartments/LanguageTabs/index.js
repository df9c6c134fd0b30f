import { useState } from 'react';
import { nativeLanguageName } from '#domain/rules/language.js';
import { languageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { Stack, Tappable, Text } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT } from '@/styles/theme';
import styles from './styles';

function Tab({ chosen, children, ...rest }) {
  return (
    <Tappable style={styles.tab} {...rest}>
      <Text
        variant="label"
        tone={chosen ? 'emerald' : 'muted'}
        style={[styles.name, chosen && styles.chosen]}
      >
        {children}
      </Text>
    </Tappable>
  );
}

/** The languages that a card's text can be read in. Those that don't fit on one line open in a sheet. */
export default function LanguageTabs({ languages, value, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const maxTabCount = useWide(LAYOUT.threePanesFrom) ? 7 : 3;
  if (languages.length < 2) return null;

  const visibleLanguages =
    languages.indexOf(value) < maxTabCount
      ? languages.slice(0, maxTabCount)
      : [...languages.slice(0, maxTabCount - 1), value];
  return (
    <Stack row wrap gap="lg" rowGap="none" style={styles.tabs}>
      <Stack row wrap gap="lg" rowGap="none" role="tablist" style={styles.list}>
        {visibleLanguages.map((code) => (
          <Tab
            key={code}
            role="tab"
            aria-selected={code === value}
            chosen={code === value}
            onPress={() => onChange(code)}
          >
            {nativeLanguageName(code)}
          </Tab>
        ))}
      </Stack>
      {languages.length > maxTabCount && (
        <Tab label={t('More languages')} onPress={() => setIsChoosing(true)}>
          +{languages.length - maxTabCount}
        </Tab>
      )}
      {isChoosing && (
        <ChoiceSheet
          open
          onClose={() => setIsChoosing(false)}
          icon="language"
          title={t('Read in')}
          options={languageOptions(languages).slice(0, languages.length)}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
