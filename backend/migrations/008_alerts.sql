alter table workspaces
  add alerts_on boolean not null default true,
  add alert_after_minutes integer not null default 15,
  -- Channels by member id.
  add alert_recipients jsonb not null default '{}';

-- Messages that an alert has covered. A message keeps its row when it is linked to another conversation.
create table alerted_messages (
  message_id uuid primary key references messages on delete cascade,
  workspace_id uuid not null
);
call guard('alerted_messages');

-- The messenger has not called our webhook yet, so guests' messages would not arrive.
alter table connections add awaits_webhook boolean not null default false;
