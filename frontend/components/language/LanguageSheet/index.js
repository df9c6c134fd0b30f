import { getInterfaceLanguageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { currentLanguage, t } from '@/locales';

export default function LanguageSheet(props) {
  return (
    <ChoiceSheet
      title={t('Language')}
      icon="language"
      options={getInterfaceLanguageOptions()}
      value={currentLanguage()}
      {...props}
    />
  );
}
