-- Stored apart from `comment`, so that editing the comment never changes a reported issue.
alter table tasks add column issue_text text not null default '';

-- Adds `issue_text` to the columns that a provider may write.
create or replace function restrict_provider_task_edits() returns trigger language plpgsql as $$
declare
  writable_columns text[] := '{status, comment, checklist, assignee_id, started_at, finished_at, finished_by,
    issue_open, issue_text, issue_reported_at, issue_reported_by, version, updated_at, edit_times}';
begin
  if actor_member() is null or actor_may('host') then return new; end if;
  if to_jsonb(new) - writable_columns <> to_jsonb(old) - writable_columns
    or (old.assignee_id is not null and new.assignee_id is null)
    or (old.status <> 'cancelled' and new.status = 'cancelled')
    or (old.status = 'cancelled' and new.status not in ('cancelled', 'done'))
    or (old.issue_open and not new.issue_open)
    or (new.finished_by is distinct from old.finished_by and new.finished_by <> actor_member())
    or (new.issue_reported_by is distinct from old.issue_reported_by and new.issue_reported_by <> actor_member())
  then raise insufficient_privilege; end if;
  return new;
end $$;
