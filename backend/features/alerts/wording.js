// An alert is read on a lock screen and kept by other people's servers, so it never quotes a message.
// A stranger chooses their own name, so that is left out too.

const WORDING = {
  waiting: (guest) => ({
    headline: `${guest} is waiting for a reply`,
    advice: 'Nobody on your team has answered yet. Reply in Innlet, or mark the conversation as handled.',
  }),
  failed: (guest) => ({
    headline: `An automatic message to ${guest} did not get through`,
    advice: 'It failed or was never confirmed. Open the conversation to see why, and to send it another way.',
  }),
};

/** One alert as a `letter` and as a `text`. */
export function wordAlert(cause, { booking, apartment, workspace, url }) {
  const guest = booking ? `${booking.guestName} (${apartment.name})` : 'Someone without a booking';
  const { headline, advice } = WORDING[cause](guest);
  return {
    text: `Innlet: ${headline}. ${url}`,
    letter: {
      subject: headline,
      body: `${advice}\n\nAn answer to this email does not reach the guest. The hosts of ${workspace.name} choose who gets alerts in Settings.`,
      action: { label: 'Open the conversation', url },
    },
  };
}
