-- Up Migration
create table guide_entries (
  id uuid primary key,
  ref text not null unique,
  destination_id uuid not null references destinations,
  section text not null check (section in ('beaches', 'restaurants', 'excursions', 'facts')),
  position integer not null,
  title jsonb not null,
  text jsonb not null,
  photo_url text
);
create index on guide_entries (destination_id);
