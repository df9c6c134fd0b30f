import { defineText } from '#domain/locales/texts.js';
import { wholeNumber } from '#domain/records/fields.js';
import { PDF } from '#domain/rules/files.js';
import { withId } from '../../core/http/record-routes.js';
import { notFound, Refusal } from '../../core/refusals.js';
import { getFileRecord } from './serving.js';

const MAX_PAGE_COUNT = 1000;

function throwUnreadable() {
  throw new Refusal(
    422,
    'unreadable_pdf',
    defineText(
      'This PDF may have a password, be damaged, or have over 1,000 pages. Try opening it outside Innlet.',
    ),
  );
}

/** Serves the pages of a stored PDF as images, so that a device shows it without keeping a copy. */
export function registerPdfPageRoutes(app, { store, adapters: { files } }, kinds) {
  async function getPdfPath({ actor, params }) {
    const record = await getFileRecord(store, actor, kinds, params.id);
    if (record.mimeType !== PDF) throw notFound();
    return record.storagePath;
  }

  app.get('/media/:id/pages', { schema: { params: withId } }, async (request) => {
    const storagePath = await getPdfPath(request);
    const pageCount = await files.countPdfPages(storagePath).catch(throwUnreadable);
    if (pageCount < 1 || pageCount > MAX_PAGE_COUNT) throwUnreadable();
    return { pageCount };
  });

  const params = withId.extend({ number: wholeNumber(1, MAX_PAGE_COUNT) });
  app.get('/media/:id/pages/:number', { schema: { params } }, async (request, reply) => {
    const storagePath = await getPdfPath(request);
    const jpeg = await files.renderPdfPage(storagePath, request.params.number - 1).catch(throwUnreadable);
    if (!jpeg) throw notFound();
    return reply.type('image/jpeg').send(jpeg);
  });
}
