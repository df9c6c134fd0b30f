import { dateInLanguage, timeInLanguage } from '#domain/rules/guest-dates.js';
import { listingText } from '#domain/rules/listing-texts.js';
import { wifiQr } from '#domain/rules/wifi.js';
import { html, icon } from './html.js';
import { cardHeading, copyButton, prose } from './parts.js';

function shown({ apartment, language, words }) {
  const instructions = listingText(apartment, 'accessInstructions', language);
  const qr = wifiQr(apartment);
  const secret = (label, value, size) =>
    value &&
    html`<div class="secret" role="group" aria-label="${label}">
      <p><small>${label}</small><code class="${size}" dir="ltr" translate="no">${value}</code></p>
      ${copyButton(value, words)}
    </div>`;

  return [
    secret(words.doorCode, apartment.doorCode, 'large'),
    instructions.text && html`<div><small>${words.gettingIn}</small>${prose(instructions)}</div>`,
    !apartment.doorCode && !instructions.text && html`<p>${words.noCodes}</p>`,
    secret(words.network, apartment.wifiName),
    secret(words.password, apartment.wifiPassword),
    qr &&
      html`<figure class="qr">
        <svg viewBox="0 0 ${qr.size} ${qr.size}" aria-hidden="true"><path d="${qr.path}" /></svg>
        <figcaption><small>${words.scan}</small></figcaption>
      </figure>`,
  ];
}

const askButton = ({ language }, look, name, label) =>
  html`<form method="post" action="?lang=${language}#codes">
    <button class="${look}">${icon(name)}${label}</button>
  </form>`;

const checkAgain = (page) => askButton(page, 'quiet', 'refresh', page.words.checkAgain);

const BY_STATE = {
  early(page) {
    const { codes, words, wordsLanguage } = page;
    return html`<p>${words.codesEarly}</p>
      <p class="wait">
        <b>${dateInLanguage(codes.date, wordsLanguage)} · ${timeInLanguage(codes.time, wordsLanguage)}</b>
        <small>${words.localTime}</small>
      </p>
      ${checkAgain(page)}`;
  },
  occupied: (page) =>
    html`<p class="wait">${page.words.codesOccupied}</p>
      ${checkAgain(page)}`,
  open: (page) =>
    page.tapped
      ? shown(page)
      : [
          askButton(page, 'primary', 'eye', page.words.showCodes),
          html`<small>${page.words.keepPrivate}</small>`,
        ],
};

/** The only part of any page that reads the door code, the access instructions or the wifi. */
export const codesCard = (page) =>
  html`<section id="codes" class="card">
    ${cardHeading('key', page.words.codes)} ${BY_STATE[page.codes.state](page)}
  </section>`;
