import * as z from 'zod';
import { accessRequestSchema, codeRequestSchema, loginSchema } from '#domain/records/access.js';
import { getClientAddress } from '../../core/http/server.js';
import { MEDIA_TOKENS } from '../../core/http/tokens.js';
import { getRequestLanguage } from '../../core/translation.js';
import { admitMember } from './admission.js';
import { createCodes } from './codes.js';
import { requestAccess } from './requests.js';
import { createSessions, SESSION_IDLE_MS } from './sessions.js';
import { createThrottle } from './throttle.js';

const SESSION_COOKIE = 'innlet_session';
const refreshSchema = z.object({ refreshToken: z.string().max(200).optional() });

export function registerAccessRoutes(app, context) {
  const throttle = createThrottle(context);
  const codes = createCodes(context, throttle);
  const sessions = createSessions(context);
  const cookieOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.config.publicUrl.startsWith('https:'),
  };
  const mediaCookieOptions = { ...cookieOptions, path: '/media' };

  /** Returns the grant without its `refreshToken`, which a browser's scripts must never read. */
  function moveTokenToCookie(reply, { refreshToken, ...grant }) {
    reply.setCookie(SESSION_COOKIE, refreshToken, { ...cookieOptions, maxAge: SESSION_IDLE_MS / 1000 });
    const mediaToken = context.mediaTokens.issue(context.tokens.read(grant.accessToken));
    reply.setCookie(MEDIA_TOKENS.cookie, mediaToken, mediaCookieOptions);
    return grant;
  }
  const getRefreshToken = ({ body, cookies }) => body.refreshToken ?? cookies[SESSION_COOKIE] ?? '';

  app.post('/access-requests', { schema: { body: accessRequestSchema } }, async (request, reply) => {
    await throttle.count('requestsPerClient', getClientAddress(request));
    await requestAccess(context, request.body, getRequestLanguage(request));
    return reply.code(201).send({ status: 'pending' });
  });

  app.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request) => {
    await codes.send(request.body.email, getClientAddress(request), getRequestLanguage(request));
    return { status: 'sent' };
  });

  app.post('/auth/login', { schema: { body: loginSchema } }, async (request, reply) => {
    const { email, code, deviceName, cookie } = request.body;
    await codes.redeem(email, code, getClientAddress(request));
    const grant = await sessions.open(await admitMember(context, request.body), deviceName);
    return cookie ? moveTokenToCookie(reply, grant) : grant;
  });

  app.post('/auth/refresh', { schema: { body: refreshSchema } }, async (request, reply) => {
    const grant = await sessions.refresh(getRefreshToken(request));
    return request.body.refreshToken ? grant : moveTokenToCookie(reply, grant);
  });

  app.post('/auth/logout', { schema: { body: refreshSchema } }, async (request, reply) => {
    await sessions.end(getRefreshToken(request));
    reply.clearCookie(SESSION_COOKIE, cookieOptions).clearCookie(MEDIA_TOKENS.cookie, mediaCookieOptions);
    return { status: 'signed_out' };
  });
}
