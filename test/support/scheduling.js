import { ascending } from '#domain/rules/order.js';
import { loadAll } from './workspace.js';

export const HOUR = 3_600_000;

/** The door code by SMS, a day before check-in, unless `fields` say otherwise. */
export const addTemplate = (host, fields) =>
  host.post('/templates', {
    name: 'Door code',
    trigger: 'before_checkin',
    offsetHours: -24,
    channels: ['sms'],
    bodies: { en: 'Code {door_code}', es: 'Código {door_code}', ja: '暗証番号は{door_code}です。' },
    ...fields,
  });

/** A workspace's automatic messages, soonest first. */
export const automaticMessages = async (host) =>
  ((await loadAll(host)).messages ?? [])
    .filter(({ scheduledAt }) => scheduledAt)
    .sort(ascending('scheduledAt'));

export const bodiesOf = ({ sent }) => sent.map(({ body }) => body.trim());

/** Moves the clock to just past a message's time. */
export const passTimeOf = (server, { scheduledAt }) => server.passUntil(+new Date(scheduledAt) + 10_000);
