import { dateInLanguage, timeInLanguage } from '#domain/rules/guest-dates.js';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { getGuestListing } from '#domain/rules/public-listing.js';
import { renderCodesCard } from './codes.js';
import { html, renderIcon } from './html.js';
import {
  renderAmenities,
  renderCardHeading,
  renderCopyButton,
  renderFooter,
  renderHeading,
  renderHomePage,
  renderProse,
  renderTextSection,
} from './parts.js';

function renderDates({ booking, apartment, words, wordsLanguage }) {
  const renderDate = (label, date, phrase, time) =>
    html`<p>
      <small>${label}</small>
      <b>${phrase(timeInLanguage(time, wordsLanguage))}</b>
      <time datetime="${date}">${dateInLanguage(date, wordsLanguage)}</time>
    </p>`;
  return html`<div class="dates card">
    ${renderDate(words.checkIn, booking.checkIn, words.from, apartment.checkInTime)}
    ${renderDate(words.checkOut, booking.checkOut, words.by, apartment.checkOutTime)}
  </div>`;
}

function renderAddressCard({ address, addressNotes }, { mapsLink, words }) {
  if (!address && !addressNotes) return null;
  const openMaps =
    mapsLink &&
    html`<a class="quiet" href="${mapsLink}${encodeURIComponent(address)}"
      >${renderIcon('navigate')}${words.openMaps}</a
    >`;
  return html`<section class="card">
    ${renderCardHeading('location', words.address)}
    ${address && html`<address translate="no">${renderProse({ text: address })}</address>`}
    ${addressNotes && renderProse({ text: addressNotes })}
    ${address && html`<div class="actions">${openMaps}${renderCopyButton(address, words)}</div>`}
  </section>`;
}

export function renderStayPage(page) {
  const { words } = page;
  const listing = getGuestListing(page, page.language);
  const firstName = PLACEHOLDERS.guest_first_name.value(page);
  return renderHomePage(page, listing, words.yourStay, [
    renderHeading(firstName ? words.welcome(firstName) : words.yourStay, listing.title),
    renderDates(page),
    renderCodesCard(page),
    renderAddressCard(listing, page),
    renderTextSection(words.houseRules, listing.houseRules),
    renderTextSection(words.about, listing.description),
    renderAmenities(listing, words),
    renderFooter(listing, page, words.questions),
  ]);
}
