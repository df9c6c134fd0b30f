-- A file of a message. An incoming one has its row first, and gets its file when the download succeeds.
create table attachments (
  id uuid primary key,
  workspace_id uuid not null,
  message_id uuid not null references messages on delete cascade,
  conversation_id uuid not null,
  booking_id uuid check (booking_id = conversation_id),
  apartment_id uuid check ((apartment_id is null) = (booking_id is null)),
  "order" integer not null default 0,
  status text not null check (status in ('downloading', 'stored', 'failed', 'rejected')),
  reason text check (reason in ('too_large', 'wrong_type', 'damaged', 'too_many_pixels'))
);
create index on attachments (message_id);
call belongs_to_booking('attachments');
call holds_file('attachments');
-- Until the file is stored, its name, type and size are what the sender declared.
alter table attachments
  alter storage_path drop not null,
  alter file_name drop not null,
  alter mime_type drop not null,
  alter size_bytes drop not null,
  add check ((status = 'stored') = (storage_path is not null));
call sync_table('attachments', reads => 'messages',
  provider_rows => in_own_apartments('apartment_id'), scope => '{apartment_id}');
create function in_working_set(attachment attachments, cutoff date) returns boolean language sql stable
  return exists (select from messages where id = attachment.message_id and in_working_set(messages, cutoff));

-- Also covers a row that has no file, or gets it by an update.
create or replace function follow_file() returns trigger language plpgsql as $$
begin
  if new.storage_path is not null then
    perform dequeue(new.storage_path);
  end if;
  if old.storage_path is not null and old.storage_path is distinct from new.storage_path then
    perform enqueue('remove_file', json_build_object('storagePath', old.storage_path), app_now(), old.storage_path, null);
  end if;
  return null;
end $$;
create trigger follow_file_update after update of storage_path on attachments
  for each row execute function follow_file();

-- Policies read an attachment's own scope, so it is copied whenever its message changes conversation.
create function move_attachments() returns trigger language plpgsql as $$
begin
  update attachments
  set conversation_id = new.conversation_id, booking_id = new.booking_id, apartment_id = new.apartment_id
  where message_id = new.id;
  return null;
end $$;
create trigger move_attachments after update of conversation_id on messages
  for each row execute function move_attachments();

-- Where an adapter can download a file that is not stored yet. It may name the account, so no member reads it.
create table attachment_sources (
  id uuid primary key references attachments on delete cascade,
  workspace_id uuid not null,
  channel text not null,
  source jsonb not null
);
call guard('attachment_sources');
