-- Up Migration
-- A phone's push address belongs to its session, so that signing out ends both.
alter table sessions
  add column push_token text,
  add column push_platform text check (push_platform in ('ios', 'android')),
  add column push_topics text[] not null default '{}';
