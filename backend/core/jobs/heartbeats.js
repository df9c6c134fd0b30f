// Longer than an HTTP call's timeout, so that a send has ended before another process looks it up.
const HEARTBEAT_TIMEOUT_MS = 60_000;

const RECORD_HEARTBEATS = `
  insert into worker_pools select unnest($1::text[]), now()
  on conflict (id) do update set heartbeat_at = excluded.heartbeat_at`;

// The second select finds a pool that died before its first heartbeat.
const UNLOCK_EXPIRED = `
  with expired as (delete from worker_pools where heartbeat_at < now() - $1::interval returning id),
  dead as (
    select id from expired
    union select locked_by from graphile_worker.jobs
    where locked_at < now() - $1::interval and locked_by not in (select id from worker_pools))
  select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0`;

const UNLOCK_STOPPED = `
  with deleted as (delete from worker_pools where id = $1)
  select graphile_worker.force_unlock_workers(array[$1::text])`;

export const recordHeartbeats = (db, poolIds) => db.owner.query(RECORD_HEARTBEATS, [poolIds]);

/** Releases the jobs and named queues of every pool, in any process, whose heartbeat has expired. */
export const unlockExpiredPools = (db) => db.owner.query(UNLOCK_EXPIRED, [`${HEARTBEAT_TIMEOUT_MS} ms`]);

export const unlockStoppedPool = (db, poolId) => db.owner.query(UNLOCK_STOPPED, [poolId]);
