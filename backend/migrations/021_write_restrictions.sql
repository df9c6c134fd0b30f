-- Rules on single columns and values, which the per-table rights of `guard` cannot express.

-- `request` starts with the member's id, and names the records that they wrote.
create policy own_keys on idempotency_keys as restrictive
  using (starts_with(request, (select actor_member()::text)) or (select actor_may('system')));

-- A retry renders the message's template as the system, so only a host may name one.
create policy hosts_send_templates on messages as restrictive for insert
  with check (template_id is null or (select actor_may('host')));

-- Refuses a member's change to any column other than the trigger's arguments. New columns are thus read-only.
create function restrict_member_columns() returns trigger language plpgsql as $$
declare
  writable_columns text[] := tg_argv || '{version, updated_at, edit_times}';
begin
  if actor_member() is not null and to_jsonb(new) - writable_columns <> to_jsonb(old) - writable_columns then
    raise insufficient_privilege;
  end if;
  return new;
end $$;

create trigger member_columns before update on conversations for each row when (not actor_may('system'))
  execute function restrict_member_columns(
    'read_up_to', 'handled_up_to', 'marked_unread', 'declined_language', 'unread_count', 'waiting_since', 'waived',
    'apartment_id');
create trigger host_only_columns before update of waived, apartment_id on conversations
  for each row when (not actor_may('host')) execute function refuse_members();

create trigger member_columns before update on photos for each row when (not actor_may('system'))
  execute function restrict_member_columns('album', 'caption', 'order', 'apartment_id', 'task_assignee_id');
create trigger member_columns before update on documents for each row when (not actor_may('system'))
  execute function restrict_member_columns('kind', 'pinned', 'apartment_id');

create function is_own_upload(uploaded_by uuid, storage_path text) returns boolean language sql stable
  return actor_may('system') or (uploaded_by = actor_member() and starts_with(storage_path, actor('workspace') || '/'));
create policy own_upload on photos as restrictive for insert with check (is_own_upload(uploaded_by, storage_path));
create policy own_upload on documents as restrictive for insert with check (is_own_upload(uploaded_by, storage_path));

create policy in_own_name on call_logs as restrictive for insert
  with check (member_id = (select actor_member()) or (select actor_may('system')));

-- The account and the email address decide who signs in as a member, and which other workspaces they reach.
create policy starts_as_invite on members as restrictive for insert
  with check ((user_id is null and status = 'invited') or (select actor_may('system')));
create trigger server_only_columns before update of user_id on members
  for each row execute function refuse_members();
create trigger server_only_columns before update of id, email on member_access
  for each row execute function refuse_members();
-- A member without this row cannot start a transaction, so a manager could lock the owner out.
alter policy deletes on member_access using ((select actor_may('system')));

-- Foreign keys are checked without policies, so those that members write have to include the workspace.
create unique index conversations_in_workspace on conversations (id, workspace_id);
alter table messages
  drop constraint conversation_id,
  add constraint conversation_id foreign key (conversation_id, workspace_id)
    references conversations (id, workspace_id) on delete cascade;

create unique index stock_items_in_workspace on stock_items (id, workspace_id);
alter table shopping_items
  drop constraint stock_item_id,
  add constraint stock_item_id foreign key (stock_item_id, workspace_id)
    references stock_items (id, workspace_id) on delete set null (stock_item_id);

alter table photos
  drop constraint task_id,
  add constraint task_id foreign key (task_id, workspace_id)
    references tasks (id, workspace_id) on delete set null (task_id);
