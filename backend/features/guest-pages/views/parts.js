import { listAmenities } from '#domain/rules/amenities.js';
import { renderDocument } from './frame.js';
import { html, renderIcon } from './html.js';

/** A host's text, a paragraph to a line, each in its own direction. */
export const renderProse = ({ text, language = '' }) =>
  html`<div class="prose" lang="${language}">
    ${text.split(/\s*\n\s*/).map((line) => html`<p dir="auto">${line}</p>`)}
  </div>`;

export const renderTextSection = (title, written) =>
  written.text &&
  html`<section>
    <h2>${title}</h2>
    ${renderProse(written)}
  </section>`;

function renderGallery({ photos }, { path, words }) {
  const renderSlide = ({ id, caption }, index) =>
    html`<figure>
      <a href="${path}/photos/${id}?size=full">
        <img
          src="${path}/photos/${id}"
          alt="${caption || `${words.photos} ${index + 1}`}"
          loading="${index ? 'lazy' : 'eager'}"
        />
      </a>
      <figcaption>
        ${caption && html`<bdi>${caption}</bdi>`}<span dir="ltr">${index + 1} / ${photos.length}</span>
      </figcaption>
    </figure>`;
  return (
    photos.length > 0 &&
    html`<div class="gallery" role="group" aria-label="${words.photos}">${photos.map(renderSlide)}</div>`
  );
}

export const renderHeading = (above, title) =>
  html`<header>
    <p class="above">${above}</p>
    <h1><bdi lang="${title.language}">${title.text}</bdi></h1>
  </header>`;

export function renderFacts({ capacity, bedrooms, beds, baths }, words) {
  const known = [
    ['people', capacity, words.guests],
    bedrooms === 0 ? ['home', 1, words.studio] : ['home', bedrooms, words.bedrooms],
    ['bed', beds, words.beds],
    ['water', baths, words.baths],
  ].filter(([, count]) => count);
  return html`<ul class="facts card">
    ${known.map(([name, count, label]) => html`<li><b>${renderIcon(name)}${count}</b><small>${label}</small></li>`)}
  </ul>`;
}

export const renderAmenities = (listing, words) =>
  listing.amenities.length > 0 &&
  html`<section>
    <h2>${words.amenitiesTitle}</h2>
    <ul class="amenities">
      ${listAmenities(listing).map((amenity) => html`<li>${renderIcon(amenity.icon)}${words.amenities[amenity.key]}</li>`)}
    </ul>
  </section>`;

export const renderFooter = ({ licenceNumber }, { hostName, words }, note) =>
  html`<footer>
    <p>
      <small>${words.host}</small><b><bdi>${hostName}</bdi></b>
    </p>
    ${note && html`<small>${note}</small>`}
    ${licenceNumber && html`<small>${words.licence} · <bdi>${licenceNumber}</bdi></small>`}
  </footer>`;

export const renderCardHeading = (name, text) =>
  html`<h2><span class="tile">${renderIcon(name)}</span>${text}</h2>`;

export const renderCopyButton = (value, words) =>
  html`<button type="button" class="quiet" data-copy="${value}" data-done="${words.copied}" hidden>
    ${renderIcon('copy')}<span aria-live="polite">${words.copy}</span>
  </button>`;

/** A page about a home: its photos over `sections`, and a `summary` for the link's preview. */
export function renderHomePage(page, listing, summary, sections) {
  const [cover] = listing.photos;
  const preview = {
    title: listing.title.text,
    description: summary,
    image: cover && `${page.url}/photos/${cover.id}`,
  };
  return renderDocument(page, preview, [renderGallery(listing, page), html`<main>${sections}</main>`]);
}
