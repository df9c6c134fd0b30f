import * as z from 'zod';
import { addCatalogue, hasCatalogue, INTERFACE_LANGUAGES, SOURCE_LANGUAGE } from '#domain/locales/texts.js';
import { defineText, setCurrentLanguage } from '@/locales';
import { addDisplayNames } from '@/locales/names';

const LANGUAGE_KEY = 'innlet.language';

// A phone's bundle contains these modules. A browser downloads each on first use, and caches it.
const BUNDLE_LOADERS = {
  es: () => import('@/locales/bundles/es'),
  fr: () => import('@/locales/bundles/fr'),
  de: () => import('@/locales/bundles/de'),
  it: () => import('@/locales/bundles/it'),
  pt: () => import('@/locales/bundles/pt'),
};

let requestedLanguage;

export async function loadLanguage(language) {
  if (language === SOURCE_LANGUAGE || hasCatalogue(language)) return;
  try {
    const { catalogue, displayNames } = await BUNDLE_LOADERS[language]();
    addCatalogue(language, catalogue);
    addDisplayNames(language, displayNames);
  } catch (cause) {
    throw new Error(defineText('This language didn’t load. Check your connection.'), { cause });
  }
}

async function applyLanguage(device, language) {
  requestedLanguage = language;
  await loadLanguage(language);
  // A slow download must not override a later request.
  if (language !== requestedLanguage) return;
  z.config(z.locales[language]());
  device.setPageLanguage(language);
  setCurrentLanguage(language);
}

/** The language last used on this device, else the device's own; undefined if neither is an interface language. */
export async function getPreferredLanguage(device) {
  const candidates = [await device.settings.getItem(LANGUAGE_KEY), device.language];
  return candidates.find((language) => INTERFACE_LANGUAGES.includes(language));
}

/** Applies the preferred language at startup. If it fails to load, the app starts in English. */
export async function restoreLanguage(device) {
  const language = (await getPreferredLanguage(device)) ?? SOURCE_LANGUAGE;
  await applyLanguage(device, language).catch(() => {});
}

/** Applies `language` and stores it for the next startup. */
export async function changeLanguage(device, language) {
  // With full storage, the language still applies until the app closes.
  const saving = device.settings.setItem(LANGUAGE_KEY, language).catch(() => {});
  await Promise.all([applyLanguage(device, language), saving]);
}
