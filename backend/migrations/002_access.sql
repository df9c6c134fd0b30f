-- Tables without policies are out of the guarded role's reach altogether.

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique
);

create table access_requests (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  business_name text not null,
  email text not null unique,
  apartment_count integer not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table throttles (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);

create table workspaces (
  id uuid primary key,
  workspace_id uuid not null check (workspace_id = id),
  name text not null,
  owner_id uuid not null,
  status text not null default 'active' check (status in ('pending', 'active', 'suspended')),
  time_zone text not null default 'UTC',
  check_in_time text not null default '15:00',
  check_out_time text not null default '11:00',
  currency text not null default 'EUR',
  -- What every member needs to know of the connections, which only hosts may read.
  connected_channels text[] not null default '{}',
  reads_email_replies boolean not null default false,
  cm_connected boolean not null default false,
  cm_last_sync timestamptz
);
call sync_table('workspaces', reads => 'team', edits => 'host');

alter table departures add foreign key (workspace_id) references workspaces on delete cascade;

create table members (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  user_id uuid references accounts,
  display_name text not null,
  phone text,
  role text not null check (role in ('owner', 'manager', 'provider')),
  status text not null default 'invited' check (status in ('invited', 'active', 'revoked')),
  invited_at timestamptz not null default app_now()
);
create unique index one_owner on members (workspace_id) where role = 'owner';
call sync_table('members', reads => 'team', adds => 'host', edits => 'host');

create table member_access (
  id uuid primary key,
  workspace_id uuid not null,
  email text not null,
  apartment_ids uuid[] not null default '{}',
  can_see_guest_contact boolean not null default false,
  can_see_documents boolean not null default false,
  can_see_messages boolean not null default false,
  unique (email, workspace_id)
);
call side_table('member_access', 'members', reads => 'team', writes => 'host',
  provider_rows => 'id = (select actor_member())');

-- Only the owner edits the owner, and no member's own write makes, demotes or revokes one.
create policy owner_stays on members as restrictive using (true) with check (
  (select actor_may('system')) or case
    when id = (select owner_id from workspaces)
      then id = (select actor_member()) and role = 'owner' and status = 'active'
    else role <> 'owner'
  end);
create policy owner_stays on member_access as restrictive using (true) with check (
  (select actor_may('system')) or id = (select actor_member()) or id <> (select owner_id from workspaces));

-- For columns that the server keeps on a row that members may otherwise edit.
create function refuse_members() returns trigger language plpgsql as $$
begin
  if actor_member() is not null and not actor_may('system') then raise insufficient_privilege; end if;
  return new;
end $$;
create trigger kept_by_server
  before update of owner_id, status, connected_channels, reads_email_replies, cm_connected, cm_last_sync
  on workspaces for each row execute function refuse_members();

create table sessions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  device_name text not null,
  token_hash text not null unique,
  -- Still accepted until its successor is used, since the answer that carried the successor may have been lost.
  previous_token_hash text unique,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (member_id);

create function end_sessions() returns trigger language plpgsql security definer set search_path from current as $$
begin
  delete from sessions where member_id = new.id;
  return null;
end $$;
create trigger revoked after update on members for each row when (new.status = 'revoked')
  execute function end_sessions();

-- Starts a transaction as a session's member, with the rights that they have at this moment.
create function enter_as_member(session uuid, at timestamptz, out rights text[], out epoch text)
  language plpgsql security definer set search_path from current as $$
declare
  me record;
begin
  select m.id, m.workspace_id, m.role <> 'provider' as host, w.status as workspace_status, a.apartment_ids,
    a.can_see_guest_contact as contact, a.can_see_documents as documents, a.can_see_messages as messages
  into me
  from sessions s
    join members m on m.id = s.member_id and m.status = 'active'
    join member_access a on a.id = m.id
    join workspaces w on w.id = m.workspace_id
  where s.id = session;
  if not found then raise sqlstate 'IN401' using message = 'signed out'; end if;
  if me.workspace_status <> 'active' then raise sqlstate 'IN403' using message = 'suspended'; end if;

  rights := array_remove(array['team',
    case when me.host then 'host' end,
    case when me.host or me.contact then 'contact' end,
    case when me.host or me.documents then 'documents' end,
    case when me.host or me.messages then 'messages' end,
    case when me.host or me.contact or me.documents or me.messages then 'stays' end], null);
  -- Changes exactly when what this member may see does, which voids their cursors.
  epoch := left(md5(me.id || rights::text || case when me.host then '' else me.apartment_ids::text end), 12);
  perform set_config('innlet.workspace', me.workspace_id::text, true), set_config('innlet.now', at::text, true),
    set_config('innlet.system', '', true), set_config('innlet.member', me.id::text, true),
    set_config('innlet.rights', rights::text, true), set_config('innlet.apartments', me.apartment_ids::text, true);
end $$;
