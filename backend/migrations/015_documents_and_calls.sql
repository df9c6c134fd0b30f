alter table workspaces add document_retention_months integer not null default 12
  check (document_retention_months between 1 and 120);

create table documents (
  id uuid primary key,
  workspace_id uuid not null,
  booking_id uuid not null,
  apartment_id uuid not null,
  kind text not null check (kind in ('id_card', 'passport', 'contract', 'deposit', 'other')),
  pinned boolean not null default false,
  -- The message attachment that it was copied from. Not a foreign key: the document may outlive it.
  attachment_id uuid
);
call belongs_to_booking('documents');
call holds_file('documents');
call sync_table('documents', reads => 'documents', adds => 'documents', edits => 'host', deletes => 'host',
  provider_rows => in_own_apartments('apartment_id'), scope => '{apartment_id}');
create policy hosts_pin on documents as restrictive for insert with check (not pinned or (select actor_may('host')));
create function in_working_set(document documents, cutoff date) returns boolean language sql stable as $$
  select exists (select from bookings where id = document.booking_id and check_out >= cutoff)
$$;

create table call_logs (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  booking_id uuid,
  apartment_id uuid check ((apartment_id is null) = (booking_id is null)),
  member_id uuid not null default actor_member(),
  -- The member who was called. When it is null, `number` counts as a guest's.
  callee_id uuid,
  number text not null,
  started_at timestamptz not null default app_now()
);
call belongs_to_booking('call_logs');
call sync_table('call_logs', reads => 'team', adds => 'team',
  provider_rows => $sql$
    member_id = (select actor_member())
    and (callee_id is not null or (select actor_may('contact')))
    and (apartment_id is null or $sql$ || in_own_apartments('apartment_id') || ')',
  scope => '{apartment_id}');
create function in_working_set(call_log call_logs, cutoff date) returns boolean language sql stable as $$
  select case when call_log.booking_id is null then call_log.started_at >= cutoff
    else exists (select from bookings where id = call_log.booking_id and check_out >= cutoff) end
$$;
