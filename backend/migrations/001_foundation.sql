-- Who is acting, what they may see, and how changes reach devices. docs/architecture.md explains the design.

-- A reused connection gives '' for a setting that an earlier transaction made.
create function actor(key text) returns text language sql stable
  return nullif(current_setting('innlet.' || key, true), '');

create function actor_workspace() returns uuid language sql stable return actor('workspace')::uuid;
create function actor_member() returns uuid language sql stable return actor('member')::uuid;
create function actor_apartments() returns uuid[] language sql stable return actor('apartments')::uuid[];

-- Rights: team (every member), stays, contact, documents, messages, host, and system (which has them all).
create function actor_may(needed text) returns boolean language sql stable
  return actor('system') is not null or coalesce(needed = any (actor('rights')::text[]), false);

-- The server's clock, not the database's.
create function app_now() returns timestamptz language sql stable
  return coalesce(actor('now')::timestamptz, now());

create function enter_as_system(workspace uuid, at timestamptz) returns void language plpgsql as $$
begin
  perform set_config('innlet.workspace', workspace::text, true), set_config('innlet.now', at::text, true),
    set_config('innlet.system', 'on', true), set_config('innlet.member', '', true),
    set_config('innlet.rights', '', true), set_config('innlet.apartments', '', true);
end $$;

-- The usual `provider_rows` of `guard`.
create function in_own_apartments(column_name text) returns text language sql immutable
  return format('%I = any ((select actor_apartments())::uuid[])', column_name);

-- Row-level policies for a table: the right that each command needs, and which rows a provider is limited to.
-- Each (select ...) is worked out once per statement instead of once per row.
create procedure guard(
  target regclass, reads text default 'system', adds text default 'system', edits text default 'system',
  deletes text default 'system', provider_rows text default 'true'
) language plpgsql as $$
begin
  execute format($sql$
    alter table %1$s enable row level security, alter workspace_id set default actor_workspace();
    create policy reads on %1$s using (
      workspace_id = (select actor_workspace() where actor_may(%2$L)) and ((select actor_may('host')) or (%6$s)));
    create policy adds on %1$s as restrictive for insert with check ((select actor_may(%3$L)));
    create policy edits on %1$s as restrictive for update using (true) with check ((select actor_may(%4$L)));
    create policy deletes on %1$s as restrictive for delete using ((select actor_may(%5$L)));
  $sql$, target, reads, adds, edits, deletes, provider_rows);
end $$;

-- Versions are taken under the workspace's lock, so they commit in order and a cursor never skips one.
-- That needs CACHE 1.
create sequence sync_version cache 1;

create function lock_workspace(workspace uuid) returns void language sql
  return pg_advisory_xact_lock(hashtextextended(workspace::text, 0));

-- Part of every cursor. Replacing it makes each device load everything again.
create table database_generation (generation text not null default left(gen_random_uuid()::text, 8));
insert into database_generation default values;
create function current_generation() returns text language sql stable security definer
  return (select generation from database_generation);

-- A record that was deleted, or left the sight of providers, with the scope that it had.
create table departures (
  workspace_id uuid not null,
  version bigint not null,
  table_name text not null,
  id uuid not null,
  deleted boolean not null,
  audience text not null,
  apartment_id uuid,
  primary key (workspace_id, version)
);
call guard('departures', reads => 'team',
  provider_rows => 'actor_may(audience) and (apartment_id is null or ' || in_own_apartments('apartment_id') || ')');
create policy hosts_keep_moved_rows on departures as restrictive for select
  using (deleted or not (select actor_may('host')) or (select actor_may('system')));

create function stamp_version() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' or new is distinct from old then
    perform lock_workspace(new.workspace_id), pg_notify('changes', new.workspace_id || ' ' || tg_table_name);
    new.version := nextval('sync_version');
    new.updated_at := app_now();
  end if;
  return new;
end $$;

create function note_departure() returns trigger language plpgsql security definer set search_path from current as $$
begin
  perform lock_workspace(old.workspace_id), pg_notify('changes', old.workspace_id || ' departures');
  insert into departures
  select old.workspace_id, nextval('sync_version'), tg_table_name, old.id, tg_op = 'DELETE', tg_argv[0],
    case tg_table_name when 'apartments' then old.id else (to_jsonb(old) ->> 'apartment_id')::uuid end
  from workspaces where id = old.workspace_id;
  return case tg_op when 'DELETE' then old else new end;
end $$;

-- Makes a table a synced record type. `scope` lists the columns that `provider_rows` reads.
create procedure sync_table(
  target regclass, reads text, adds text default 'system', edits text default 'system',
  deletes text default 'system', provider_rows text default 'true', scope text[] default '{}'
) language plpgsql as $$
begin
  call guard(target, reads, adds, edits, deletes, provider_rows);
  -- Triggers fire in the order of their names, so a departure takes its version before the row does.
  execute format($sql$
    alter table %1$s
      add version bigint not null,
      add created_at timestamptz not null default app_now(),
      add updated_at timestamptz not null,
      add edit_times jsonb not null default '{}';
    create index on %1$s (workspace_id, version);
    create trigger sync_1_deleted before delete on %1$s for each row execute function note_departure(%2$L);
    create trigger sync_2_version before insert or update on %1$s for each row execute function stamp_version();
  $sql$, target, reads);
  if scope <> '{}' then
    execute format(
      'create trigger sync_1_moved before update on %s for each row when (%s) execute function note_departure(%L)',
      target, (select string_agg(format('old.%1$I is distinct from new.%1$I', name), ' or ') from unnest(scope) name),
      reads);
  end if;
end $$;

-- Gives a record fields that fewer people may read than its row. To the others they are null.
create procedure side_table(
  target regclass, parent regclass, reads text, writes text default 'system', provider_rows text default 'true'
) language plpgsql as $$
begin
  execute format($sql$
    create unique index if not exists %3$I on %2$s (id, workspace_id);
    alter table %1$s add constraint extends foreign key (id, workspace_id)
      references %2$s (id, workspace_id) on delete cascade;
  $sql$, target, parent, parent::text || '_in_workspace');
  call guard(target, reads, writes, writes, writes,
    format('(%s) and exists (select from %s parent where parent.id = %s.id)', provider_rows, parent, target));
end $$;

create table idempotency_keys (
  workspace_id uuid not null,
  key text not null,
  request text not null,
  record_id uuid,
  created_at timestamptz not null default app_now(),
  primary key (workspace_id, key)
);
call guard('idempotency_keys', reads => 'team', adds => 'team');

-- Jobs commit or roll back with the write that asked for them.
create function enqueue(task text, payload json, at timestamptz, key text, queue text) returns void
  language plpgsql security definer set search_path from current as $$
begin
  perform graphile_worker.add_job(task, payload, queue_name => queue, job_key => key,
    run_at => now() + greatest(at - app_now(), interval '0'));
end $$;

create function dequeue(key text) returns void language plpgsql security definer set search_path from current as $$
begin
  perform graphile_worker.remove_job(key);
end $$;
