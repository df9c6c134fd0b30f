import moment from 'moment-timezone';

// A notice never quotes a task's title, instructions or comment, since those may contain a door code.

const MAX_SMS_LINES = 3;

const TYPE_LABELS = { cleaning: 'Cleaning', maintenance: 'Maintenance', check_in: 'Check-in' };
const KIND_LABELS = {
  assigned: 'New',
  moved: 'Moved',
  cancelled: 'Cancelled',
  unassigned: 'No longer yours',
};

// The date is always spelled out, because the notice may be read on the next day.
const formatDueAt = ({ dueAt, apartment }) =>
  moment.tz(dueAt, apartment.timeZone).locale('en').format('ddd D MMM HH:mm');

const formatAssignment = (assignment) => `${assignment.apartment.name}, ${formatDueAt(assignment)}`;

function formatChange({ kind, type, previous, current }) {
  const line = `${KIND_LABELS[kind]}: ${TYPE_LABELS[type]} at ${formatAssignment(current ?? previous)}`;
  if (kind !== 'moved') return line;
  const isSameApartment = previous.apartmentId === current.apartmentId;
  return `${line} (was ${isSameApartment ? formatDueAt(previous) : formatAssignment(previous)})`;
}

/** One notice for all `changes`, as the `text` and the `letter` that `notifyMember` takes. */
export function formatTaskNotice(changes, { workspace, url }) {
  const lines = changes.map(formatChange);
  const omittedCount = lines.length - MAX_SMS_LINES;
  const smsLines = omittedCount > 0 ? [...lines.slice(0, MAX_SMS_LINES), `and ${omittedCount} more`] : lines;
  return {
    text: [`Innlet, ${workspace.name}`, ...smsLines, url].join('\n'),
    letter: {
      subject: lines.length === 1 ? lines[0] : `${lines.length} changes to your jobs at ${workspace.name}`,
      body: `Your schedule at ${workspace.name} has changed.\n\n${lines.join('\n')}\n\nYou can choose how you hear about changes in Settings.`,
      action: { label: 'Open your schedule', url },
    },
  };
}
