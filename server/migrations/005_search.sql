-- Up Migration
-- These tables are derived, in the same transaction as what they derive from. They have no foreign
-- keys, whose locks would let a booking and an import wait for each other.

comment on column products.price_from is
  'The lowest list_price of its offers. What can be had right now is read from offers.';

-- A row is written only by whoever holds its departure's lock.
create table offers (
  departure_id uuid primary key,
  product_id uuid not null,
  type text not null,
  date date not null,
  nights integer not null,
  -- What each pays in a party of 1, 2 and so on, up to the largest that can book.
  prices integer[] not null,
  largest_party integer generated always as (cardinality(prices)) stored,
  -- The least that anyone pays while nothing is sold. Bookings never change it.
  list_price integer
);
create index on offers (product_id, date);
create index offers_by_date on offers (date, type, largest_party) include (product_id)
  where largest_party > 0;
do $$ begin
  for party in 1..9 loop
    execute format(
      'create index offers_by_price_%1$s on offers (type, (prices[%1$s]), product_id, date)
         where prices[%1$s] is not null', party);
  end loop;
end $$;

create table search_entries (
  product_id uuid primary key,
  type text not null,
  -- Folded words, and after a # the product's type and the ids of its destination and themes.
  words tsvector not null,
  -- Its place in each order, lowest first.
  by_recommended integer not null,
  by_rating integer not null,
  by_price integer
);
create index on search_entries using gin (words) with (fastupdate = off);
create index on search_entries (by_recommended, product_id);
create index on search_entries (by_rating, product_id);
create index on search_entries (by_price, product_id);
create index on search_entries (type, by_recommended, product_id);
create index on search_entries (type, by_rating, product_id);
create index on search_entries (type, by_price, product_id);

-- Two of a word's first three letters, in each way. One typo leaves at least one of them whole.
create function openings(text) returns text[] language sql immutable strict
  return array[left($1, 2), substr($1, 2, 2), left($1, 1) || substr($1, 3, 1)];

create table search_words (
  word text collate "C" primary key,
  entry_count integer not null,
  openings text[] generated always as (openings(word)) stored
);
create index on search_words using gin (openings) with (fastupdate = off);
