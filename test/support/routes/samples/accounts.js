import { askForCode, resetRateLimits, signIn } from '../../../../dev/accounts.js';
import { newEmail, newOwner } from '../../workspace.js';
import { isInAudience } from '../actors.js';
import { defineSample, toNewRecord, toRecord } from '../sample.js';

const PER_ACTOR = { isPerActor: true };

const toMember = ({ memberId }, body) => toRecord({ id: memberId }, body);

const createInvite = ({ owner }) => owner.post('/members', { email: newEmail('invited') });

async function createOldInvite(fixture) {
  const invite = await createInvite(fixture);
  await fixture.server.db.owner.query(
    `update members set invited_at = invited_at - interval '1 day' where id = $1`,
    [invite.id],
  );
  return invite;
}

async function buildAccessRequest({ server }) {
  await resetRateLimits(server);
  return { body: { name: 'Rui', businessName: 'Porto Stays', email: newEmail('rui'), apartmentCount: 2 } };
}

async function buildCodeRequest({ server }, { email }) {
  await resetRateLimits(server);
  return { body: { email } };
}

async function buildLogin({ server }, { email }) {
  await resetRateLimits(server);
  return { body: { email, code: await askForCode(server, email) } };
}

async function createOwnerSession({ server, owner }) {
  await resetRateLimits(server);
  return signIn(server, owner.email);
}

async function createOwnerDevice(fixture) {
  const session = await createOwnerSession(fixture);
  return (await session.get('/devices')).devices.find(({ isCurrent }) => isCurrent);
}

/** A switch ends the sender's session, so the owner sends it from a new one. */
async function buildSwitch(fixture, actor) {
  const sender = isInAudience(actor, 'owner') ? await createOwnerSession(fixture) : actor;
  return { ...toMember(fixture.owner), sender };
}

const inviteOwnerElsewhere = async ({ server, owner }) =>
  (await newOwner(server)).post('/members', { email: owner.email });

/** The fixture's workspace has to survive, so the allowed request deletes an empty one instead. */
async function buildWorkspaceDeletion({ server, workspace }, actor) {
  if (!isInAudience(actor, 'owner')) return { ...toRecord(workspace), query: { name: workspace.name } };
  const sender = await newOwner(server);
  const { id, name } = await sender.get(`/workspaces/${sender.workspaceId}`);
  return { params: { id }, query: { name }, sender };
}

export const ACCOUNT_SAMPLES = [
  defineSample('POST /access-requests', 'anyone', buildAccessRequest),
  defineSample('POST /auth/code', 'anyone', buildCodeRequest),
  defineSample('POST /auth/login', 'signedIn', buildLogin, PER_ACTOR),
  defineSample(
    'POST /auth/refresh',
    'signedIn',
    (_, actor) => ({ body: { refreshToken: actor.getRefreshToken?.() } }),
    PER_ACTOR,
  ),
  defineSample('POST /auth/logout', 'anyone', () => ({ body: { refreshToken: 'already-ended' } })),

  defineSample('GET /devices', 'signedIn'),
  defineSample('DELETE /devices/:id', 'owner', toNewRecord(createOwnerDevice)),
  defineSample('GET /memberships', 'signedIn'),
  defineSample('POST /memberships/:id/switch', 'owner', buildSwitch, PER_ACTOR),
  defineSample('POST /memberships/:id/decline', 'owner', toNewRecord(inviteOwnerElsewhere)),

  defineSample('POST /members', 'anyHost', () => ({ body: { email: newEmail('invited') } })),
  defineSample('PATCH /members/:id', 'host', toNewRecord(createInvite, { displayName: 'Carla' })),
  defineSample('PATCH /members/:id (the owner)', 'owner', ({ owner }) =>
    toMember(owner, { phone: '+441134960993' }),
  ),
  defineSample('PATCH /members/:id (the owner’s role)', 'nobody', ({ owner }) =>
    toMember(owner, { role: 'manager' }),
  ),
  defineSample(
    'PATCH /members/:id (own profile)',
    'signedIn',
    (_, actor) => toMember(actor, { taskNoticeChannels: [] }),
    PER_ACTOR,
  ),
  defineSample(
    'PATCH /members/:id (own permissions)',
    'anyHost',
    (_, actor) => toMember(actor, { canSeeDocuments: true }),
    PER_ACTOR,
  ),
  defineSample('DELETE /members/:id', 'host', toNewRecord(createInvite)),
  defineSample('DELETE /members/:id (the owner)', 'nobody', ({ owner }) => toMember(owner)),
  defineSample('POST /members/:id/revoke', 'host', toNewRecord(createInvite)),
  defineSample('POST /members/:id/resend', 'host', toNewRecord(createOldInvite)),

  defineSample('PATCH /workspaces/:id', 'host', ({ workspace }) =>
    toRecord(workspace, { checklistDismissed: true }),
  ),
  defineSample(
    'POST /workspaces/:id/transfer',
    'owner',
    ({ workspace, actors }) => toRecord(workspace, { memberId: actors.manager.memberId }),
    {
      restore: ({ workspace, owner, actors }) =>
        actors.manager.post(`/workspaces/${workspace.id}/transfer`, { memberId: owner.memberId }),
    },
  ),
  defineSample('DELETE /workspaces/:id', 'owner', buildWorkspaceDeletion, PER_ACTOR),
];
