import { getPublicListing } from '#domain/rules/public-listing.js';
import {
  renderAmenities,
  renderFacts,
  renderFooter,
  renderHeading,
  renderHomePage,
  renderTextSection,
} from './parts.js';

export function renderListingPage(page) {
  const { words } = page;
  const listing = getPublicListing(page, page.language);
  return renderHomePage(page, listing, listing.description.text.split('\n')[0], [
    renderHeading(page.hostName, listing.title),
    renderFacts(listing, words),
    renderTextSection(words.about, listing.description),
    renderAmenities(listing, words),
    renderTextSection(words.houseRules, listing.houseRules),
    renderFooter(listing, page),
  ]);
}
