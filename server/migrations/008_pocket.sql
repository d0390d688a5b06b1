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

-- The newest zip of each guidebook.
create table guidebooks (
  destination_id uuid not null references destinations,
  language text not null,
  -- Hashes: of the rows that it was built from, and of all that it holds.
  source text not null,
  version text not null,
  zip bytea not null,
  -- A picture can change, or come back, with no change to a row.
  rebuild_at timestamptz not null,
  primary key (destination_id, language)
);
-- Pictures don't compress.
alter table guidebooks alter zip set storage external;

create table list_items (
  booking_id uuid not null references bookings on delete cascade,
  -- A phone chooses it, so it is unique only within the booking.
  id uuid not null,
  list text not null check (list in ('check', 'pack')),
  text text not null check (length(text) between 1 and 120),
  done boolean not null default false,
  position integer not null,
  deleted boolean not null default false,
  primary key (booking_id, id)
);

-- The edits that have been applied, so that one sent twice counts once.
create table list_edits (
  booking_id uuid not null,
  item_id uuid not null,
  client_id uuid not null,
  primary key (booking_id, item_id, client_id),
  foreign key (booking_id, item_id) references list_items on delete cascade
);
