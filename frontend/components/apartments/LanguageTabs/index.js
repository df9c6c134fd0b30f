import { nativeLanguageName } from '#domain/rules/language.js';
import { Stack, Tappable, Text } from '@/components/ui';
import styles from './styles';

/** The languages that a card's text can be read in. Draws nothing for a single one. */
export default function LanguageTabs({ languages, value, onChange }) {
  if (languages.length < 2) return null;
  return (
    <Stack row wrap gap="lg" rowGap="none" role="tablist" style={styles.tabs}>
      {languages.map((code) => (
        <Tappable
          key={code}
          role="tab"
          aria-selected={code === value}
          style={styles.tab}
          onPress={() => onChange(code)}
        >
          <Text
            variant="label"
            tone={code === value ? 'emerald' : 'muted'}
            style={[styles.name, code === value && styles.chosen]}
          >
            {nativeLanguageName(code)}
          </Text>
        </Tappable>
      ))}
    </Stack>
  );
}
