alter table apartments
  add default_cleaner_id uuid,
  add cleaning_checklist jsonb not null default '[]',
  add constraint default_cleaner_id foreign key (default_cleaner_id, workspace_id)
    references members (id, workspace_id) deferrable initially deferred;

alter table members add task_notice_channels text[] not null default '{email}';

-- Not `belongs_to_booking`: a done task stays in its apartment when the booking moves.
create table tasks (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  apartment_id uuid not null,
  booking_id uuid,
  type text not null default 'cleaning' check (type in ('cleaning', 'maintenance', 'check_in')),
  title text not null default '',
  instructions text not null default '',
  due_at timestamptz not null,
  assignee_id uuid,
  status text not null default 'todo' check (status in ('todo', 'in_progress', 'done', 'issue', 'cancelled')),
  comment text not null default '',
  photo_paths text[] not null default '{}',
  checklist_items jsonb not null default '[]',
  checklist jsonb not null default '{}',
  started_at timestamptz,
  finished_at timestamptz,
  finished_by uuid,
  -- A reported issue stays open, whatever the status becomes, until a host closes it.
  issue_open boolean not null default false,
  issue_reported_at timestamptz,
  issue_reported_by uuid,
  -- An automatic task is the clean of its booking's check-out, and `check_out_at` is the instant it was planned for.
  automatic boolean not null default false,
  check_out_at timestamptz,
  extra_clean_reason text check (extra_clean_reason in ('cancelled', 'extended')),
  -- Restored when the booking is reinstated, unlike a task that a host cancelled.
  cancelled_with_booking boolean not null default false,
  -- Copied from the next booking, for providers who receive no bookings.
  next_booking_id uuid,
  next_arrival_at timestamptz,
  next_guest_count integer,
  constraint tasks_in_workspace unique (id, workspace_id),
  constraint apartment_id foreign key (apartment_id, workspace_id)
    references apartments (id, workspace_id) on delete cascade,
  constraint booking_id foreign key (booking_id, workspace_id)
    references bookings (id, workspace_id) on delete cascade,
  constraint assignee_id foreign key (assignee_id, workspace_id)
    references members (id, workspace_id) deferrable initially deferred
);
create unique index one_clean_per_check_out on tasks (booking_id) where automatic;
create index on tasks (booking_id);
create index on tasks (apartment_id, due_at);
create index on tasks (assignee_id, due_at);
call sync_table('tasks', reads => 'team', adds => 'host', edits => 'team',
  provider_rows => '(assignee_id is null or assignee_id = (select actor_member())) and '
    || in_own_apartments('apartment_id'),
  scope => '{apartment_id, assignee_id}');
create function in_working_set(task tasks, cutoff date) returns boolean language sql stable as $$
  select task.due_at >= cutoff or task.issue_open or (not task.automatic and task.status not in ('done', 'cancelled'))
$$;

-- A provider reports progress and takes an unassigned task. Every other column is read-only for them.
create function restrict_provider_task_edits() returns trigger language plpgsql as $$
declare
  writable_columns text[] := '{status, comment, checklist, assignee_id, started_at, finished_at, finished_by,
    issue_open, issue_reported_at, issue_reported_by, version, updated_at, edit_times}';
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
create trigger restrict_provider_edits before update on tasks
  for each row execute function restrict_provider_task_edits();

-- Pending notices. A row holds the task as the member last knew it; `due_at` is null if it was not theirs.
create table task_notices (
  workspace_id uuid not null references workspaces on delete cascade,
  member_id uuid not null,
  task_id uuid not null references tasks on delete cascade,
  apartment_id uuid,
  due_at timestamptz,
  primary key (member_id, task_id)
);
call guard('task_notices');
