-- Up Migration
create table users (
  id uuid primary key,
  role text not null check (role in ('traveller', 'guide')),
  name text,
  contact_email text,
  contact_phone text,
  language text not null check (language in ('nb', 'en')),
  guide_destination_id uuid references destinations,
  active boolean not null default true,
  erasure_asked_at timestamptz,
  contacts_erased boolean not null default false,
  check ((role = 'guide') = (guide_destination_id is not null))
);
create unique index one_guide_per_email on users (contact_email) where role = 'guide' and active;
create index on users (guide_destination_id) where role = 'guide';
create index on users (erasure_asked_at) where erasure_asked_at is not null and not contacts_erased;

create sequence app_booking_numbers minvalue 90000000 maxvalue 99999999;

create table bookings (
  id uuid primary key,
  -- A booking from the wizard gets its number with its first payment.
  booking_number text unique check (booking_number ~ '^\d{8}$'),
  user_id uuid not null unique references users on delete cascade,
  type text not null check (type in ('package', 'hotel', 'flight', 'cruise')),
  is_group boolean not null default false,
  is_special boolean not null default false,
  destination_id uuid not null references destinations,
  hotel_id uuid references hotels,
  title jsonb,
  room_type jsonb,
  start_date date not null,
  planned_end_date date not null check (planned_end_date >= start_date),
  -- Check-in or embarkation, for a trip with no flight out.
  start_time text,
  -- The next four follow the flights, and are set by `retimeBookings` alone.
  end_date date,
  departure_at timestamptz,
  starts_at timestamptz,
  ends_at timestamptz,
  total_amount integer not null check (total_amount >= 0),
  deposit_amount integer not null check (deposit_amount >= 0),
  paid_amount integer not null default 0 check (paid_amount >= 0),
  currency text not null default 'NOK',
  balance_due_date date not null,
  cancelled boolean not null default false,
  -- The reservation system's modification time, by which stale import rows are skipped.
  updated_at timestamptz,
  -- Counts changes to this trip, for its ETag.
  revision integer not null default 0
);
create index on bookings (destination_id, ends_at, starts_at);
create index on bookings (hotel_id);

create table travellers (
  id uuid primary key,
  booking_id uuid not null references bookings on delete cascade,
  position integer not null,
  name text not null,
  birth_date date not null,
  unique (booking_id, position)
);

create table flight_legs (
  id uuid primary key,
  booking_id uuid not null references bookings on delete cascade,
  direction text not null check (direction in ('out', 'home')),
  flight_id uuid not null references flights,
  unique (booking_id, direction)
);
create index on flight_legs (flight_id);

create table transfers (
  id uuid primary key,
  booking_id uuid not null references bookings on delete cascade,
  direction text not null check (direction in ('out', 'home')),
  -- On the destination's clocks.
  date date not null,
  time text not null,
  place jsonb not null,
  unique (booking_id, direction)
);

create table sign_in_challenges (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  lock_key text not null,
  code_hash text not null,
  expires_at timestamptz not null
);
create index on sign_in_challenges (user_id);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  language text not null,
  created_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (created_at);

create table throttles (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);
