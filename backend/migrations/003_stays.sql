-- A foreign key is named after the field that people fill in, so that a refusal can name it.
-- An `in_working_set` function says which rows of its table a device's first load brings. Its body is
-- quoted, since a table can't gain a column with a default while a parsed body uses its row type.

create table apartments (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  external_property_id text,
  time_zone text not null,
  check_in_time text not null default '15:00',
  check_out_time text not null default '11:00',
  address text not null default '',
  door_code text not null default '',
  wifi_name text not null default '',
  wifi_password text not null default '',
  access_instructions text not null default '',
  description jsonb not null default '{}',
  capacity integer not null default 2,
  color text not null default '#10B981',
  archived boolean not null default false,
  constraint apartments_in_workspace unique (id, workspace_id),
  unique (external_property_id, workspace_id)
);
call sync_table('apartments', reads => 'team', adds => 'host', edits => 'host',
  provider_rows => in_own_apartments('id'));

create table bookings (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  apartment_id uuid not null,
  external_booking_id text,
  source text not null default 'direct' check (source in ('platformA', 'platformB', 'direct', 'other')),
  status text not null default 'confirmed'
    check (status in ('confirmed', 'cancelled', 'checked_in', 'checked_out')),
  check_in date not null,
  check_out date not null check (check_out > check_in),
  guest_name text not null,
  guest_language text not null default 'en',
  -- Enough to pick a channel, for those who may not see the number or address.
  has_phone boolean not null default false,
  has_email boolean not null default false,
  adults integer not null default 1,
  children integer not null default 0,
  currency text not null default 'EUR',
  constraint apartment_id foreign key (apartment_id, workspace_id) references apartments (id, workspace_id),
  unique (id, apartment_id, workspace_id)
);
create unique index on bookings (external_booking_id, workspace_id) where external_booking_id is not null;
create index on bookings (apartment_id, check_out);
call sync_table('bookings', reads => 'stays', adds => 'host', edits => 'host',
  provider_rows => in_own_apartments('apartment_id'), scope => '{apartment_id}');
create function in_working_set(booking bookings, cutoff date) returns boolean language sql stable as $$
  select booking.check_out >= cutoff
$$;

create table booking_contacts (
  id uuid primary key,
  workspace_id uuid not null,
  guest_phone text,
  guest_email text
);
create index on booking_contacts (guest_phone) where guest_phone is not null;
create index on booking_contacts (guest_email) where guest_email is not null;
call side_table('booking_contacts', 'bookings', reads => 'contact', writes => 'host');

create table booking_prices (
  id uuid primary key,
  workspace_id uuid not null,
  price numeric(12, 2) check (price >= 0)
);
call side_table('booking_prices', 'bookings', reads => 'host', writes => 'host');

-- Runs as the writer, so a booking that they can't see is as good as none.
create function inherit_apartment() returns trigger language plpgsql as $$
begin
  select apartment_id into new.apartment_id from bookings where id = new.booking_id;
  if not found then raise foreign_key_violation using constraint = 'booking_id'; end if;
  return new;
end $$;

-- A booking's children carry its apartment, which policies read, and follow it when the booking moves.
create procedure belongs_to_booking(target regclass) language plpgsql as $$
begin
  execute format($sql$
    alter table %1$s add constraint booking_id foreign key (booking_id, apartment_id, workspace_id)
      references bookings (id, apartment_id, workspace_id) on update cascade on delete cascade;
    create index on %1$s (booking_id);
    create trigger inherit_apartment before insert or update of booking_id on %1$s
      for each row when (new.booking_id is not null) execute function inherit_apartment();
  $sql$, target);
end $$;

create table notes (
  id uuid primary key,
  workspace_id uuid not null,
  booking_id uuid not null,
  apartment_id uuid not null,
  author_id uuid default actor_member(),
  text text not null check (length(text) <= 2000),
  shared_with_providers boolean not null default false,
  edited_at timestamptz
);
call belongs_to_booking('notes');
call sync_table('notes', reads => 'team', adds => 'host', edits => 'host', deletes => 'host',
  provider_rows => 'shared_with_providers and ' || in_own_apartments('apartment_id'),
  scope => '{apartment_id, shared_with_providers}');
-- As the owner, because a provider may read a shared note without its booking.
create function in_working_set(note notes, cutoff date) returns boolean language sql stable security definer
  return exists (select from bookings where id = note.booking_id and check_out >= cutoff);
