-- Up Migration
create table excursions (
  id uuid primary key,
  ref text not null unique,
  destination_id uuid not null references destinations,
  name jsonb not null,
  description jsonb not null,
  price integer not null check (price >= 0),
  duration_min integer not null check (duration_min > 0),
  photo_url text
);
create index on excursions (destination_id);

create table excursion_dates (
  id uuid primary key,
  excursion_id uuid not null references excursions,
  -- On the destination's clocks.
  date date not null,
  time text not null,
  meeting_place jsonb not null,
  capacity integer not null check (capacity >= 0),
  unique (excursion_id, date)
);

create table tax_free_products (
  id uuid primary key,
  ref text not null unique,
  name jsonb not null,
  category text not null,
  price integer not null check (price >= 0),
  image_url text,
  volume_ml integer,
  alcohol_percent real not null,
  on_sale boolean not null
);
