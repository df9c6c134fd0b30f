-- The channel manager's phone text, when it is no complete international number. A host can complete it.
alter table booking_contacts add invalid_external_phone text;
