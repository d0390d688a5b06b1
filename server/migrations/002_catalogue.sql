-- Up Migration
create table themes (
  id uuid primary key,
  ref text not null unique,
  name jsonb not null,
  photo_url text,
  position integer not null
);

create table products (
  id uuid primary key,
  ref text not null unique,
  destination_id uuid not null references destinations,
  hotel_id uuid references hotels,
  type text not null check (type in ('package', 'hotel', 'flight', 'cruise')),
  name jsonb not null,
  price_from integer,
  rating real not null check (rating between 0 and 5),
  media_urls text[] not null,
  -- The first of media_urls that is not a film.
  photo_url text,
  facts jsonb not null,
  -- Refs of themes.
  themes text[] not null,
  on_sale boolean not null
);
create index on products (destination_id);
create index on products (hotel_id);

create table rooms (
  id uuid primary key,
  ref text not null unique,
  product_id uuid not null references products,
  name jsonb not null,
  description jsonb,
  beds integer not null check (beds > 0),
  -- For each night.
  price integer not null check (price >= 0),
  -- The allotment on each departure.
  stock integer not null check (stock >= 0)
);
create index on rooms (product_id);

create table departures (
  id uuid primary key,
  ref text not null,
  product_id uuid not null references products,
  airport_iata text references airports,
  date date not null,
  -- Check-in or embarkation, for a trip with no flight out.
  start_time text,
  nights integer not null check (nights >= 0),
  price integer not null check (price >= 0),
  child_price integer not null check (child_price >= 0),
  infant_price integer not null check (infant_price >= 0),
  places integer not null check (places >= 0),
  -- Held or sold in the app. Rooms are {room id: count}, so that one row lock guards all of it.
  places_taken integer not null default 0 check (places_taken >= 0),
  rooms_taken jsonb not null default '{}',
  out_flight_id uuid references flights,
  home_flight_id uuid references flights
);
create index on departures (product_id, date);
create index on departures (out_flight_id) where out_flight_id is not null;
create index on departures (home_flight_id) where home_flight_id is not null;
