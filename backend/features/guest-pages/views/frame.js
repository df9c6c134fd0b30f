import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { nativeLanguageName } from '#domain/rules/language.js';
import { html, renderIcon, markTrusted } from './html.js';

const readAsset = (name) => readFileSync(new URL(name, import.meta.url), 'utf8');
const hashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

// Both go inside the page, so that one request brings a guest on a weak signal everything but the photos.
const STYLE = readAsset('page.css');
const SCRIPT = readAsset('copy-buttons.js');

export const CONTENT_POLICY = [
  `default-src 'none'`,
  `img-src 'self' data:`,
  `style-src ${hashSource(STYLE)}`,
  `script-src ${hashSource(SCRIPT)}`,
  `form-action 'self'`,
  `base-uri 'none'`,
  `frame-ancestors 'none'`,
].join('; ');

const renderLanguageMenu = ({ language, languages, words }) =>
  html`<details class="languages">
    <summary>
      ${renderIcon('language')}<span lang="${language}">${nativeLanguageName(language)}</span>
    </summary>
    <nav aria-label="${words.language}">
      ${languages.map((code) => html`<a href="?lang=${code}" lang="${code}" aria-current="${String(code === language)}">${nativeLanguageName(code)}</a>`)}
    </nav>
  </details>`;

/** A whole document. The `preview` (`title`, `description`, `image`) is what a chat app shows beside the link. */
export const renderDocument = (reader, preview, body) =>
  html`<!doctype html>
    <html lang="${reader.wordsLanguage}" dir="${reader.wordsLanguage === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <title>${preview.title}</title>
        ${Object.entries(preview).map(([name, value]) => value && html`<meta property="og:${name}" content="${value}" />`)}
        <link rel="icon" href="data:," />
        ${markTrusted(`<style>${STYLE}</style>`)}
      </head>
      <body>
        ${renderLanguageMenu(reader)} ${body} ${markTrusted(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;

const NOTICE_ICONS = { ended: 'moon', missing: 'unlink', failed: 'cloud-offline' };

/** A page that only says why there is nothing to see: 'ended', 'missing' or 'failed'. */
export function renderNoticePage(cause, reader) {
  const title = reader.words[`${cause}Title`];
  return renderDocument(
    reader,
    { title },
    html`<main class="notice">
      <span class="tile">${renderIcon(NOTICE_ICONS[cause])}</span>
      <h1>${title}</h1>
      <p>${reader.words[`${cause}Body`]}</p>
    </main>`,
  );
}
