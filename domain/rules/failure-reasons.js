import { defineText } from '../locales/texts.js';

/**
 * Why a message did not go, in a host's words. No sentence holds a number or an address, so that anyone who
 * may read the message may read its reason.
 */
export const FAILURE_REASONS = {
  not_connected: defineText('This channel is not connected.'),
  no_phone: defineText('The guest has no phone number.'),
  no_email: defineText('The guest has no email address.'),
  no_platform: defineText('This booking did not come from a platform.'),
  window_shut: defineText('WhatsApp only takes messages for 24 hours after the guest last wrote there.'),
  opted_out: defineText('The guest asked not to get messages on this channel.'),
  bad_address: defineText('The guest’s number or address does not exist.'),
  unreachable: defineText('The guest could not be reached on this channel.'),
  bounced: defineText('The guest’s mail server sent the email back.'),
  too_long: defineText('The message is too long for this channel.'),
  no_files: defineText('This channel can’t send photos or PDFs.'),
  file_too_large: defineText(
    'The file is too large for this channel. Email takes 15 MB, and WhatsApp takes photos of 5 MB.',
  ),
  file_deleted: defineText('The file is no longer stored. Attach it again.'),
  content_refused: defineText('The service refused what this message contains.'),
  bad_credentials: defineText('The service no longer accepts your sign-in details.'),
  account_problem: defineText('The service reports a problem with your account or sender.'),
  daily_limit: defineText('Today’s limit for shared email is reached. Connect your own email to send more.'),
  service_down: defineText('The service could not be reached.'),
  stay_cancelled: defineText('The booking was cancelled before this could go.'),
  no_answer: defineText('The service never confirmed it. The guest may or may not have it.'),
  restored: defineText('The server was restored from a backup. The guest may or may not have it.'),
};

/** Reasons that lie with the connection and not with one guest, so hosts are told in Settings too. */
export const CONNECTION_FAULTS = ['bad_credentials', 'account_problem'];
