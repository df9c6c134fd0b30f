import { createHmac } from 'node:crypto';
import { isInAudience } from '../actors.js';
import { defineSample } from '../sample.js';

const WRONG_SECRET = '0'.repeat(32);

/** A route that a secret opens. `build(fixture, secret)` gets a wrong one for actors outside `audience`. */
function defineSecretSample(name, audience, getSecret, build) {
  const buildForActor = (fixture, actor) =>
    build(fixture, isInAudience(actor, audience) ? getSecret(fixture, actor) : WRONG_SECRET);
  return defineSample(name, audience, buildForActor, { isPerActor: true });
}

const getStayToken = ({ stayToken }) => stayToken;
const getListingToken = ({ listingToken }) => listingToken;
const buildPageRequest = (_, token) => ({ params: { token } });
const buildPhotoRequest = ({ galleryPhoto }, token) => ({ params: { token, photoId: galleryPhoto.id } });

function buildSmsReceipt({ smsConnection: { id, webhookUrl } }, authToken) {
  const body = new URLSearchParams({ MessageSid: 'SM0', MessageStatus: 'delivered' });
  const signature = createHmac('sha1', authToken)
    .update(webhookUrl + [...body].flat().join(''))
    .digest('base64');
  const headers = { 'content-type': 'application/x-www-form-urlencoded', 'x-twilio-signature': signature };
  return { params: { id }, body: body.toString(), headers };
}

function buildMessengerBatch({ messengerConnection: { id } }, appSecret) {
  const body = { entry: [] };
  const signature = createHmac('sha256', appSecret).update(JSON.stringify(body)).digest('hex');
  return { params: { id }, body, headers: { 'x-hub-signature-256': `sha256=${signature}` } };
}

export const PUBLIC_SAMPLES = [
  defineSample('GET /', 'anyone'),
  defineSample('GET /health', 'anyone'),

  defineSecretSample('GET /listing/:token', 'visitor', getListingToken, buildPageRequest),
  defineSecretSample('GET /listing/:token/photos/:photoId', 'visitor', getListingToken, buildPhotoRequest),
  defineSecretSample('GET /stay/:token', 'guest', getStayToken, buildPageRequest),
  defineSecretSample('POST /stay/:token', 'guest', getStayToken, buildPageRequest),
  defineSecretSample('GET /stay/:token/photos/:photoId', 'guest', getStayToken, buildPhotoRequest),
  defineSample('POST /stay/:token (listing token)', 'nobody', ({ listingToken }) => ({
    params: { token: listingToken },
  })),
  ...['teamPhoto', 'proofPhoto', 'document', 'attachment'].map((name) =>
    defineSample(`GET /stay/:token/photos/:photoId (${name})`, 'nobody', (fixture) => ({
      params: { token: fixture.stayToken, photoId: fixture[name].id },
    })),
  ),

  defineSecretSample(
    'POST /webhooks/sms/:id',
    'service',
    (_, { accounts }) => accounts.sms.credentials.authToken,
    buildSmsReceipt,
  ),
  defineSecretSample(
    'POST /webhooks/messenger/:id',
    'service',
    (_, { accounts }) => accounts.messenger.credentials.appSecret,
    buildMessengerBatch,
  ),
  defineSecretSample(
    'GET /webhooks/messenger/:id',
    'service',
    ({ messengerConnection }) => messengerConnection.verifyToken,
    ({ messengerConnection: { id } }, token) => ({
      params: { id },
      query: { 'hub.verify_token': token, 'hub.challenge': '1' },
    }),
  ),
  defineSecretSample(
    'POST /webhooks/channel-manager/:id/:token',
    'service',
    ({ channelManagerConnection }) => channelManagerConnection.webhookUrl.split('/').at(-1),
    ({ channelManagerConnection: { id } }, token) => ({
      params: { id, token },
      body: { action: 'updateRates' },
    }),
  ),
];
