alter table workspaces
  add automatic_paused boolean not null default false,
  add automatic_resumed_at timestamptz;

alter table bookings
  add booked_at timestamptz not null default app_now(),
  -- Came with an import, so its guest is not greeted and gets nothing whose time has passed.
  add imported boolean not null default false;
create index on bookings (workspace_id, check_out, id);

alter table templates
  add trigger text not null default 'manual' check (trigger in
    ('manual', 'booking_confirmed', 'before_checkin', 'after_checkin', 'before_checkout', 'after_checkout')),
  add offset_hours integer not null default 0 check (offset_hours between -720 and 720),
  add apartment_ids uuid[] not null default '{}',
  add active boolean not null default true,
  add send_late boolean not null default false,
  add bodies_edited_at jsonb not null default '{}';

-- A body that is saved again as it was keeps its time.
create function date_bodies() returns trigger language plpgsql as $$
begin
  select coalesce(jsonb_object_agg(key, case
    when value = old.bodies -> key then old.bodies_edited_at ->> key
    else to_char(app_now() at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') end), '{}')
  into new.bodies_edited_at from jsonb_each(new.bodies);
  return new;
end $$;
create trigger date_bodies before insert or update of bodies on templates
  for each row execute function date_bodies();

alter table messages
  -- The trigger, offset and resulting time that an automatic message was last planned by.
  add timing jsonb,
  add skip_reason text check (skip_reason in ('late', 'paused', 'empty', 'host')),
  add empty_placeholders text[] not null default '{}',
  -- The stay's dates, apartment and door code, as far as the text gives them.
  add carried jsonb not null default '{}';
create unique index once_per_booking on messages (booking_id, template_id) where automatic;
create index on messages (workspace_id, scheduled_at) where status = 'queued' and posted_at is null;
create policy automatic_by_server on messages as restrictive for insert
  with check ((select actor_may('system')) or (not automatic and posted_at is not null));

alter table conversations
  -- The details that the guest was last given, and changed ones that a host chose not to pass on.
  add told jsonb not null default '{}',
  add waived jsonb not null default '{}';
