import { dateInLanguage, timeInLanguage } from '#domain/rules/guest-dates.js';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { guestListing } from '#domain/rules/public-listing.js';
import { codesCard } from './codes.js';
import { html, icon } from './html.js';
import {
  amenities,
  cardHeading,
  copyButton,
  footer,
  heading,
  homePage,
  prose,
  textSection,
} from './parts.js';

function dates({ booking, apartment, words, wordsLanguage }) {
  const end = (label, date, phrase, time) =>
    html`<p>
      <small>${label}</small>
      <b>${phrase(timeInLanguage(time, wordsLanguage))}</b>
      <time datetime="${date}">${dateInLanguage(date, wordsLanguage)}</time>
    </p>`;
  return html`<div class="dates card">
    ${end(words.checkIn, booking.checkIn, words.from, apartment.checkInTime)}
    ${end(words.checkOut, booking.checkOut, words.by, apartment.checkOutTime)}
  </div>`;
}

function addressCard({ address, addressNotes }, { mapsLink, words }) {
  if (!address && !addressNotes) return null;
  const openMaps =
    mapsLink &&
    html`<a class="quiet" href="${mapsLink}${encodeURIComponent(address)}"
      >${icon('navigate')}${words.openMaps}</a
    >`;
  return html`<section class="card">
    ${cardHeading('location', words.address)}
    ${address && html`<address translate="no">${prose({ text: address })}</address>`}
    ${addressNotes && prose({ text: addressNotes })}
    ${address && html`<div class="actions">${openMaps}${copyButton(address, words)}</div>`}
  </section>`;
}

export function stayPage(page) {
  const { words } = page;
  const listing = guestListing(page, page.language);
  return homePage(page, listing, words.yourStay, [
    heading(words.welcome(PLACEHOLDERS.guest_first_name.value(page)), listing.title),
    dates(page),
    codesCard(page),
    addressCard(listing, page),
    textSection(words.houseRules, listing.houseRules),
    textSection(words.about, listing.description),
    amenities(listing, words),
    footer(listing, page, words.questions),
  ]);
}
