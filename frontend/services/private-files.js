import { defineText } from '@/locales';

const toHeaders = (token) => ({ Authorization: `Bearer ${token}` });

/** Runs `download(headers)` with the session's token, and once more with a new token after a 401. */
export async function downloadWithToken(session, download) {
  const token = await session.token();
  try {
    return await download(toHeaders(token));
  } catch (error) {
    // A phone's downloader reports the status only in its message.
    if (!/\b401\b/.test(error.message)) throw error;
    return download(toHeaders(await session.token(token)));
  }
}

/** Access to files that must not be stored on the device: documents and message attachments. */
export const createPrivateFiles = ({ device, session }) => ({
  /** An image source for the server's `path`. Its token is not the one in `failedSource`, which may have expired. */
  async getImageSource(path, failedSource) {
    const token = await session.token(failedSource?.headers.Authorization.split(' ')[1]);
    return { uri: `${device.apiUrl}${path}`, headers: toHeaders(token) };
  },

  exportFile: ({ id, fileName, mimeType }) =>
    downloadWithToken(session, (headers) =>
      device.exportFile({ url: `${device.apiUrl}/media/${id}`, headers, fileName, mimeType }),
    ).catch((cause) => {
      throw new Error(defineText('This file could not be fetched. Check your connection and try again.'), {
        cause,
      });
    }),
});
