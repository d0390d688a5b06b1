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
  cancelled boolean not null,
  -- Held or sold in the app.
  places_taken integer not null default 0 check (places_taken >= 0),
  unique (excursion_id, date)
);

create table excursion_bookings (
  -- Shared with its payment. While that is pending, this row is the hold.
  id uuid primary key references payments on delete cascade,
  booking_id uuid not null references bookings on delete cascade,
  excursion_id uuid not null,
  date date not null,
  participants integer not null check (participants > 0),
  total integer not null check (total >= 0),
  status text not null check (status in ('pending', 'confirmed', 'cancelled')),
  foreign key (excursion_id, date) references excursion_dates (excursion_id, date)
);
create index on excursion_bookings (booking_id);
create index on excursion_bookings (excursion_id, date);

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

create table tax_free_orders (
  -- Shared with its payment. While that is pending, this row is the hold.
  id uuid primary key references payments on delete cascade,
  booking_id uuid not null references bookings on delete cascade,
  -- Null once the booking has left the flight that it was ordered for.
  leg_id uuid references flight_legs on delete set null,
  -- Each has `product_id`, `qty` and the product as it was when ordered.
  lines jsonb not null,
  total integer not null check (total >= 0),
  status text not null check (status in ('pending', 'placed', 'cancelled')),
  created_at timestamptz not null
);
create index on tax_free_orders (booking_id);
create index on tax_free_orders (leg_id);

-- Only seats that are taken have a row. The others follow from the flight's layout.
create table seats (
  flight_id uuid not null references flights,
  code text not null,
  -- Null for a seat that was sold elsewhere.
  leg_id uuid references flight_legs on delete cascade,
  class text check (class in ('standard', 'extra_legroom')),
  -- Its owner, and all that they have paid for a seat on this leg, latest payment first.
  traveller_id uuid references travellers on delete cascade,
  price integer check (price >= 0),
  paid_by uuid[],
  -- A seat is both owned and held while it passes between two travellers of one booking.
  held_by uuid references payments on delete cascade,
  held_for uuid,
  held_price integer,
  primary key (flight_id, code),
  unique (traveller_id, leg_id) deferrable
);
create index on seats (leg_id) where leg_id is not null;
create index on seats (held_by) where held_by is not null;
