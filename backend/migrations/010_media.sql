-- A file's removal is a job named after its path. It is booked before the file is written, called off by the
-- record that takes the file, and booked again when that record goes, whatever deletes it.
create function follow_file() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    perform dequeue(new.storage_path);
  else
    perform enqueue('remove_file', json_build_object('storagePath', old.storage_path), app_now(), old.storage_path, null);
  end if;
  return null;
end $$;

-- Gives each row of a table one stored file. Only images have a width, height and blurhash.
create procedure holds_file(target regclass) language plpgsql as $$
begin
  execute format($sql$
    alter table %1$s
      add storage_path text not null unique,
      add file_name text not null,
      add mime_type text not null,
      add size_bytes integer not null,
      add width integer,
      add height integer,
      add blurhash text,
      add uploaded_by uuid default actor_member();
    create trigger follow_file after insert or delete on %1$s for each row execute function follow_file();
  $sql$, target);
end $$;

create table photos (
  id uuid primary key,
  workspace_id uuid not null,
  apartment_id uuid not null,
  album text not null check (album in ('gallery', 'team', 'bin')),
  caption text not null default '',
  "order" integer not null,
  constraint apartment_id foreign key (apartment_id, workspace_id)
    references apartments (id, workspace_id) on delete cascade
);
create index on photos (apartment_id, album);
call holds_file('photos');
call sync_table('photos', reads => 'team', adds => 'team', edits => 'team', deletes => 'team',
  provider_rows => in_own_apartments('apartment_id'));

-- A provider adds, edits and deletes only their own photos, outside the gallery.
create function may_change(photo photos) returns boolean language sql stable
  return actor_may('host') or (photo.album <> 'gallery' and photo.uploaded_by = actor_member());
create policy own_photos on photos as restrictive using (true) with check (may_change(photos));
create policy own_deletions on photos as restrictive for delete using (may_change(photos));
create trigger hosts_keep_gallery before update on photos
  for each row when (old.album = 'gallery' and not actor_may('host')) execute function refuse_members();
