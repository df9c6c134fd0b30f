import { ascending } from '#domain/rules/order.js';

const getLocalDay = (instant) => new Date(instant).toDateString();

/**
 * A thread's rows in order: `{ id, type, time, startsDay }`, with a `message` or a `callLog`.
 * Messages that the server does not have yet stay last, whenever they were written.
 */
export function listTimelineRows(messages, callLogs) {
  const messageRows = messages.map((message) => {
    const { id, direction, postedAt, createdAt } = message;
    return { id, type: direction, time: postedAt ?? createdAt, message };
  });
  const callRows = callLogs
    .filter(({ calleeId }) => !calleeId)
    .map((callLog) => ({ id: callLog.id, type: 'call', time: callLog.startedAt, callLog }));
  const rows = [
    ...[...messageRows.filter(({ message }) => message.postedAt), ...callRows].sort(ascending('time')),
    ...messageRows.filter(({ message }) => !message.postedAt),
  ];
  const days = rows.map(({ time }) => getLocalDay(time));
  return rows.map((row, index) => ({ ...row, startsDay: days[index] !== days[index - 1] }));
}
