import { sql, type Kysely } from 'kysely';
import type { Engine } from '../engine';

function statements(engine: Engine['name']) {
  // SQLite then keeps rows in key order, with no second tree to write.
  const inKeyOrder = engine === 'sqlite' ? 'without rowid' : '';
  return [
    `create table accounts (
      id text primary key,
      email text not null unique,
      created_at bigint not null,
      alert_mode text not null,
      mode_version bigint not null,
      pushing_mode text not null,
      resume_at bigint,
      off_period_id text,
      off_started_at bigint,
      off_started_by text,
      last_seq bigint not null,
      withdrawn_seq bigint not null,
      revision bigint not null
    ) ${inKeyOrder}`,
    'create index accounts_by_timer on accounts (resume_at) where resume_at is not null',

    `create table passwords (
      account_id text primary key references accounts (id),
      hash text not null
    )`,

    `create table reset_links (
      token_hash text primary key,
      account_id text not null references accounts (id),
      expires_at bigint not null
    )`,
    'create index reset_links_by_account on reset_links (account_id)',

    `create table sessions (
      token_hash text primary key,
      account_id text not null references accounts (id),
      device_name text,
      last_seen_at bigint not null
    ) ${inKeyOrder}`,
    'create index sessions_by_account on sessions (account_id)',

    `create table phones (
      id text primary key,
      account_id text not null references accounts (id),
      token_hash text not null,
      session_hash text not null references sessions (token_hash) on delete cascade,
      platform text not null,
      registered_at bigint not null,
      acked_seq bigint not null,
      tags_changes bigint not null,
      plans_changes bigint not null,
      test_pushes bigint not null
    ) ${inKeyOrder}`,
    'create unique index phones_by_account on phones (account_id, token_hash)',
    'create index phones_by_session on phones (session_hash)',

    `create table plans (
      id text primary key,
      owner_id text not null references accounts (id),
      name text not null,
      width integer not null,
      height integer not null,
      shapes text not null,
      created_at bigint not null,
      updated_at bigint not null,
      version bigint not null
    )`,
    'create index plans_by_owner on plans (owner_id)',

    `create table tags (
      match_key text primary key,
      id text not null,
      secret_hash text not null,
      sensor_type text not null,
      offline_after_ms bigint not null,
      offline_check_at bigint,
      taken_seqs text not null,
      owner_id text references accounts (id),
      name text,
      claimed_seq bigint not null,
      plan_id text,
      plan_x double precision,
      plan_y double precision,
      revision bigint not null,
      contact text,
      contact_since bigint,
      offline smallint not null,
      battery_pct smallint,
      battery_warned smallint not null,
      rssi smallint,
      firmware text,
      last_seen_at bigint,
      status_changed_at bigint,
      last_event_at bigint
    ) ${inKeyOrder}`,
    'create index tags_by_owner on tags (owner_id) where owner_id is not null',
    'create index tags_by_offline_check on tags (offline_check_at) where offline_check_at is not null',

    `create table events (
      account_id text not null,
      seq bigint not null,
      tag_id text not null,
      status text not null,
      reason text not null,
      occurred_at bigint not null,
      alert_mode text not null,
      off_open_ms bigint not null,
      primary key (account_id, seq)
    ) ${inKeyOrder}`,
    'create index events_by_tag on events (account_id, tag_id, occurred_at, seq)',

    `create table removed_tags (
      account_id text not null references accounts (id),
      tag_id text not null,
      removed_at bigint not null,
      primary key (account_id, tag_id)
    ) ${inKeyOrder}`,

    `create table off_periods (
      id text primary key,
      account_id text not null references accounts (id),
      started_at bigint not null,
      started_by text,
      ended_at bigint not null,
      after_seq bigint not null,
      through_seq bigint not null,
      open_at_end text not null
    )`,
    'create index off_periods_by_account on off_periods (account_id, ended_at)',
  ];
}

export const createTables =
  (engine: Engine['name']) => async (queries: Kysely<unknown>) => {
    for (const statement of statements(engine)) {
      await sql.raw(statement).execute(queries);
    }
  };
