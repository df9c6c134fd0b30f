create table approvals (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  -- Its name at the messenger.
  name text not null,
  language text not null,
  -- As the host wrote it, with its placeholders.
  body text not null,
  status text not null check (status in ('submitting', 'failed', 'pending', 'approved', 'paused', 'rejected')),
  detail text,
  unique (workspace_id, name, language)
);
call sync_table('approvals', reads => 'host');
