-- One row per running graphile-worker pool. `id` is the `locked_by` of the jobs and queues that it holds.
create table worker_pools (
  id text primary key,
  heartbeat_at timestamptz not null
);

-- Jobs commit or roll back with the write that enqueued them. clock_timestamp() gives the jobs of one
-- transaction distinct `run_at` values, so that a named queue runs them in order.
drop function enqueue;
create function enqueue(task text, payload json, at timestamptz, key text, queue text, priority integer default 0)
  returns void language plpgsql security definer set search_path from current as $$
begin
  perform graphile_worker.add_job(task, payload, queue_name => queue, job_key => key, priority => priority,
    run_at => greatest(clock_timestamp(), now() + (at - app_now())),
    -- The queue's public view omits payloads, so delete_own_workspace() finds jobs by this flag.
    flags => array_remove(array[actor('workspace')], null));
end $$;

create index on messages (workspace_id, channel, posted_at) where status = 'queued' and posted_at is not null;

-- Receipts of successful sends that are yet to be applied.
create table pending_receipts (
  workspace_id uuid not null references workspaces on delete cascade,
  id bigint generated always as identity,
  channel text not null,
  event jsonb not null,
  primary key (workspace_id, id)
);
call guard('pending_receipts');
