-- Up Migration
-- Lets a thread follow its booking to another destination's guides.
alter table bookings add unique (id, destination_id);

create table threads (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null unique,
  destination_id uuid not null,
  status text not null default 'closed' check (status in ('open', 'answered', 'closed')),
  first_unanswered_at timestamptz,
  escalated_at timestamptz,
  -- The numbers of its latest message of any kind, its latest question and its latest reply.
  last_number integer not null default 0,
  asked_number integer not null default 0,
  answered_number integer not null default 0,
  -- When it was last answered or closed.
  handled_at timestamptz,
  -- Counts changes, so that the app can tell the newer of two copies.
  revision integer not null default 0,
  foreign key (booking_id, destination_id) references bookings (id, destination_id)
    on update cascade on delete cascade
);
create index on threads (destination_id, status, handled_at);
create index on threads (first_unanswered_at) where status = 'open' and escalated_at is null;

create table messages (
  id uuid not null default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  -- From 1 in each thread, with no gaps.
  number integer not null,
  client_id text not null,
  sender_role text not null check (sender_role in ('traveller', 'guide')),
  sender_name text,
  is_notice boolean not null default false,
  text text not null check (char_length(text) between 1 and 1000),
  sent_at timestamptz not null,
  delivered boolean not null default true,
  primary key (thread_id, number),
  unique (client_id, thread_id, sender_role)
);

-- How each 30-minute promise turned out, known at its reply or its escalation.
create table promise_outcomes (
  thread_id uuid not null references threads on delete cascade,
  decided_at timestamptz not null,
  kept boolean not null
);
create index on promise_outcomes (thread_id);
create index on promise_outcomes (decided_at);
