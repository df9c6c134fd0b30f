import { defineText } from '#domain/locales/texts.js';
import { createTranslator } from '../../core/translation.js';

// An alert is read on a lock screen and kept by other people's servers, so it never quotes a message.
// A stranger chooses their own name, so that is left out too.

const WORDING = {
  waiting: {
    headline: defineText('{{guest}} is waiting for a reply'),
    advice: defineText(
      'Nobody on your team has answered yet. Reply in Innlet, or mark the conversation as handled.',
    ),
  },
  failed: {
    headline: defineText('An automatic message to {{guest}} did not get through'),
    advice: defineText(
      'It failed or was never confirmed. Open the conversation to see why, and to send it another way.',
    ),
  },
};

/** One alert in `language`, as a `letter` and as a `text`. */
export function formatAlert(cause, { booking, apartment, workspace, url, language }) {
  const t = createTranslator(language);
  const guest = booking ? `${booking.guestName} (${apartment.name})` : t('Someone without a booking');
  const headline = t(WORDING[cause].headline, { guest });
  const footer = t(
    'An answer to this email does not reach the guest. The hosts of {{workspaceName}} choose who gets alerts in Settings.',
    { workspaceName: workspace.name },
  );
  return {
    text: `Innlet: ${headline}. ${url}`,
    letter: {
      language,
      subject: headline,
      body: `${t(WORDING[cause].advice)}\n\n${footer}`,
      action: { label: t('Open the conversation'), url },
    },
  };
}
