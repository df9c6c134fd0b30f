-- In both tables, `merged` holds the ids that were folded into a row, each with the quantity that it brought.

create table stock_items (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  apartment_id uuid not null,
  name text not null,
  unit text not null default '',
  quantity integer not null default 0 check (quantity >= 0),
  minimum integer not null default 0 check (minimum >= 0),
  target integer check (target > 0),
  category text,
  updated_by uuid,
  counted_by uuid,
  counted_at timestamptz,
  -- All that was ever put in stock. A count says how much of it its author had seen.
  delivered integer not null default 0,
  suggestion_count integer not null default 0,
  history jsonb not null default '[]',
  merged jsonb not null default '{}',
  constraint apartment_id foreign key (apartment_id, workspace_id)
    references apartments (id, workspace_id) on delete cascade
);
create index on stock_items (apartment_id);
call sync_table('stock_items', reads => 'team', adds => 'team', edits => 'team', deletes => 'team',
  provider_rows => in_own_apartments('apartment_id'));
create index on stock_items (workspace_id) where merged <> '{}';

create table shopping_items (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  apartment_id uuid,
  stock_item_id uuid constraint stock_item_id references stock_items on delete set null,
  name text not null,
  quantity integer not null default 1 check (quantity > 0),
  unit text not null default '',
  note text not null default '',
  urgent boolean not null default false,
  -- Listed because the stock ran low. Until someone has touched it, it follows the count.
  suggested boolean not null default false,
  touched boolean not null default false,
  created_by uuid,
  done boolean not null default false,
  done_by uuid,
  done_at timestamptz,
  stocked boolean not null default false check (done or not stocked),
  cleared boolean not null default false,
  merged jsonb not null default '{}',
  constraint apartment_id foreign key (apartment_id, workspace_id)
    references apartments (id, workspace_id) on delete cascade
);
create unique index one_open_suggestion on shopping_items (stock_item_id) where suggested and not done;
create index on shopping_items (stock_item_id);
create index on shopping_items (workspace_id, apartment_id) where not stocked;
call sync_table('shopping_items', reads => 'team', adds => 'team', edits => 'team', deletes => 'team',
  provider_rows => 'apartment_id is null or ' || in_own_apartments('apartment_id'), scope => '{apartment_id}');
create index on shopping_items (workspace_id) where merged <> '{}';
create function in_working_set(item shopping_items, cutoff date) returns boolean language sql stable as $$
  select not item.done or item.done_at >= cutoff or (item.stock_item_id is not null and not item.stocked)
$$;
