import { appliesTo, GRACE_MS, isOver, mayStillGo, sendTimeOf } from '#domain/rules/schedule.js';

export const queuedFor = (at) => ({
  status: 'queued',
  scheduledAt: at.toISOString(),
  skipReason: null,
  dismissed: false,
});

/**
 * When a template's message goes for a stay, as fields to write, or null if the stay should have none.
 * `planned` is the message so far. `moved` says that the booking's own arrival or change set this time, and
 * `since` is when the change was made.
 */
export function decideTiming(template, stay, planned, { now, since, moved }) {
  const at = sendTimeOf(template, stay);
  const timing = { trigger: template.trigger, offsetHours: template.offsetHours, at: at?.toISOString() };
  // A host's Skip outlasts a cancellation, and the template being off for a while.
  if (planned?.skipReason === 'host') return at && { timing, scheduledAt: timing.at };
  if (!appliesTo(template, stay)) return null;
  if (planned?.timing.at === timing.at) return { timing };
  if (at >= since) return { timing, ...queuedFor(at) };

  if (!moved) {
    // An import or a template's edit sends nothing late, and skips nothing. So that no guest loses a message
    // to a new offset that has already passed, it keeps the time that it had.
    if (planned?.timing.trigger !== timing.trigger) return null;
    if (planned.timing.offsetHours !== timing.offsetHours) return { timing };
  }
  if (!planned && isOver(stay, now) && now - at > GRACE_MS) return null;
  if (mayStillGo(template, stay, at, now)) return { timing, ...queuedFor(now) };
  return { timing, status: 'skipped', skipReason: 'late', scheduledAt: timing.at };
}
