-- Up Migration
create table tips (
  id uuid primary key,
  ref text unique,
  destination_id uuid not null references destinations,
  category text not null check (category in ('excursion', 'restaurant', 'beach', 'general')),
  author_label text not null,
  text jsonb not null,
  created_at timestamptz not null
);
