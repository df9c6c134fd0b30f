-- The channel manager's note on a booking. Only hosts read it, because it may quote a price or a phone number.
create table booking_external_notes (
  id uuid primary key,
  workspace_id uuid not null,
  external_note text
);
call side_table('booking_external_notes', 'bookings', reads => 'host');
