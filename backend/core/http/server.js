import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { createLoggerOptions, RouteLogController } from '../logging.js';
import { notFound, tooMany } from '../refusals.js';
import { answerError } from './errors.js';
import { zodValidator } from './validation.js';

export function createHttpServer({ logLevel, trustedProxies }, logStream) {
  const app = Fastify({
    logger: { ...createLoggerOptions(logLevel), stream: logStream },
    logController: new RouteLogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: 5 * 60_000,
  });
  app.register(websocket, { options: { maxPayload: 4096 } });
  // A keep-alive connection whose request is still running would otherwise delay the shutdown by its idle timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.setValidatorCompiler(zodValidator);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  return app;
}

/** What every route gets: safe headers, compression and cookies. */
export async function addCommonPlugins(app, { publicUrl }) {
  const secure = publicUrl.startsWith('https:');
  await app.register(helmet, {
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", 'blob:', 'data:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
  });
  await app.register(compress, {
    globalDecompression: false,
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
  });
  await app.register(cookie);
}

export const bearerOf = (request) => request.headers.authorization?.replace(/^bearer /i, '');

/** Lets only signed-in members into a scope, and tells its routes who they are in `request.actor`. */
export async function requireSignIn(scope, { tokens, config }) {
  scope.decorateRequest('actor', null);
  scope.addHook('onRequest', async (request, reply) => {
    request.actor = tokens.read(bearerOf(request));
    reply.header('cache-control', 'no-store');
  });
  await scope.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.actor.memberId,
    errorResponseBuilder: (_, { ttl }) => tooMany(ttl),
  });
}
