alter table bookings
  -- Dates that are closed in the channel manager. There is no guest.
  add blocked boolean not null default false,
  -- The platform's confirmation code.
  add external_reference text,
  add external_language text,
  -- Set when a host disconnects the channel manager, and cleared by the next sync. Hosts edit it freely meanwhile.
  add sync_suspended boolean not null default false,
  -- The contact fields that hold a host's value, which a sync leaves unchanged.
  add overridden_fields text[] not null default '{}';

alter table booking_contacts
  add external_phone text,
  add external_email text;

-- A property is imported once an apartment has its id in external_property_id.
create table external_properties (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  external_id text not null,
  name text not null,
  currency text,
  import_status text check (import_status in ('queued', 'done', 'skipped', 'ignored')),
  booking_count integer not null default 0,
  -- External ids of bookings that arrived before the import, and of those that a host chose to leave out.
  pending_booking_ids text[] not null default '{}',
  dismissed_booking_ids text[] not null default '{}',
  imported_at timestamptz,
  unique (workspace_id, external_id)
);
call sync_table('external_properties', reads => 'host');

alter table workspaces
  add onboarding_completed boolean not null default false,
  add checklist_dismissed boolean not null default false;
