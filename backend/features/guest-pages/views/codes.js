import { dateInLanguage, timeInLanguage } from '#domain/rules/guest-dates.js';
import { chooseListingText } from '#domain/rules/listing-texts.js';
import { buildWifiQr } from '#domain/rules/wifi.js';
import { html, renderIcon } from './html.js';
import { renderCardHeading, renderCopyButton, renderProse } from './parts.js';

function renderCodes({ apartment, language, words }) {
  const instructions = chooseListingText(apartment, 'accessInstructions', language);
  const qr = buildWifiQr(apartment);
  const renderSecret = (label, value, size) =>
    value &&
    html`<div class="secret" role="group" aria-label="${label}">
      <p><small>${label}</small><code class="${size}" dir="ltr" translate="no">${value}</code></p>
      ${renderCopyButton(value, words)}
    </div>`;

  return [
    renderSecret(words.doorCode, apartment.doorCode, 'large'),
    instructions.text && html`<div><small>${words.gettingIn}</small>${renderProse(instructions)}</div>`,
    !apartment.doorCode && !instructions.text && html`<p>${words.noCodes}</p>`,
    renderSecret(words.network, apartment.wifiName),
    renderSecret(words.password, apartment.wifiPassword),
    qr &&
      html`<figure class="qr">
        <svg viewBox="0 0 ${qr.size} ${qr.size}" aria-hidden="true"><path d="${qr.path}" /></svg>
        <figcaption><small>${words.scan}</small></figcaption>
      </figure>`,
  ];
}

const renderSubmitButton = ({ language }, className, name, label) =>
  html`<form method="post" action="?lang=${language}#codes">
    <button class="${className}">${renderIcon(name)}${label}</button>
  </form>`;

const renderRefreshButton = (page) => renderSubmitButton(page, 'quiet', 'refresh', page.words.checkAgain);

const RENDERERS_BY_STATE = {
  early(page) {
    const { codes, words, wordsLanguage } = page;
    return html`<p>${words.codesEarly}</p>
      <p class="wait">
        <b>${dateInLanguage(codes.date, wordsLanguage)} · ${timeInLanguage(codes.time, wordsLanguage)}</b>
        <small>${words.localTime}</small>
      </p>
      ${renderRefreshButton(page)}`;
  },
  occupied: (page) =>
    html`<p class="wait">${page.words.codesOccupied}</p>
      ${renderRefreshButton(page)}`,
  open: (page) =>
    page.revealsCodes
      ? renderCodes(page)
      : [
          renderSubmitButton(page, 'primary', 'eye', page.words.showCodes),
          html`<small>${page.words.keepPrivate}</small>`,
        ],
};

/** The only part of any page that reads the door code, the access instructions or the wifi. */
export const renderCodesCard = (page) =>
  html`<section id="codes" class="card">
    ${renderCardHeading('key', page.words.codes)} ${RENDERERS_BY_STATE[page.codes.state](page)}
  </section>`;
