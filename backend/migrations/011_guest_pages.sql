alter table apartments
  add code_lead_hours integer not null default 3 check (code_lead_hours between 0 and 168);

-- Tokens are not synced: a host asks for a link when they need it, and no other member can read one.
create table share_links (
  id uuid primary key,
  workspace_id uuid not null,
  token text not null unique,
  foreign key (id, workspace_id) references apartments (id, workspace_id) on delete cascade
);
call guard('share_links', reads => 'host', adds => 'host', edits => 'host', deletes => 'host');

create table stay_links (
  id uuid primary key,
  workspace_id uuid not null,
  token text not null unique,
  foreign key (id, workspace_id) references bookings (id, workspace_id) on delete cascade
);
call guard('stay_links', reads => 'host', adds => 'host', edits => 'host');
