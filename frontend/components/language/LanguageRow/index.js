import { useState } from 'react';
import { nativeLanguageName } from '#domain/rules/language.js';
import { Row } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useMe } from '@/hooks/useRecords';
import { currentLanguage, t } from '@/locales';
import { changeLanguage, loadLanguage } from '@/services/language';
import LanguageSheet from '../LanguageSheet';

/** Edits the member's language and applies it at once. `useMemberLanguage` applies it on their other devices. */
export default function LanguageRow() {
  const device = useDevice();
  const me = useMe();
  const writes = useWrites();
  const attempt = useAttempt();
  const [isOpen, setIsOpen] = useState(false);

  async function saveLanguage(language) {
    await loadLanguage(language);
    await writes.edit('members', me.id, { language }, { queues: true, quiet: true });
    await changeLanguage(device, language);
  }

  return (
    <>
      <Row
        icon="language"
        tone="blue"
        title={t('Language')}
        detail={nativeLanguageName(currentLanguage())}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        onChange={(language) => attempt(saveLanguage(language))}
      />
    </>
  );
}
