import { defineText } from '#domain/locales/texts.js';
import { messages } from '#domain/records/messages.js';
import { STAY_LINK_MARK } from '#domain/rules/guest-page.js';
import { invalid } from '../../core/refusals.js';
import { getLinkUrl, ensureToken, STAY_LINK, TOKEN } from './links.js';

// Mail filters rewrite the slashes of links that they wrap, as %2F or _.
const STAY_URL = new RegExp(`(?:https?://[\\w.:/-]{0,200}?)?stay.{1,3}?(${TOKEN})(?![0-9a-f])`, 'gi');

/** The fields of a message that `rewrite` changes, with every text inside them rewritten. */
function rewriteFields(message, rewrite) {
  const changed = Object.entries(message).flatMap(([field, value]) => {
    const json = JSON.stringify(value, (_, part) => (typeof part === 'string' ? rewrite(part) : part));
    return json === JSON.stringify(value) ? [] : [[field, JSON.parse(json)]];
  });
  return Object.fromEntries(changed);
}

/** Senders that put the guest page's address in place of its mark, as the last step before a message leaves. */
export function withStayLinks({ config }, senders) {
  const wrapSender = (sender) => async (tx, message, thread) => {
    if (!thread.booking || !JSON.stringify(message).includes(STAY_LINK_MARK))
      return sender(tx, message, thread);
    const stayLink = getLinkUrl(config, STAY_LINK, await ensureToken(tx, STAY_LINK, thread.booking.id));
    const linked = rewriteFields(message, (text) => text.replaceAll(STAY_LINK_MARK, stayLink));
    return sender(tx, { ...message, ...linked }, { ...thread, stayLink });
  };
  return Object.fromEntries(
    Object.entries(senders).map(([channel, sender]) => [channel, wrapSender(sender)]),
  );
}

/** Turns a link that a host pasted, or a guest quoted back, into the mark before anyone can read it. */
export async function hideStayLinks(tx, { after: message }) {
  const tokens = [...JSON.stringify(message).matchAll(STAY_URL)].map(([, token]) => token.toLowerCase());
  if (tokens.length === 0) return;
  const links = await tx.query('select id, token from stay_links where token = any ($1)', [tokens]);
  if (links.length === 0) return;

  const isBeingWritten = message.status === 'queued' && (message.edited || !message.templateId);
  if (isBeingWritten && links.some(({ id }) => id !== message.bookingId)) {
    throw invalid({
      body: defineText('This link opens another booking’s guest page. Send it from that booking.'),
    });
  }
  const hideUrl = (address, token) =>
    links.some((link) => link.token === token.toLowerCase()) ? STAY_LINK_MARK : address;
  await tx.update(
    messages,
    message.id,
    rewriteFields(message, (text) => text.replace(STAY_URL, hideUrl)),
  );
}
