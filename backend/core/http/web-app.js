import serveFiles from '@fastify/static';
import { notFound } from '../refusals.js';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\b/;
const LOOKS_LIKE_A_FILE = /\.\w+(\?|$)/;

/** Serves the built web app under /app. Every screen's address gets the one page. */
export function serveWebApp(app, root) {
  // Browsers request this path for any document that names no icon, such as JSON or an image.
  app.get('/favicon.ico', (_, reply) => reply.redirect('/app/favicon.ico'));
  app.register(
    async (scope) => {
      await scope.register(serveFiles, {
        root,
        redirect: true,
        // Serves the files that backend/precompress.js wrote.
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          reply.header(
            'cache-control',
            NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
          ),
      });
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || LOOKS_LIKE_A_FILE.test(request.url.split('?')[0])) throw notFound();
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
