-- What a search compares: each message in a timeline and its guest's name, folded by the rule that devices use.
-- A workspace's rows are scanned. Under row-level policies no index serves LIKE, and a word index would miss
-- Japanese and Chinese, which have no spaces.
create table search_texts (
  id uuid primary key references messages on delete cascade,
  workspace_id uuid not null,
  conversation_id uuid not null,
  posted_at timestamptz not null,
  guest text not null,
  words text not null
);
create index on search_texts (workspace_id);
create index on search_texts (conversation_id);
call guard('search_texts', reads => 'messages', provider_rows => 'conversation_id in (select id from conversations)');

-- Set only where the text leaves no doubt.
alter table messages add detected_language text;
alter table conversations add writes_in text, add declined_language text;

-- What undoing a link needs: whose messages came with it, and whether it gave the booking its number or address.
alter table message_details add linked_from jsonb;
alter table linked_senders add sender_name text, add gave_contact boolean not null default false;

-- A service may report a message again after a host has removed it.
create index on departures (id) where table_name = 'messages' and deleted;
