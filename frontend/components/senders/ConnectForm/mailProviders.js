import { defineText } from '@/locales';

/** Common providers' servers, and where each hands out an app password. One with no `imap` can't be read. */
export const MAIL_PROVIDERS = {
  gmail: {
    label: 'Gmail',
    smtp: { host: 'smtp.gmail.com', port: '465' },
    imap: { host: 'imap.gmail.com', port: '993' },
    how: defineText(
      'Your usual password won’t work. Turn on 2-Step Verification, then make an app password at myaccount.google.com/apppasswords.',
    ),
  },
  icloud: {
    label: 'iCloud',
    smtp: { host: 'smtp.mail.me.com', port: '587' },
    imap: { host: 'imap.mail.me.com', port: '993' },
    how: defineText(
      'Your usual password won’t work. At account.apple.com, open Sign-In and Security → App-Specific Passwords and make one.',
    ),
  },
  yahoo: {
    label: 'Yahoo',
    smtp: { host: 'smtp.mail.yahoo.com', port: '465' },
    imap: { host: 'imap.mail.yahoo.com', port: '993' },
    how: defineText(
      'Your usual password won’t work. On your Yahoo account’s Security page, generate an app password.',
    ),
  },
  fastmail: {
    label: 'Fastmail',
    smtp: { host: 'smtp.fastmail.com', port: '465' },
    imap: { host: 'imap.fastmail.com', port: '993' },
    how: defineText(
      'Your usual password won’t work. In Settings → Privacy & Security, make an app password with access to mail.',
    ),
  },
  microsoft: {
    label: 'Microsoft 365',
    smtp: { host: 'smtp.office365.com', port: '587' },
    how: defineText(
      'Your administrator must turn on Authenticated SMTP for this mailbox. Microsoft lets no password read mail, so replies stay in Outlook.',
    ),
  },
  other: {
    label: defineText('Other'),
    smtp: { host: '', port: '587' },
    imap: { host: '', port: '993' },
    how: defineText('Use the mailbox’s password, or an app password if you sign in with two steps.'),
  },
};
