import moment from 'moment-timezone';
import { formatInLanguage } from '#domain/locales/dates.js';
import { defineText } from '#domain/locales/texts.js';
import { createTranslator } from '../../core/translation.js';

// A notice never quotes a task's title, instructions or comment, since those may contain a door code.

const MAX_SMS_LINES = 3;

const TYPE_LABELS = {
  cleaning: defineText('Cleaning'),
  maintenance: defineText('Maintenance'),
  check_in: defineText('Check-in'),
};
const CHANGE_TEXTS = {
  assigned: defineText('New: {{type}} at {{assignment}}'),
  moved: defineText('Moved: {{type}} at {{assignment}} (was {{previous}})'),
  earlierArrival: defineText('Guests now arrive {{arrival}}. {{type}} at {{assignment}}'),
  cancelled: defineText('Cancelled: {{type}} at {{assignment}}'),
  unassigned: defineText('No longer yours: {{type}} at {{assignment}}'),
};

// The date is always spelled out, because the notice may be read on the next day.
const formatInstant = (instant, apartment, language) =>
  formatInLanguage(moment.tz(instant, apartment.timeZone), 'ddd D MMM HH:mm', language);

const formatDueAt = ({ dueAt, apartment }, language) => formatInstant(dueAt, apartment, language);

const formatAssignment = (assignment, language) =>
  `${assignment.apartment.name}, ${formatDueAt(assignment, language)}`;

function formatChange({ kind, type, previous, current }, language) {
  const t = createTranslator(language);
  const formatPrevious = previous?.apartmentId === current?.apartmentId ? formatDueAt : formatAssignment;
  return t(CHANGE_TEXTS[kind], {
    type: t(TYPE_LABELS[type]),
    assignment: formatAssignment(current ?? previous, language),
    previous: previous && formatPrevious(previous, language),
    arrival: current?.nextArrivalAt && formatInstant(current.nextArrivalAt, current.apartment, language),
  });
}

/** One notice for all `changes`, as the `text` and the `letter` that `notifyMember` takes. */
export function formatTaskNotice(changes, { workspace, url, language }) {
  const t = createTranslator(language);
  const workspaceName = workspace.name;
  const lines = changes.map((change) => formatChange(change, language));
  const omittedCount = lines.length - MAX_SMS_LINES;
  const smsLines =
    omittedCount > 0
      ? [...lines.slice(0, MAX_SMS_LINES), t('and {{count}} more', { count: omittedCount })]
      : lines;
  return {
    text: [`Innlet, ${workspaceName}`, ...smsLines, url].join('\n'),
    letter: {
      language,
      subject:
        lines.length === 1
          ? lines[0]
          : t('{{count}} changes to your jobs at {{workspaceName}}', { count: lines.length, workspaceName }),
      body: [
        t('Your schedule at {{workspaceName}} has changed.', { workspaceName }),
        ...lines,
        t('You can choose how you hear about changes in Settings.'),
      ].join('\n\n'),
      action: { label: t('Open your schedule'), url },
    },
  };
}
