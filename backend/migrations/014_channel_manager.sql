alter table bookings
  -- Dates that are closed in the channel manager. There is no guest.
  add blocked boolean not null default false,
  -- The platform's confirmation code.
  add external_reference text,
  add external_language text,
  -- The contact fields that hold a host's value, which a sync leaves unchanged.
  add overridden_fields text[] not null default '{}';

alter table booking_contacts
  add external_phone text,
  add external_email text;
