import { shortDetail } from '../../outcomes.js';
import { messageIdsIn, referencesIn } from '../message-ids.js';
import { textOfHtml } from './html-text.js';

const MAX_REPORT_LENGTH = 100_000;

// "delayed", "relayed" and "expanded" settle nothing.
const STATUS_BY_ACTION = { failed: 'failed', expired: 'failed', delivered: 'delivered' };

const ADDRESS = /[\w.+'=-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
const ENCLOSED_HEADERS = /^(?:Return-Path|Received|DKIM-Signature|Message-ID):/im;
const STILL_TRYING =
  /\bdelay|warning only|only a (?:warning|temporary)|will (?:retry|be retried|keep trying|continue)|not yet been delivered/i;
const GAVE_UP =
  /\b5\d\d[ -]|\b5\.\d\.\d|permanent|undeliver|returned mail|error|fail(?:ed|ure)|unable to deliver|(?:not|n['’]t) (?:be )?delivered/i;

export const isDeliveryReport = (header) =>
  /delivery-status/i.test(header('content-type')) ||
  Boolean(header('x-failed-recipients')) ||
  /mailer.daemon|mail.deliver\w*.(?:sub)?system|(?:^|<)post_?master@|^<>$/i.test(header('from'));

const fieldOf = (text, name) => new RegExp(`^${name}:(.*(?:\\n[ \\t]+\\S.*)*)`, 'im').exec(text)?.[1].trim();

const addressesIn = (text) => text?.toLowerCase().match(ADDRESS) ?? [];

const bounded = (text) => text.slice(0, MAX_REPORT_LENGTH).replaceAll('\r', '');

const rawBodyOf = (source) => source.toString('utf8', 0, MAX_REPORT_LENGTH).replace(/^.*?\n\r?\n/s, '');

const partsOf = (mail, type) =>
  mail.attachments
    .filter(({ contentType }) => type.test(contentType))
    .map(({ content }) => bounded(content.toString()))
    .join('\n\n');

/**
 * The mail that a report is about. Only the last id in its References can be its own: an earlier one of ours
 * means that the host answered the same thread from their mail program.
 */
function findOriginal(mail, statusPart, enclosed) {
  const [externalId] = messageIdsIn(fieldOf(enclosed, 'Message-ID') ?? mail.inReplyTo);
  const lastReference = messageIdsIn(fieldOf(enclosed, 'References')).at(-1);
  const [reference] = referencesIn(
    [fieldOf(statusPart, 'Original-Envelope-Id'), externalId, lastReference].join(' '),
  );
  return { reference, externalId };
}

const recipientResults = (statusPart) =>
  statusPart
    .split(/\n\n/)
    .filter((block) => fieldOf(block, 'Action'))
    .map((block) => ({
      status: STATUS_BY_ACTION[fieldOf(block, 'Action').toLowerCase().split(/\s/)[0]],
      address: addressesIn(fieldOf(block, 'Original-Recipient') ?? fieldOf(block, 'Final-Recipient'))[0],
      detail: fieldOf(block, 'Diagnostic-Code') ?? fieldOf(block, 'Status'),
    }));

function proseResults(mail, text) {
  const prose = `${mail.subject ?? ''}\n${text.split(ENCLOSED_HEADERS)[0]}`;
  const named = addressesIn(String(mail.headers.get('x-failed-recipients') ?? ''));
  if (!named.length && (STILL_TRYING.test(prose) || !GAVE_UP.test(prose))) return [];

  const ownAddresses = addressesIn(`${mail.from?.text} ${mail.to?.text}`);
  const mentioned = addressesIn(prose).find((address) => !ownAddresses.includes(address));
  const detail = /\b5\d\d[ -].*/.exec(prose)?.[0] ?? prose;
  return (named.length ? named : [mentioned]).map((address) => ({ status: 'failed', address, detail }));
}

/** The receipts in a bounce or another delivery report. */
export function reportEvents(mail, source) {
  // Some servers garble their own MIME boundaries, and then only the raw text is left to read.
  const text = bounded(mail.text || textOfHtml(mail.html) || rawBodyOf(source));
  const statusPart = partsOf(mail, /delivery-status/) || text;
  const original = findOriginal(mail, statusPart, partsOf(mail, /rfc822|global(-headers)?$/) || text);
  const listed = recipientResults(statusPart);

  return (listed.length ? listed : proseResults(mail, text))
    .filter(({ status, address }) => status && (address || original.reference))
    .map(({ status, address, detail }) => ({
      kind: 'receipt',
      ...original,
      status,
      address,
      ...(status === 'failed' && { reason: 'bounced', detail: shortDetail(detail ?? text) }),
    }));
}
