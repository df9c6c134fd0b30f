import { field, press } from './browser.js';

const VALUES_BY_LABEL = {
  messenger: (credentials) => ({
    'Phone number ID': credentials.phoneNumberId,
    'Business account ID': credentials.businessAccountId,
    'Access token': credentials.accessToken,
    'App secret': credentials.appSecret,
  }),
  sms: ({ url, accountId, authToken, from }) => ({
    'API address': url,
    'Account ID': accountId,
    'Auth token': authToken,
    'Sender number or name': from,
  }),
  email: ({ smtp, imap }) => ({
    'Email address': smtp.user,
    Password: smtp.password,
    'Sending server': smtp.host,
    'SMTP port': smtp.port,
    'Receiving server': imap.host,
    'IMAP port': imap.port,
  }),
};

/** Fills in the steps on a sender's screen, and connects. */
export async function submitSender(page, kind, credentials) {
  for (const [label, value] of Object.entries(VALUES_BY_LABEL[kind](credentials))) {
    await field(page, label).fill(String(value));
  }
  await press(page, 'Check and connect');
}

/** The value that a copy row shows over its label. */
export const shownAs = async (page, label) =>
  (await page.getByRole('button', { name: label }).innerText()).match(/[!-~]{20,}/)[0];
