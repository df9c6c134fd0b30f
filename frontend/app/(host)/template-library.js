import { useState } from 'react';
import { PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { STARTERS, starterTemplate } from '#domain/phrases/starters.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import StarterCard from '@/components/templates/StarterCard';
import { Chip, ChipRow, Deferred, EmptyState, Header, Screen, Skeleton, Text } from '@/components/ui';
import { useBack } from '@/hooks/useOpen';
import { usePhrases } from '@/hooks/usePhrases';
import { currentLanguage, t } from '@/locales';

function Starters({ language }) {
  const { phrases, failed, retry } = usePhrases(PHRASE_LANGUAGES);
  if (failed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="grey"
        title={t('The library didn’t load')}
        body={t('Check your connection.')}
        action={{ label: t('Try again'), onPress: retry }}
      />
    );
  }
  if (!phrases) return <Skeleton rows={5} />;
  return Object.keys(STARTERS).map((key) => (
    <StarterCard key={key} starter={starterTemplate(key, phrases)} language={language} />
  ));
}

export default function TemplateLibraryScreen() {
  const back = useBack();
  const [language, setLanguage] = useState(currentLanguage);

  // The member's own language is first, so that its selected chip is in view.
  const languages = [...new Set([currentLanguage(), ...PHRASE_LANGUAGES])];

  const header = (
    <Header title={t('Library')} subtitle={t('Nothing is sent until you add it')} onBack={back}>
      <ChipRow>
        {languages.map((code) => (
          <Chip
            key={code}
            label={nativeLanguageName(code)}
            selected={code === language}
            onPress={() => setLanguage(code)}
          />
        ))}
      </ChipRow>
    </Header>
  );
  return (
    <Screen header={header}>
      <Deferred>
        <Starters language={language} />
      </Deferred>
      <Text variant="caption" align="center">
        {t('Shown for an example guest. The translations are model-written, and you can change every word.')}
      </Text>
    </Screen>
  );
}
