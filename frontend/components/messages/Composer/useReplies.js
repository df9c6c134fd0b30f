import { useSelector } from 'react-redux';
import { INTERFACE_LANGUAGES } from '#domain/locales/texts.js';
import { PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { chooseLanguage } from '#domain/rules/language.js';
import { fillIn } from '#domain/rules/placeholders.js';
import { useDevice } from '@/contexts/DeviceContext';
import { usePhrases } from '@/hooks/usePhrases';
import { currentLanguage } from '@/locales';

/** The language that this member reads everyday replies in: the one that they chose, else the interface's. */
export function useReadingLanguage() {
  const device = useDevice();
  const chosen = useSelector((state) => state.drafts.readingLanguage);
  // Replies exist in more languages than the interface, so a device in Dutch reads them in Dutch.
  const isPhraseOnlyLanguage =
    PHRASE_LANGUAGES.includes(device.language) && !INTERFACE_LANGUAGES.includes(device.language);
  const defaultLanguage = isPhraseOnlyLanguage ? device.language : currentLanguage();
  return chooseLanguage(chosen ?? defaultLanguage, PHRASE_LANGUAGES);
}

/**
 * The everyday replies, loaded while `isEnabled`. `render(key)` gives one as the guest gets it (`body`) and, where
 * that differs, as the member reads it (`hostBody`). One that needs a stay gives nothing for a sender with none.
 */
export function useReplies(stay, guestLanguage, isEnabled = true) {
  const reading = useReadingLanguage();
  const language = chooseLanguage(guestLanguage, PHRASE_LANGUAGES);
  const { phrases, failed, retry } = usePhrases(isEnabled ? [reading, language] : []);

  function render(key) {
    const text = phrases?.[language]?.replies[key];
    if (!text || (!stay.booking && text.includes('{'))) return undefined;
    const { text: body, empty } = fillIn(text, stay, language);
    const hostBody =
      reading === language ? undefined : fillIn(phrases[reading].replies[key], stay, reading).text;
    return { language, body, hostBody, empty };
  }

  return { render, language, loaded: Boolean(phrases), failed, retry };
}
