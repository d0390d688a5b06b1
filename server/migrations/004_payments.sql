-- Up Migration
-- What a booking from the wizard takes from its departure.
create table checkouts (
  booking_id uuid primary key references bookings on delete cascade,
  departure_id uuid not null references departures,
  heads jsonb not null,
  rooms jsonb not null,
  holds_stock boolean not null default false,
  expires_at timestamptz not null
);
create index on checkouts (departure_id);

create table payments (
  -- Also our reference at the card gateway.
  id uuid primary key,
  booking_id uuid not null references bookings on delete cascade,
  purpose text not null check (purpose in ('trip', 'seat', 'excursion', 'taxfree')),
  amount integer not null check (amount >= 0),
  provider_ref text,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  reason text,
  approval_url text,
  -- Both null for a payment made outside the app. The purchase never holds the card.
  idempotency_key text,
  purchase jsonb,
  -- Set for as long as the payment holds stock.
  hold_until timestamptz check (hold_until is null or status = 'pending'),
  -- When the sweep next asks the gateway about it.
  check_at timestamptz,
  created_at timestamptz not null,
  unique (booking_id, idempotency_key)
);
create index on payments (check_at) where status = 'pending';

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  amount integer not null check (amount > 0),
  reason text not null,
  status text not null default 'pending' check (status in ('pending', 'succeeded')),
  provider_ref text,
  check_at timestamptz not null,
  created_at timestamptz not null
);
create index on refunds (check_at) where status = 'pending';

create table sales (
  id bigint generated always as identity primary key,
  -- Given by the feed's reader, once the row is committed: ids can commit out of order.
  position bigint unique,
  kind text not null,
  booking_id uuid not null references bookings,
  data jsonb not null,
  created_at timestamptz not null
);
create index on sales (id) where position is null;
create index on sales (booking_id);
