import { LinkifyIt } from 'linkify-it';

const WEB_URL = /^https?:/i;

const linkify = new LinkifyIt();

/** Splits `text` into `{ text, url }` segments. Only http and https links get a `url`. */
export function splitLinks(text) {
  const links = (linkify.match(text) ?? []).filter(({ url }) => WEB_URL.test(url));
  const segments = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of links) {
    segments.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  return [...segments, { text: text.slice(offset) }];
}
