import { FormData } from 'undici';
import { MAX_FILE_BYTES, PDF } from '#domain/rules/files.js';
import { retry } from '../outcomes.js';
import { failureOf } from './errors.js';

/** Media transfer. `call` reaches the operator's API address; a media URL is not that, so `downloader` guards it. */
export function createMedia({ call, downloader }) {
  return {
    /** Uploads `file`. Returns `{ content }` for the message that carries it, or `{ failure }`. */
    async uploadFile(credentials, { fileName, mimeType, bytes }, caption) {
      const form = new FormData();
      form.set('messaging_product', 'whatsapp');
      form.set('type', mimeType);
      form.set('file', new Blob([bytes], { type: mimeType }), fileName);
      const response = await call(credentials, `${credentials.phoneNumberId}/media`, form);
      if (!response.ok || !response.json?.id) {
        const failure = failureOf(response);
        // An upload reaches no guest, so it is safe to repeat even when its outcome is unknown.
        return { failure: failure.outcome === 'unknown' ? retry(failure.detail) : failure };
      }
      const media = { id: response.json.id, caption: caption || undefined };
      return {
        content:
          mimeType === PDF
            ? { type: 'document', document: { ...media, filename: fileName } }
            : { type: 'image', image: media },
      };
    },

    /** A media URL expires after five minutes, so every attempt asks for a new one. */
    async downloadFile(credentials, { mediaId }) {
      const { ok, json } = await call(credentials, encodeURIComponent(mediaId));
      if (!ok || !json?.url) return { fault: 'unavailable' };
      if (json.file_size > MAX_FILE_BYTES) return { fault: 'too_large' };
      return downloader.download(json.url, { authorization: `Bearer ${credentials.accessToken}` });
    },
  };
}
