-- Null until the member's first device, or the person who invites them, names a language.
alter table members add language text;

alter table access_requests add language text not null default 'en';
