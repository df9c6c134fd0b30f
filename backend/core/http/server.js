import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import helmet from 'helmet';
import { createLoggerOptions, RouteLogController } from '../logging.js';
import { notFound, tooMany } from '../refusals.js';
import { answerError } from './errors.js';
import { zodValidator } from './validation.js';

const MAX_BODY_BYTES = 1024 * 1024;

export function createHttpServer({ logLevel, trustedProxies }, logStream) {
  const app = Fastify({
    logger: { ...createLoggerOptions(logLevel), stream: logStream },
    logController: new RouteLogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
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
  // Not @fastify/helmet, which rebuilds this middleware for every request.
  const setSecurityHeaders = helmet({
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", 'blob:', 'data:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, done));
  await app.register(compress, {
    globalDecompression: false,
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
  });
  await app.register(cookie);
}

export const bearerOf = (request) => request.headers.authorization?.replace(/^bearer /i, '');

/** The address that a request's rate limits count against. One IPv6 customer holds a whole /64. */
export const getClientAddress = (request) => normalizeIP(request.ip, 64);

const limitRate = (scope, config, keyGenerator) =>
  scope.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator,
    errorResponseBuilder: (_, { ttl }) => tooMany(ttl),
  });

/** Route `config` for a request that makes the server connect to an outside service. */
export const CONNECTION_CHECK_RATE_LIMIT = { rateLimit: { max: 60 } };

/** Limits a scope's requests per client address. A service posts all workspaces' webhooks, so those count per connection. */
export const limitPublicRate = (scope, { config }) =>
  limitRate(scope, config, (request) =>
    request.routeOptions.url.startsWith('/webhooks/')
      ? `${getClientAddress(request)} ${request.params.id}`
      : getClientAddress(request),
  );

/** Lets only signed-in members into a scope, and tells its routes who they are in `request.actor`. */
export async function requireSignIn(scope, { tokens, config }) {
  scope.decorateRequest('actor', null);
  scope.addHook('onRequest', async (request, reply) => {
    request.actor = tokens.read(bearerOf(request));
    reply.header('cache-control', 'no-store');
  });
  await limitRate(scope, config, (request) => request.actor.memberId);
}
