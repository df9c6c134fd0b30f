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
  const [choosing, setChoosing] = useState(false);
  const room = useWide(LAYOUT.threePanesFrom) ? 7 : 3;
  if (languages.length < 2) return null;

  const shown =
    languages.indexOf(value) < room ? languages.slice(0, room) : [...languages.slice(0, room - 1), value];
  return (
    <Stack row wrap gap="lg" rowGap="none" style={styles.tabs}>
      <Stack row wrap gap="lg" rowGap="none" role="tablist" style={styles.list}>
        {shown.map((code) => (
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
      {languages.length > room && (
        <Tab label={t('More languages')} onPress={() => setChoosing(true)}>
          +{languages.length - room}
        </Tab>
      )}
      {choosing && (
        <ChoiceSheet
          open
          onClose={() => setChoosing(false)}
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
