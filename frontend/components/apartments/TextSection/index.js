import { useState } from 'react';
import { getListingLanguages, getListingTexts } from '#domain/rules/listing-texts.js';
import { Card, Text } from '@/components/ui';
import { currentLanguage } from '@/locales';
import LanguageTabs from '../LanguageTabs';
import { PARTS } from '../parts';
import PartSection from '../PartSection';

const TEXT_STYLES = { title: { variant: 'subheading', tone: 'text' } };

/** A part whose texts are per language, shown one at a time, starting with the member's own. */
export default function TextSection({ apartment, part, ...rest }) {
  const [selectedLanguage, setSelectedLanguage] = useState(currentLanguage());
  const { texts } = PARTS[part];
  const languages = getListingLanguages(apartment, texts);
  const language = languages.includes(selectedLanguage) ? selectedLanguage : languages[0];

  return (
    <PartSection apartment={apartment} part={part} language={language} empty={!language} {...rest}>
      <Card>
        <LanguageTabs languages={languages} value={language} onChange={setSelectedLanguage} />
        {texts
          .filter((field) => getListingTexts(apartment, field)[language])
          .map((field) => (
            <Text key={field} userText selectable tone="soft" {...TEXT_STYLES[field]}>
              {getListingTexts(apartment, field)[language]}
            </Text>
          ))}
      </Card>
    </PartSection>
  );
}
