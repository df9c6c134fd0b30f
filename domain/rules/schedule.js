import { defineText } from '../locales/texts.js';
import { getCheckInInstant, getCheckOutInstant, isActiveStay } from './stays.js';

const HOUR_MS = 3_600_000;

/** How late any message may still go. */
export const GRACE_MS = HOUR_MS;

export const MAX_OFFSET_HOURS = 720;

const ANCHORS = {
  booking_confirmed: (booking) => new Date(booking.bookedAt),
  before_checkin: getCheckInInstant,
  after_checkin: getCheckInInstant,
  before_checkout: getCheckOutInstant,
  after_checkout: getCheckOutInstant,
};

export const TRIGGERS = ['manual', ...Object.keys(ANCHORS)];

/** Why a message was skipped, in a host's words. */
export const SKIP_REASONS = {
  late: defineText('Its time had already passed.'),
  paused: defineText('Its time passed while automatic messages were paused.'),
  empty: defineText('It came out empty for this booking.'),
  host: defineText('Your team skipped it.'),
};

export const isAutomatic = (template) => template.active && template.trigger !== 'manual';

/** A template's time for a stay (`{ booking, apartment }`), whether or not it would go. Null for a manual one. */
export function sendTimeOf({ trigger, offsetHours }, { booking, apartment }) {
  const anchor = ANCHORS[trigger]?.(booking, apartment);
  return anchor ? new Date(+anchor + offsetHours * HOUR_MS) : null;
}

/** Nobody is greeted for a booking older than the template or the channel manager's `connectedAt`, or for a past stay. */
function isNewTo(template, { booking, apartment, connectedAt }) {
  if (booking.imported || Date.parse(booking.bookedAt) >= getCheckOutInstant(booking, apartment))
    return false;
  const starts = [template.createdAt, booking.externalBookingId && connectedAt].filter(Boolean);
  return starts.every((start) => booking.bookedAt >= start);
}

/** Whether a template is meant for a stay, leaving aside whether its time has passed. */
export const appliesTo = (template, stay) =>
  isAutomatic(template) &&
  isActiveStay(stay.booking) &&
  (stay.booking.status !== 'checked_out' || template.trigger === 'after_checkout') &&
  (template.apartmentIds.length === 0 || template.apartmentIds.includes(stay.booking.apartmentId)) &&
  (template.trigger !== 'booking_confirmed' || isNewTo(template, stay));

export const isOver = ({ booking, apartment }, now) =>
  booking.status === 'checked_out' || now >= getCheckOutInstant(booking, apartment);

/** Whether a message that was due `at` may go now. */
export const mayStillGo = (template, stay, at, now) =>
  now - at <= GRACE_MS || (template.sendLate && !isOver(stay, now));

/** An automatic message that has not joined its thread: it waits for its time, or was skipped. */
export const isPlanned = (message) => Boolean(message.scheduledAt) && !message.postedAt;

export const isScheduled = (message) => isPlanned(message) && message.status === 'queued';

/** Skipped without anyone having chosen that, so a host should hear of it. */
export const wasMissed = (message) =>
  message.status === 'skipped' && message.skipReason !== 'host' && !message.dismissed;

/** Whether a message was its template's one turn for its stay. One sent by hand is, unless it failed. */
export const usesUpTemplate = (message) =>
  Boolean(message.templateId && message.postedAt) && (message.automatic || message.status !== 'failed');

/** What turning a template on would queue: `{ booking, apartment, at }` for each of `stays`, soonest first. */
export function wouldQueue(template, stays, now, messages = []) {
  const turnedOn = { createdAt: new Date(now).toISOString(), ...template, active: true };
  const settled = new Set(
    messages
      .filter(({ templateId }) => templateId === template.id)
      .filter((message) => usesUpTemplate(message) || message.skipReason === 'host')
      .map(({ bookingId }) => bookingId),
  );
  return stays
    .filter((stay) => !settled.has(stay.booking.id) && appliesTo(turnedOn, stay))
    .map((stay) => ({ ...stay, at: sendTimeOf(turnedOn, stay) }))
    .filter(({ at }) => at >= now)
    .sort((a, b) => a.at - b.at);
}
