-- Up Migration
-- A tip is either the operator's, with a ref, or a traveller's, with a booking.
create table tips (
  id uuid primary key,
  ref text unique,
  booking_id uuid references bookings on delete cascade,
  destination_id uuid not null references destinations,
  category text not null check (category in ('excursion', 'restaurant', 'beach', 'general')),
  author_label text not null,
  text jsonb not null,
  status text not null default 'published' check (status in ('pending', 'published', 'declined')),
  created_at timestamptz not null
);
create index on tips (destination_id, status, created_at, id);
create index on tips (booking_id) where booking_id is not null;
