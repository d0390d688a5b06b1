-- Up Migration
-- Throughout: `ref` is the operator's own id, a jsonb text is {"en": …, "nb": …}, and money is øre.

-- An instant as the API writes it, for answers that are built in SQL.
create function utc(timestamptz) returns text language sql stable strict
  return to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Counts changes to what many trips share, so that their ETags change with it.
create table content_revision (
  only_row boolean primary key default true check (only_row),
  revision integer not null default 0
);
insert into content_revision default values;

create table airports (
  iata text primary key check (iata ~ '^[A-Z]{3}$'),
  city jsonb not null,
  time_zone text not null
);

create table destinations (
  id uuid primary key,
  ref text not null unique,
  name jsonb not null,
  country jsonb not null,
  aliases text[] not null,
  tagline jsonb,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  time_zone text not null,
  photo_url text,
  featured_rank integer,
  air_c real[] check (cardinality(air_c) = 12),
  sea_c real[] check (cardinality(sea_c) = 12),
  emergency_number text,
  currency text,
  plugs text,
  roaming jsonb,
  guide_page_title jsonb,
  guide_intro jsonb,
  guide_size_bytes integer not null default 0
);

create table hotels (
  id uuid primary key,
  ref text not null unique,
  destination_id uuid not null references destinations,
  name text not null,
  address text not null,
  phone text,
  description jsonb not null,
  facilities jsonb,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  check_in text not null,
  check_out text not null,
  photo_url text
);
create index on hotels (destination_id);

create table hotel_activities (
  id uuid primary key,
  ref text not null unique,
  hotel_id uuid not null references hotels,
  kind text not null check (kind in ('service', 'activity')),
  title jsonb not null,
  -- Monday is 1; null is every day.
  weekday integer check (weekday between 1 and 7),
  time text not null,
  until text
);
create index on hotel_activities (hotel_id);

create table weather_days (
  destination_id uuid not null references destinations,
  date date not null,
  min_c real not null,
  max_c real not null,
  symbol text not null,
  sea_c real,
  fetched_at timestamptz not null,
  primary key (destination_id, date)
);

create table seat_layouts (
  id uuid primary key,
  ref text not null unique,
  aircraft text not null,
  -- Seat letters across the cabin, with a space for each aisle: 'ABC DEF'.
  letters text not null,
  row_count integer not null check (row_count > 0),
  skipped_rows integer[] not null,
  exit_rows integer[] not null,
  legroom_rows integer[] not null,
  standard_price integer not null check (standard_price >= 0),
  legroom_price integer not null check (legroom_price >= 0)
);

create table flights (
  id uuid primary key,
  ref text not null unique,
  flight_no text not null,
  from_iata text not null references airports,
  to_iata text not null references airports,
  seat_layout_id uuid references seat_layouts,
  scheduled_dep timestamptz not null,
  scheduled_arr timestamptz not null check (scheduled_arr > scheduled_dep),
  -- What the live status says, where it differs from the schedule.
  reported_dep timestamptz,
  reported_arr timestamptz,
  latest_dep timestamptz generated always as (coalesce(reported_dep, scheduled_dep)) stored,
  latest_arr timestamptz generated always as (coalesce(reported_arr, scheduled_arr)) stored,
  terminal text,
  gate text,
  status text not null default 'scheduled'
    check (status in ('scheduled', 'delayed', 'boarding', 'departed', 'landed', 'cancelled')),
  schedule_updated_at timestamptz not null,
  -- When the schedule last moved the departure.
  rescheduled_at timestamptz,
  status_updated_at timestamptz,
  updated_at timestamptz
    generated always as (greatest(schedule_updated_at, status_updated_at)) stored
);
