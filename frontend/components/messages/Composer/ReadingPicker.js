import { useDispatch } from 'react-redux';
import { PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { languageOptions } from '@/components/forms/languages';
import { ChoiceSheet } from '@/components/modals';
import { t } from '@/locales';
import { readingLanguageChosen } from '@/store/drafts';
import { useReadingLanguage } from './useReplies';

export default function ReadingPicker(props) {
  const dispatch = useDispatch();
  return (
    <ChoiceSheet
      title={t('Your language')}
      subtitle={t('You read everyday replies in it, and guests get theirs.')}
      icon="eye-outline"
      tone="blue"
      options={languageOptions().filter(({ value }) => PHRASE_LANGUAGES.includes(value))}
      value={useReadingLanguage()}
      onChange={(code) => dispatch(readingLanguageChosen(code))}
      {...props}
    />
  );
}
