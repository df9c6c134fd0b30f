-- Every member edits their own profile. Role and status stay with hosts, as does all of member_access.
alter policy edits on members with check ((select actor_may('host')) or id = (select actor_member()));
create trigger host_only_columns before update of id, workspace_id, user_id, role, status, invited_at, created_at
  on members for each row when (not actor_may('host')) execute function refuse_members();

create index on members (user_id);

-- Apartments that a member can no longer open, and whose door code has not changed since.
create table member_door_codes (
  id uuid primary key,
  workspace_id uuid not null,
  known_code_apartment_ids uuid[] not null default '{}'
);
call side_table('member_door_codes', 'members', reads => 'host');

alter table idempotency_keys add foreign key (workspace_id) references workspaces on delete cascade;

-- An address has one access request. Once it owns no workspace, it may file another.
create function delete_unused_access_requests() returns void
  language sql security definer set search_path from current as $$
  delete from access_requests r where status = 'approved' and not exists (
    select from member_access a join members m using (id) where a.email = r.email and m.role = 'owner')
$$;

-- Deletes the acting owner's workspace, its jobs, and the accounts that belonged to no other workspace.
create function delete_own_workspace() returns void
  language plpgsql security definer set search_path from current as $$
declare
  target uuid := actor_workspace();
  account_ids uuid[] := array(select user_id from members where workspace_id = target);
begin
  delete from workspaces where id = target and owner_id = actor_member();
  if not found then raise insufficient_privilege; end if;

  delete from accounts a where id = any (account_ids) and not exists (select from members where user_id = a.id);
  perform delete_unused_access_requests();
  -- enqueue() flags a job with its workspace id. Jobs that cron tasks add in bulk have the id in their key.
  perform graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where flags ? target::text or strpos(key, target::text) > 0));
end $$;
