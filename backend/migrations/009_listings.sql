-- The room counts are null until the host gives them, so that no listing shows a guess.
alter table apartments
  add title jsonb not null default '{}',
  add house_rules jsonb not null default '{}',
  add access_language text not null default 'en',
  add access_translations jsonb not null default '{}',
  add bedrooms integer,
  add beds integer,
  add baths integer,
  add amenities text[] not null default '{}',
  add licence_number text not null default '',
  add address_notes text not null default '',
  add team_notes text not null default '';
