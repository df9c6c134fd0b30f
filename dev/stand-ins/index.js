import { realClock } from '../../backend/core/clock.js';
import { startChannelManager } from './channel-manager/index.js';
import { startMail } from './mail/index.js';
import { startMessenger } from './messenger/index.js';
import { startSms } from './sms.js';

/**
 * Servers on 127.0.0.1 that speak the outside services' protocols, so that the real adapters run in development
 * and in tests. `env` holds the settings that lead a server to them.
 *
 * `messenger`, `sms` and `mail` each have `openAccount(name)`. The same name gives the same account:
 * - `credentials`: the body for PUT /connections/x. `revoke()` makes them stop working, until `restore()`.
 * - `pointAt({ webhookUrl, verifyToken })`: what a host does in the vendor's console.
 * - `sent`: `[{ id, to, body, at, status, subject?, template? }]`. Mail also has `html` and `raw`.
 * - `guestWrites({ from, body, name?, id?, at? })`: gives the webhook's HTTP status, or null if nobody answered.
 *   The same `id` repeats a message. Mail lands in the inbox as a quoted reply, or as `raw`. The messenger also
 *   takes `userId` (with no `from`, a guest who hides their number) and `content` (`{ type, [type]: {…} }`), and
 *   SMS takes `missed`, which lists the message but sends no webhook.
 * - Files are `[{ fileName, mimeType, bytes }]`: `files` in `guestWrites` (the messenger takes one, and mail embeds
 *   one that has a `cid`), in `sent` and in activity. `failsDownloads = true` withholds them (not for mail).
 * - `failNext(kind)`, once per send. The message is not taken: 'refuse', 'rate-limit', 'server-error', 'nonsense',
 *   'hang'. It is taken: 'lose-answer' (the connection is cut), 'late' (a failed receipt or a bounce follows).
 * - `holdReceipts = true` keeps receipts back, and `report(id, 'delivered' | 'failed')` sends one.
 * - The messenger only: `openWindow(phone, at)`; `refusesInReply = true`, for a shut window to fail at once and
 *   not by webhook; `templates` (`[{ name, language, text, status }]`); `holdVerdicts = true` and
 *   `judge(name, language, 'APPROVED' | 'REJECTED' | 'PAUSED')`.
 *
 * `channelManager` has accounts too; its own module describes them.
 *
 * `mail.serverMail` lists what went through SMTP_URL, and `mail.failNextServerMail(kind)` breaks it.
 * `onActivity` hears `{ channel, account, direction: 'out' | 'in', to, from, subject, body, at }`.
 */
export async function startStandIns({ ports = {}, clock = realClock } = {}) {
  const listeners = new Set();
  const announce = (activity) => listeners.forEach((listener) => listener(activity));

  const [messenger, sms, mail, channelManager] = await Promise.all([
    startMessenger({ port: ports.messenger, announce }),
    startSms({ port: ports.sms, announce }),
    startMail({ ports, announce }),
    startChannelManager({ port: ports.channelManager, clock, announce }),
  ]);

  return {
    messenger,
    sms,
    mail,
    channelManager,
    env: {
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: mail.serverSender,
      MESSENGER_API_URL: messenger.apiUrl,
      CHANNEL_MANAGER_API_URL: channelManager.apiUrl,
      ALLOWED_PRIVATE_HOSTS: '127.0.0.1',
    },
    onActivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      await Promise.all([messenger.close(), sms.close(), mail.close(), channelManager.close()]);
    },
  };
}
