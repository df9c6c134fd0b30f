import { MAX_FILE_BYTES } from '#domain/rules/files.js';
import { createAddressGuard } from './address-guard.js';
import { createChannelManager } from './channel-manager/index.js';
import { createEmail } from './email/index.js';
import { createServerMail } from './email/server-mail.js';
import { createFiles } from './files/index.js';
import { createDownloader, createHttpClient } from './http-client.js';
import { createMessenger } from './messenger/index.js';
import { createSms } from './sms/index.js';

/** The outside services. Addresses from the operator's settings are trusted; a workspace's pass the guard. */
export function createAdapters({
  smtpUrl,
  mailFrom,
  mediaDir,
  messengerApiUrl,
  channelManagerApiUrl,
  allowedPrivateHosts = [],
  timeoutMs = 20_000,
}) {
  const guard = createAddressGuard(allowedPrivateHosts);
  const operatorHttp = createHttpClient({ timeoutMs });
  const workspaceHttp = createHttpClient({ timeoutMs, guard });
  const downloader = createDownloader({ guard, timeoutMs: timeoutMs * 3, maxBytes: MAX_FILE_BYTES });
  const email = createEmail({ guard, timeoutMs });
  const serverMail = createServerMail({ smtpUrl, mailFrom, timeoutMs });
  const files = createFiles({ mediaDir });

  return {
    messenger: messengerApiUrl
      ? createMessenger({ apiUrl: messengerApiUrl, http: operatorHttp, downloader })
      : null,
    sms: createSms({ http: workspaceHttp, downloader }),
    email,
    channelManager: channelManagerApiUrl
      ? createChannelManager({ apiUrl: channelManagerApiUrl, http: operatorHttp })
      : null,
    serverMail,
    files,
    async close() {
      email.close();
      serverMail.close();
      await Promise.all([operatorHttp.close(), workspaceHttp.close(), downloader.close(), files.close()]);
    },
  };
}
