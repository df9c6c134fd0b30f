import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RECORD_TYPES } from '#domain/records/index.js';
import { collectRoutes } from '../../../dev/route-list.js';
import {
  assertRoutesHaveSamples,
  createRouteFixture,
  findSentinelNames,
  getAllowedNames,
  isInAudience,
  SENTINEL_RECORDS,
  ROUTE_SAMPLES,
} from '../../support/routes/index.js';
import { startTestServer } from '../../support/server.js';
import { listenAs } from '../../support/socket.js';
import { loadAll, newOwner } from '../../support/workspace.js';

// 400 is the answer to a body that names a record which the sender cannot see.
const REFUSAL_STATUSES = [400, 401, 403, 404];

const server = await collectRoutes(startTestServer);
after(server.close);

const fixture = await createRouteFixture(server, await newOwner(server));
const actorEntries = Object.entries(fixture.actors);
const signedInEntries = actorEntries.filter(([, actor]) => isInAudience(actor, 'signedIn'));

const getNames = (records) => records.map(({ name }) => name);

const getReadableRecords = (actor) =>
  SENTINEL_RECORDS.filter(({ audience }) => isInAudience(actor, audience));

/**
 * Sends `sample` as every actor, and returns `{ actorName, actor, status, headers, text }` for each. The allowed
 * actors' success shows that the refusals were caused by rights, and not by an invalid request.
 */
async function sendAsEveryActor(sample) {
  const send = async (actorName, actor, request) => ({
    actorName,
    actor,
    ...(await sample.send(fixture, actor, request)),
  });
  const allowedEntries = actorEntries.filter(([, actor]) => isInAudience(actor, sample.audience));
  const refusedEntries = actorEntries.filter((entry) => !allowedEntries.includes(entry));

  const ownerRequest = sample.isPerActor ? null : await sample.build(fixture, fixture.actors.owner);
  const responses = await Promise.all(
    refusedEntries.map(async ([actorName, actor]) =>
      send(actorName, actor, ownerRequest ?? (await sample.build(fixture, actor))),
    ),
  );
  for (const [actorName, actor] of allowedEntries) {
    responses.push(await send(actorName, actor, await sample.build(fixture, actor)));
    await sample.restore?.(fixture, actor);
  }
  return responses;
}

test('every route has a sample', () => {
  assert.ok(server.routes.length > 0);
  assertRoutesHaveSamples(server.routes);
});

test('a route without a sample is reported by name', () => {
  assert.throws(
    () => assertRoutesHaveSamples([...server.routes, { key: 'GET /invoices' }]),
    /GET \/invoices$/,
  );
});

test('every record type has a sentinel record', () => {
  assert.deepEqual(
    new Set(SENTINEL_RECORDS.map(({ type }) => type.name)),
    new Set(Object.keys(RECORD_TYPES)),
  );
});

test('a first load holds exactly the records that its member may read', async () => {
  for (const [actorName, actor] of signedInEntries) {
    const loaded = await loadAll(actor);
    const received = SENTINEL_RECORDS.filter(({ name, type }) =>
      loaded[type.name].some(({ id }) => id === fixture[name].id),
    );
    assert.deepEqual(
      { [actorName]: getNames(received) },
      { [actorName]: getNames(getReadableRecords(actor)) },
    );
  }
});

test('a socket announces exactly the records that its member may read', async () => {
  const cursors = await Promise.all(signedInEntries.map(async ([, actor]) => (await loadAll(actor)).cursor));
  await server.settle();
  // A stay's conversation has the id of its booking, so events are matched by version.
  const versionByName = {};
  for (const { name, type } of SENTINEL_RECORDS) {
    const text = `update ${type.table} set version = 0 where id = $1 returning version::float8`;
    versionByName[name] = (await server.db.owner.query(text, [fixture[name].id])).rows[0].version;
  }

  for (const [index, [actorName, actor]] of signedInEntries.entries()) {
    const { events, close } = await listenAs(server, actor, cursors[index]);
    close();
    const announced = SENTINEL_RECORDS.filter(({ name }) =>
      events.some(({ version }) => version === versionByName[name]),
    );
    assert.deepEqual(
      { [actorName]: getNames(announced) },
      { [actorName]: getNames(getReadableRecords(actor)) },
    );
  }
});

test('every route serves only its audience, and returns each sentinel value only where it is allowed', async (t) => {
  const foundNamesByActor = new Map(actorEntries.map(([, actor]) => [actor, new Set()]));

  for (const sample of ROUTE_SAMPLES) {
    await t.test(sample.name, async () => {
      for (const { actorName, actor, status, headers, text } of await sendAsEveryActor(sample)) {
        const hasExpectedStatus = isInAudience(actor, sample.audience)
          ? status < 400
          : REFUSAL_STATUSES.includes(status);
        assert.ok(hasExpectedStatus, `${actorName} got status ${status}: ${text.slice(0, 200)}`);

        const allowedNames = getAllowedNames(fixture, actor);
        for (const name of findSentinelNames(fixture, `${headers} ${text}`)) {
          assert.ok(allowedNames.includes(name), `${actorName} received ${name}`);
          foundNamesByActor.get(actor).add(name);
        }
      }
    });
  }

  for (const [actorName, actor] of actorEntries) {
    await t.test(`${actorName} received every allowed value`, () => {
      assert.deepEqual(foundNamesByActor.get(actor), new Set(getAllowedNames(fixture, actor)));
    });
  }
});

test('no sample’s write copies a sentinel value to a wider audience', async () => {
  await server.settle();
  for (const [actorName, actor] of signedInEntries) {
    const allowedNames = getAllowedNames(fixture, actor);
    const foundNames = findSentinelNames(fixture, JSON.stringify(await loadAll(actor)));
    assert.deepEqual(
      foundNames.filter((name) => !allowedNames.includes(name)),
      [],
      `${actorName} received a forbidden value`,
    );
  }
});
