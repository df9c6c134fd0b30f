-- The order in which GET /bookings pages.
create index on bookings (workspace_id, check_out desc, id);
