-- A proof photo is a photo in the `task` album. It keeps `task_id` after a move to the gallery, so that the
-- move can be undone.
alter table photos
  add task_id uuid constraint task_id references tasks on delete set null,
  add task_assignee_id uuid,
  drop constraint photos_album_check,
  add check (album in ('gallery', 'team', 'bin') or (album = 'task' and task_id is not null));
create index on photos (task_id) where task_id is not null;

create function is_proof_photo(task_id uuid, album text) returns boolean language sql immutable
  return task_id is not null and album in ('task', 'bin');

-- A proof photo copies the two columns that decide who sees its task. The function runs as the writer, so a
-- task that the writer cannot see counts as missing.
create function inherit_task_scope() returns trigger language plpgsql as $$
begin
  new.task_assignee_id := null;
  if is_proof_photo(new.task_id, new.album) then
    select apartment_id, assignee_id into new.apartment_id, new.task_assignee_id from tasks where id = new.task_id;
    if not found then raise foreign_key_violation using constraint = 'task_id'; end if;
  end if;
  return new;
end $$;
create trigger inherit_task_scope before insert or update on photos
  for each row execute function inherit_task_scope();

create policy task_audience on photos as restrictive
  using (task_assignee_id is null or task_assignee_id = (select actor_member()) or (select actor_may('host')));
create trigger sync_1_moved before update on photos for each row
  when (old.apartment_id <> new.apartment_id or old.task_assignee_id is distinct from new.task_assignee_id)
  execute function note_departure('team');

-- Runs as the owner, because a provider who takes a task may not write the photos that others added to it.
create function cascade_to_proof_photos() returns trigger
  language plpgsql security definer set search_path from current as $$
begin
  if tg_op = 'DELETE' then
    delete from photos where task_id = old.id and is_proof_photo(task_id, album);
  else
    update photos set apartment_id = new.apartment_id, task_assignee_id = new.assignee_id
    where task_id = new.id and is_proof_photo(task_id, album);
  end if;
  return old;
end $$;
create trigger delete_proof_photos before delete on tasks
  for each row execute function cascade_to_proof_photos();
create trigger rescope_proof_photos after update of apartment_id, assignee_id on tasks
  for each row execute function cascade_to_proof_photos();

create function in_working_set(photo photos, cutoff date) returns boolean language sql stable as $$
  select photo.album <> 'task' or exists (select from tasks where id = photo.task_id and in_working_set(tasks, cutoff))
$$;
