// Updates the catalogues' keys from the source code, and lists what is left to translate.
import { TRANSLATED_LANGUAGES } from '#domain/locales/texts.js';
import { checkCatalogue, readCatalogue, updateCatalogue } from './catalogues.js';
import { extractProjectTexts } from './extract.js';

const texts = extractProjectTexts();
for (const language of TRANSLATED_LANGUAGES) {
  updateCatalogue(language, texts);
  for (const problem of checkCatalogue(readCatalogue(language), texts)) {
    console.log(`domain/locales/catalogues/${language}.json: ${problem}`);
    process.exitCode = 1;
  }
}
