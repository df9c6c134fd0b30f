import { randomUUID } from 'node:crypto';
import { connectChannels } from '../../../dev/accounts.js';
import { apiClient } from '../../../dev/api-client.js';
import { CONNECTION_PATH } from '../channel-manager.js';
import { newEmail, newMember, newOwner } from '../workspace.js';

// An audience is a named group of actors. `anyHost` includes the owner of another workspace. `apartment` and the
// audiences after it are limited to members who can see the fixture's apartment.
const SIGNED_IN_AUDIENCES = ['anyone', 'signedIn'];
const TEAM_AUDIENCES = [...SIGNED_IN_AUDIENCES, 'team'];

const PERMISSION_FIELDS = {
  contact: 'canSeeGuestContact',
  documents: 'canSeeDocuments',
  messages: 'canSeeMessages',
};
const ALL_PERMISSIONS = Object.keys(PERMISSION_FIELDS);
const PERMISSION_COMBINATIONS = [
  [],
  ['contact'],
  ['documents'],
  ['messages'],
  ['contact', 'documents'],
  ['contact', 'messages'],
  ['documents', 'messages'],
  ALL_PERMISSIONS,
];

function getProviderAudiences(permissions) {
  const audiences = [...TEAM_AUDIENCES, 'apartment', ...permissions];
  if (permissions.length > 0) audiences.push('stays');
  if (permissions.includes('documents') && permissions.includes('messages'))
    audiences.push('documentsAndMessages');
  return audiences;
}

const HOST_AUDIENCES = [...getProviderAudiences(ALL_PERMISSIONS), 'anyHost', 'host'];

/** `audience` is one audience's name, or a list of which any one is enough. No actor is in `nobody`. */
export const isInAudience = (actor, audience) =>
  [audience].flat().some((name) => actor.audiences.includes(name));

async function connectServices(server, owner, propertyName) {
  const channelManager = server.standIns.channelManager.openAccount(owner.email.split('@')[0]);
  const property = channelManager.addProperty({ name: propertyName });
  await owner.put(CONNECTION_PATH, channelManager.credentials);
  return {
    property,
    accounts: { ...(await connectChannels(server, owner)), 'channel-manager': channelManager },
  };
}

/**
 * Returns every kind of caller of `owner`'s workspace, keyed by description. Each has `audiences`, an `email`,
 * `token()`, and the stand-in `accounts` and external `property` of its workspace.
 */
export async function createActors(server, owner, { apartment, otherApartment, propertyName }) {
  const services = await connectServices(server, owner, propertyName);
  const toActor = (client, audiences) => ({ ...services, ...client, audiences });
  const createAnonymous = (...audiences) =>
    toActor({ email: newEmail('outsider'), memberId: randomUUID(), token: () => undefined }, [
      'anyone',
      ...audiences,
    ]);
  function createProvider({ id }, permissions) {
    const flags = Object.fromEntries(permissions.map((name) => [PERMISSION_FIELDS[name], true]));
    return newMember(server, owner, { apartmentIds: [id], ...flags });
  }

  const actors = {
    owner: toActor(owner, [...HOST_AUDIENCES, 'owner']),
    manager: toActor(await newMember(server, owner, { role: 'manager' }), HOST_AUDIENCES),
  };
  for (const permissions of PERMISSION_COMBINATIONS) {
    const provider = await createProvider(apartment, permissions);
    actors[`provider [${permissions}]`] = toActor(provider, getProviderAudiences(permissions));
  }
  actors['provider of another apartment'] = toActor(
    await createProvider(otherApartment, ALL_PERMISSIONS),
    TEAM_AUDIENCES,
  );

  const revoked = await newMember(server, owner, { role: 'manager' });
  await owner.delete(`/members/${revoked.memberId}`);
  actors['revoked member'] = toActor(revoked, ['anyone']);

  const pending = createAnonymous();
  const request = { name: 'Rui', businessName: 'Porto Stays', email: pending.email, apartmentCount: 1 };
  await apiClient(server.url).post('/access-requests', request);
  actors['pending account'] = pending;

  const otherOwner = await newOwner(server);
  actors['owner of another workspace'] = toActor(
    { ...otherOwner, ...(await connectServices(server, otherOwner, 'Porto Loft')) },
    [...SIGNED_IN_AUDIENCES, 'anyHost'],
  );

  actors['guest with the stay link'] = createAnonymous('guest');
  actors['visitor with the listing link'] = createAnonymous('visitor');
  actors['service with the webhook secrets'] = createAnonymous('service');
  return actors;
}
