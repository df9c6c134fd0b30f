import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { defineText } from '#domain/locales/texts.js';
import { applyEdit, keepLatest } from '#domain/rules/merge.js';
import { forbidden, invalid, limitReached, notFound } from '../refusals.js';
import { checkCountLimit, hasCountLimit } from './count-limits.js';
import { asRecord, insertStatement, prepared, sideStatements, updateStatement } from './statements.js';

const SET_SYSTEM = `select set_config('innlet.system', $1, true)`;
// Each key that a map field ever had keeps an edit time, so this also bounds the maps.
const MAX_EDIT_TIMES = 5000;

/** Acts for a workspace as a whole: jobs, webhooks and guest pages. */
export const systemOf = (workspaceId) => ({ workspaceId, memberId: null, sessionId: null });

function check(type, record) {
  const faults = type.check(record);
  if (faults) throw invalid(faults);
}

/**
 * One actor's work inside a database transaction, under row-level policies.
 * Statements are pipelined: they run in the order of the calls, without waiting for each other's answers.
 */
export class Transaction {
  #client;
  #catalogue;
  #reactions;
  #isSystem;
  #entered;
  #sent = [];
  #lastKeyedJob = null;
  allSent = false;

  constructor({ client, actor, now, catalogue, reactions }) {
    this.#client = client;
    this.#catalogue = catalogue;
    this.#reactions = reactions;
    this.#isSystem = !actor.sessionId;
    this.workspaceId = actor.workspaceId;
    this.memberId = actor.memberId;
    this.now = now;
    this.#entered = this.#isSystem
      ? this.query('select enter_as_system($1, $2)', [actor.workspaceId, now.toISOString()])
      : this.query('select * from enter_as_member($1, $2)', [actor.sessionId, now.toISOString()]);
  }

  /** Runs `work`, and waits for every statement. The first failure is the cause of all that follow it. */
  async run(work) {
    try {
      return await work(this);
    } finally {
      await Promise.all(this.#sent);
    }
  }

  /** Gives the rows. There is no need to wait for them: a failure fails the transaction anyway. */
  query(text, values) {
    const rows = this.#client.query(prepared(text, values)).then((result) => result.rows);
    rows.catch(() => {});
    this.#sent.push(rows);
    return rows;
  }

  /** The acting member's `{ rights, epoch }`. */
  async standing() {
    return (await this.#entered)[0];
  }

  /** For work that no policy would stop, such as calling an outside service or continuing as the system. */
  async require(right) {
    if (!this.#isSystem && !(await this.standing()).rights.includes(right)) throw forbidden();
  }

  /** Runs `work` with every right in this workspace. Start no other work until it has finished. */
  async asSystem(work) {
    if (this.#isSystem) return work();
    this.#isSystem = true;
    this.query(SET_SYSTEM, ['on']);
    try {
      return await work();
    } finally {
      this.#isSystem = false;
      this.query(SET_SYSTEM, ['']);
    }
  }

  /** A job with the same `key` is replaced. Jobs in one `queue` run one at a time. A lower `priority` runs first. */
  enqueue(task, payload, { at = this.now, key, queue, priority = 0 } = {}) {
    const fullPayload = JSON.stringify({ workspaceId: this.workspaceId, ...payload });
    const job = [task, fullPayload, at, key, queue, priority];
    // Replacing a job with an identical one would change nothing.
    if (isDeepStrictEqual(job, this.#lastKeyedJob)) return;
    if (key) this.#lastKeyedJob = job;
    this.query('select enqueue($1, $2, $3, $4, $5, $6)', job);
  }

  dequeue(key) {
    this.#lastKeyedJob = null;
    this.query('select dequeue($1)', [key]);
  }

  /** Records that meet `condition`: SQL over the type's columns, which may go on with `order by` and `limit`. */
  async select(type, condition = 'true', values = []) {
    const layout = this.#catalogue[type.name];
    const rows = await this.query(
      `select ${asRecord(layout)} from ${layout.from} where ${condition}`,
      values,
    );
    return rows.map((row) => row.record);
  }

  async find(type, id) {
    return (await this.select(type, 'id = $1', [id]))[0];
  }

  /** Like `find`, but refuses with 404. */
  async get(type, id) {
    const record = await this.find(type, id);
    if (!record) throw notFound();
    return record;
  }

  /** A member's create is checked against the type's count limit. An import's or a reaction's is not. */
  async create(type, values) {
    if (!this.#isSystem && hasCountLimit(type)) await checkCountLimit(this, type, values);
    return this.#react(type, null, await this.#insert(type, values));
  }

  /** `create` as the work's last step. Where nothing reacts to it, the commit follows without a round trip. */
  async createAndFinish(type, values) {
    if (this.#reactions[type.name] || hasCountLimit(type)) return this.create(type, values);
    const record = this.#insert(type, values);
    this.allSent = true;
    return record;
  }

  /**
   * Applies an edit. With `changedAt` (epoch milliseconds) it is a person's edit, and leaves alone the fields
   * that someone edited later. `alongside(edit, before)` gives more fields to write with what is left of it.
   */
  async update(type, id, edit, { changedAt, alongside } = {}) {
    const layout = this.#catalogue[type.name];
    const [row] = await this.query(
      `select ${asRecord(layout)}, edit_times from ${layout.from} where id = $1`,
      [id],
    );
    if (!row) throw notFound();
    return this.#updateRow(type, row, edit, { changedAt, alongside });
  }

  /**
   * `update` without its read. `record` must be the row as it is now: read in this transaction, with the same
   * rights, and not written since. What `create` or `update` returns is not, as a reaction may have rewritten it.
   */
  updateLoaded(type, record, edit) {
    return this.#updateRow(type, { record }, edit);
  }

  async remove(type, id) {
    const before = await this.get(type, id);
    const deleted = await this.query(`delete from ${type.table} where id = $1 returning id`, [id]);
    if (deleted.length === 0) throw forbidden();
    await this.#react(type, before, null);
    return before;
  }

  #insert(type, { id = randomUUID(), ...values }) {
    const record = applyEdit(type, { ...type.defaults, id }, values);
    check(type, record);
    return this.#save(type, id, record, insertStatement(this.#catalogue[type.name], type.table, record));
  }

  async #updateRow(type, row, fullEdit, { changedAt, alongside } = {}) {
    const before = row.record;
    const given = Object.fromEntries(Object.entries(fullEdit).filter(([, value]) => value !== undefined));
    const { edit, editTimes } = changedAt
      ? keepLatest(type, row.edit_times, given, changedAt)
      : { edit: given };
    if (editTimes && Object.keys(editTimes).length > MAX_EDIT_TIMES)
      throw limitReached(defineText('This has too many entries.'));
    const next = applyEdit(type, before, { ...edit, ...(await alongside?.(edit, before)) });
    const changed = Object.entries(next).filter(([field, value]) => !isDeepStrictEqual(value, before[field]));
    if (changed.length === 0 && !editTimes) return before;
    check(type, next);
    // Any other version makes the row take a new one, also when only a side table changes.
    const values = { ...Object.fromEntries(changed), editTimes, version: 0 };
    const statement = updateStatement(this.#catalogue[type.name], type.table, before.id, values);
    const after = await this.#save(type, before.id, values, statement);
    return this.#react(type, before, after);
  }

  async #save(type, id, values, [text, parameters]) {
    const layout = this.#catalogue[type.name];
    if (layout.sideTables.length === 0) {
      return (await this.query(`${text} returning ${asRecord(layout)}`, parameters))[0].record;
    }
    this.query(text, parameters);
    for (const statement of sideStatements(layout, id, values)) this.query(...statement);
    return this.get(type, id);
  }

  async #react(type, before, after) {
    const reactions = this.#reactions[type.name];
    if (!reactions) return after;
    await this.asSystem(async () => {
      for (const react of reactions) await react(this, { before, after });
    });
    return after;
  }
}
