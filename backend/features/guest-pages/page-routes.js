import formbody from '@fastify/formbody';
import { systemOf } from '../../core/db/transaction.js';
import { refusalFor } from '../../core/http/errors.js';
import { notFound } from '../../core/refusals.js';
import { sendFile } from '../media/index.js';
import { getLinkUrl, resolveToken, SHARE_LINK, STAY_LINK } from './links.js';
import { getReader } from './reader.js';
import { CONTENT_POLICY, renderNoticePage } from './views/frame.js';
import { renderListingPage } from './views/listing-page.js';
import { renderStayPage } from './views/stay-page.js';
import { loadListing, loadStay } from './visits.js';

const HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow, noarchive',
  'referrer-policy': 'no-referrer',
  'content-security-policy': CONTENT_POLICY,
};

// Codes are only ever the answer to a POST, which link previews, crawlers and mail scanners don't make.
const PAGES = [
  { kind: SHARE_LINK, method: ['GET'], load: loadListing, render: renderListingPage },
  { kind: STAY_LINK, method: ['GET', 'POST'], load: loadStay, render: renderStayPage },
];

const sendPage = (reply, status, page) =>
  reply.code(status).type('text/html; charset=utf-8').send(String(page));

export function registerPageRoutes(app, { adapters, config, db, store }) {
  app.register(formbody);
  app.addHook('onSend', async (_, reply) => void reply.headers(HEADERS));
  app.setErrorHandler((error, request, reply) => {
    const status = refusalFor(error)?.status ?? 500;
    if (status === 500)
      request.log.error({ err: error, route: request.routeOptions.url }, 'A guest page failed');
    return sendPage(
      reply,
      status,
      renderNoticePage(status === 404 ? 'missing' : 'failed', getReader(request)),
    );
  });

  for (const { kind, method, load, render } of PAGES) {
    async function loadVisit({ params }) {
      const link = await resolveToken(db, kind, params.token);
      const visit = link && (await store.read(systemOf(link.workspaceId), (tx) => load(tx, link.id)));
      if (!visit) throw notFound();
      return { ...visit, path: `${kind.path}/${link.token}`, url: getLinkUrl(config, kind, link.token) };
    }

    app.route({
      method,
      url: `${kind.path}/:token`,
      async handler(request, reply) {
        const visit = await loadVisit(request);
        const reader = getReader(request, visit);
        if (visit.ended) return sendPage(reply, 410, renderNoticePage('ended', reader));
        return sendPage(reply, 200, render({ ...visit, ...reader, revealsCodes: request.method === 'POST' }));
      },
    });

    app.get(`${kind.path}/:token/photos/:photoId`, async (request, reply) => {
      const { photos = [] } = await loadVisit(request);
      const photo = photos.find(({ id }) => id === request.params.photoId);
      if (!photo) throw notFound();
      return sendFile(reply, adapters.files, photo, request.query.size === 'full' ? 'full' : 'medium');
    });
  }
}
