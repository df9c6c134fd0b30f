import { publicListing } from '#domain/rules/public-listing.js';
import { amenities, facts, footer, heading, homePage, textSection } from './parts.js';

export function listingPage(page) {
  const { words } = page;
  const listing = publicListing(page, page.language);
  return homePage(page, listing, listing.description.text.split('\n')[0], [
    heading(page.hostName, listing.title),
    facts(listing, words),
    textSection(words.about, listing.description),
    amenities(listing, words),
    textSection(words.houseRules, listing.houseRules),
    footer(listing, page),
  ]);
}
