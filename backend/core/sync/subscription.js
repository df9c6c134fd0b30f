import { readPosition, TYPE_BY_TABLE } from './position.js';

const EVENTS_PER_READ = 1000;

function readChanged(tx, table, since) {
  const kind = table === 'departures' ? 'table_name' : (TYPE_BY_TABLE[table].eventBy?.field ?? 'null');
  return tx.query(
    `select id, version::float8, ${kind} as kind from ${table}
      where version > $1 order by ${table}.version limit ${EVENTS_PER_READ}`,
    [since],
  );
}

function eventType(table, kind) {
  if (table === 'departures') return TYPE_BY_TABLE[kind].event;
  const { event, eventBy } = TYPE_BY_TABLE[table];
  return eventBy?.events[kind] ?? event;
}

export class RightsChanged extends Error {}

/**
 * One device's stream of events. A wake-up names only tables; the subscription reads them as its member, so
 * policies decide what it hears of. Wake-ups that come during a read are merged into the next.
 */
export function subscribe({ store, actor, cursor, onEvent, onFailure }) {
  const stale = new Set();
  const seen = {};
  let start;
  let reading = true;

  async function readOnce() {
    const tables = [...stale];
    stale.clear();
    await store.read(actor, async (tx) => {
      const [{ epoch }, ...lists] = await Promise.all([
        tx.standing(),
        ...tables.map((table) => readChanged(tx, table, seen[table] ?? start.version)),
      ]);
      if (epoch !== start.epoch) throw new RightsChanged();
      tables.forEach((table, index) => {
        for (const { id, version, kind } of lists[index]) {
          seen[table] = version;
          onEvent({ type: eventType(table, kind), id, version });
        }
        if (lists[index].length === EVENTS_PER_READ) stale.add(table);
      });
    });
  }

  async function readAll() {
    reading = true;
    while (stale.size > 0) await readOnce();
    reading = false;
  }

  async function catchUp() {
    const position = await store.read(actor, readPosition);
    // A device with no usable cursor is about to load everything, and needs no events for it.
    const resumes = position.accepts(cursor) && !cursor.firstLoad;
    start = { epoch: position.epoch, version: resumes ? cursor.version : position.version };
    for (const table of position.tablesChangedSince(start.version)) stale.add(table);
    await readAll();
  }

  return {
    caughtUp: catchUp().catch(onFailure),
    wake(tables) {
      for (const table of tables) stale.add(table);
      if (!reading) readAll().catch(onFailure);
    },
  };
}
