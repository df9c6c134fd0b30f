create table connections (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  kind text not null,
  status text not null check (status in ('connected', 'failing', 'disconnected')),
  -- The number, name or address that guests see.
  sender text not null default '',
  reads_replies boolean not null default false,
  fault jsonb,
  connected_at timestamptz not null,
  unique (workspace_id, kind)
);
call sync_table('connections', reads => 'host');

create table connection_secrets (
  id uuid primary key references connections on delete cascade,
  workspace_id uuid not null,
  sealed_credentials text not null,
  -- How far the service's incoming messages have been read.
  position jsonb
);
call guard('connection_secrets');

create table templates (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  channels text[] not null,
  bodies jsonb not null,
  subjects jsonb not null default '{}',
  languages text[] not null
);
call sync_table('templates', reads => 'host', adds => 'host', edits => 'host', deletes => 'host');

create table conversations (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  booking_id uuid check (booking_id = id),
  apartment_id uuid,
  -- Only on unmatched conversations. They have no apartment, so no provider sees them.
  sender_handle text check ((sender_handle is null) = (booking_id is not null)),
  sender_kind text check (sender_kind in ('phone', 'email', 'username')),
  sender_name text,
  last_message_at timestamptz,
  last_message jsonb,
  message_count integer not null default 0,
  unread_count integer not null default 0,
  failed_count integer not null default 0,
  waiting_since timestamptz,
  read_up_to timestamptz,
  handled_up_to timestamptz,
  marked_unread boolean not null default false,
  messenger_open_until timestamptz,
  sms_opted_out boolean not null default false
);
create unique index on conversations (sender_handle, workspace_id) where sender_handle is not null;
call belongs_to_booking('conversations');
call sync_table('conversations', reads => 'messages', edits => 'messages', deletes => 'host',
  provider_rows => in_own_apartments('apartment_id'), scope => '{apartment_id}');
create policy only_unmatched on conversations as restrictive for delete using (booking_id is null);
create function in_working_set(thread conversations, cutoff date) returns boolean language sql stable as $$
  select thread.last_message_at >= cutoff or thread.waiting_since is not null or thread.failed_count > 0
    or exists (select from bookings where id = thread.booking_id and check_out >= cutoff)
$$;

-- A mark never goes back because a device was behind, and never covers messages that are yet to come.
create function bound_marks() returns trigger language plpgsql as $$
begin
  new.read_up_to := greatest(old.read_up_to, new.read_up_to);
  if new.read_up_to > coalesce(new.last_message_at, '-infinity') then new.read_up_to := new.last_message_at; end if;
  if new.handled_up_to > coalesce(new.last_message_at, '-infinity') then
    new.handled_up_to := new.last_message_at;
  end if;
  return new;
end $$;
create trigger bound_marks before update of read_up_to, handled_up_to on conversations
  for each row execute function bound_marks();

create table messages (
  id uuid primary key,
  workspace_id uuid not null,
  conversation_id uuid not null constraint conversation_id references conversations on delete cascade,
  booking_id uuid check (booking_id = conversation_id),
  apartment_id uuid check ((apartment_id is null) = (booking_id is null)),
  direction text not null check (direction in ('in', 'out')),
  channel text not null check (channel in ('platform', 'messenger', 'sms', 'email')),
  status text not null
    check (status in ('queued', 'sent', 'delivered', 'failed', 'received', 'skipped', 'unconfirmed')),
  body text not null,
  subject text,
  host_body text,
  -- What came with or instead of text: a place, a picture, a reaction.
  content jsonb,
  language text not null,
  template_id uuid,
  template_name text,
  edited boolean not null default false,
  automatic boolean not null default false,
  author_id uuid,
  -- The channels to try, in order, and every try so far. A retry by hand starts a new round.
  channels text[] not null default '{}',
  attempts jsonb not null default '[]',
  round integer not null default 0,
  retry_at timestamptz,
  reason text,
  error text,
  dismissed boolean not null default false,
  scheduled_at timestamptz,
  -- Its place in the timeline, rising within a conversation. Null until a scheduled message is released.
  posted_at timestamptz,
  sent_at timestamptz
);
create index on messages (conversation_id, posted_at);
call belongs_to_booking('messages');
call sync_table('messages', reads => 'messages', adds => 'messages',
  provider_rows => in_own_apartments('apartment_id'), scope => '{apartment_id}');
create policy in_own_name on messages as restrictive for insert with check (
  (select actor_may('system')) or (direction = 'out' and status = 'queued' and author_id = (select actor_member())));
-- The last two weeks, and whatever is still to go or needs a host.
create function in_working_set(message messages, cutoff date) returns boolean language sql stable as $$
  select coalesce(message.posted_at, message.scheduled_at) >= cutoff + 46 or message.status = 'queued'
    or (message.status in ('failed', 'unconfirmed') and not message.dismissed)
$$;

-- A service's id can hold the guest's number, and so can its error text and a quoted mail.
create table message_details (
  id uuid primary key,
  workspace_id uuid not null,
  external_id text,
  address text,
  error_detail text,
  quoted text
);
call side_table('message_details', 'messages', reads => 'contact');

-- Leads a receipt, bounce or reply back to the attempt of the same id.
create table deliveries (
  id uuid primary key,
  workspace_id uuid not null,
  message_id uuid not null references messages on delete cascade,
  channel text not null,
  address text,
  external_id text,
  by_server_mail boolean not null default false,
  created_at timestamptz not null default app_now()
);
create index on deliveries (message_id);
create index on deliveries (external_id);
create index on deliveries (address, created_at);
create index on deliveries (workspace_id, created_at) where by_server_mail;
call guard('deliveries');

-- What the channels have told us of one guest. A handle is a number's key, an email address or a messenger user id.
create table guest_handles (
  workspace_id uuid not null references workspaces on delete cascade,
  handle text not null,
  messenger_address text,
  messenger_user_id text,
  messenger_open_until timestamptz,
  sms_opted_out boolean not null default false,
  primary key (handle, workspace_id)
);
create index on guest_handles (messenger_address);
create index on guest_handles (messenger_user_id);
call guard('guest_handles');

-- Senders whom a host tied to a booking that has another number or address.
create table linked_senders (
  workspace_id uuid not null,
  booking_id uuid not null references bookings on delete cascade,
  handle text not null,
  primary key (booking_id, handle)
);
create index on linked_senders (handle);
call guard('linked_senders');
