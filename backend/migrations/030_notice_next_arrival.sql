-- The next arrival as the member last knew it, so that an earlier one makes a notice.
alter table task_notices add column next_arrival_at timestamptz;
