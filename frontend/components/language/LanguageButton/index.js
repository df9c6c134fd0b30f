import { useState } from 'react';
import { nativeLanguageName } from '#domain/rules/language.js';
import { Chip, Stack } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { currentLanguage, t } from '@/locales';
import { changeLanguage } from '@/services/language';
import LanguageSheet from '../LanguageSheet';

/** Changes this device's language before anyone has signed in. */
export default function LanguageButton() {
  const device = useDevice();
  const attempt = useAttempt();
  const [isOpen, setIsOpen] = useState(false);
  const languageName = nativeLanguageName(currentLanguage());
  return (
    <Stack row justify="center">
      <Chip
        menu
        icon="language"
        label={languageName}
        aria-label={t('Language: {{language}}', { language: languageName })}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(language) => attempt(changeLanguage(device, language))}
      />
    </Stack>
  );
}
