import { type Kysely, sql } from 'kysely';

const PLATFORMS = `array['instagram', 'tiktok', 'youtube', 'linkedin']`;

const SYNC_COLUMNS = `
  user_id uuid not null references users on delete cascade,
  id text collate "C" not null,
  updated_at timestamptz not null,
  version bigint not null,
  write_version bigint not null,
  device_id uuid,
  device_timestamps jsonb not null,
  json_length integer not null default 0
`;
const SYNC_COLUMN_NAMES =
  'user_id, id, updated_at, version, write_version, device_id, device_timestamps, json_length';

// Deferred, because a push deletes a draft before it replaces the dependent rows with tombstones.
const DRAFT_REFERENCE =
  'foreign key (user_id, draft_id) references drafts deferrable initially deferred';

const COLLECTION_TABLES = {
  profile: 'profiles',
  drafts: 'drafts',
  ideas: 'ideas',
  slots: 'slots',
  library: 'library_items',
  watch: 'watch_items',
  voice: 'voice_samples',
  audits: 'audits',
};

// Most accounts have few rows, so the planner would find ids by reading all rows of the account.
// This statistic makes it assume 1,000 rows per account, for which it looks each id up.
const LARGE_ACCOUNT_STATISTIC = 'alter column user_id set (n_distinct = -0.001)';
const LARGE_TABLES = ['drafts', 'ideas', 'slots', 'library_items', 'audits', 'tombstones'];

const TABLE_DEFINITIONS = `
  create table profiles (
    ${SYNC_COLUMNS},
    niche text not null,
    platforms text[] not null check (cardinality(platforms) > 0 and platforms <@ ${PLATFORMS}),
    weekly_target integer not null check (weekly_target between 1 and 21),
    timezone text not null,
    reminders_on boolean not null,
    diagnostics_on boolean not null,
    created_at timestamptz not null,
    primary key (user_id, id),
    check (id = 'profile')
  );

  create table drafts (
    ${SYNC_COLUMNS},
    platform text not null check (platform = any (${PLATFORMS})),
    source_trend_id text,
    source_idea_id text,
    hook text not null,
    body text not null,
    slides jsonb not null check (jsonb_array_length(slides) <= 10),
    script jsonb not null,
    cta text not null,
    is_conflict_copy boolean not null,
    status text not null default 'draft' check (status in ('draft', 'scheduled', 'posted')),
    last_score integer check (last_score between 0 and 100),
    primary key (user_id, id)
  );

  create table ideas (
    ${SYNC_COLUMNS},
    raw_text text not null,
    stage text not null check (stage in ('raw', 'structured', 'ready')),
    title text,
    angle text,
    outline text[] not null,
    suggested_platform text check (suggested_platform = any (${PLATFORMS})),
    draft_id text collate "C",
    is_conflict_copy boolean not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );
  create index on ideas (user_id, draft_id) where draft_id is not null;

  create table slots (
    ${SYNC_COLUMNS},
    draft_id text collate "C" not null check (draft_id = id),
    date date not null,
    time time not null,
    posted boolean not null,
    primary key (user_id, id),
    unique (user_id, draft_id),
    ${DRAFT_REFERENCE}
  );

  create table library_items (
    ${SYNC_COLUMNS},
    kind text not null check (kind in ('hook', 'framework', 'strategy', 'title', 'thumbnail')),
    text text not null,
    tags text[] not null,
    platform text check (platform = any (${PLATFORMS})),
    is_conflict_copy boolean not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );

  create table watch_items (
    ${SYNC_COLUMNS},
    kind text not null,
    trend_id text,
    keyword text,
    created_at timestamptz not null,
    primary key (user_id, id),
    check ((kind = 'trend' and trend_id is not null) or (kind = 'keyword' and keyword is not null))
  );

  create table voice_samples (
    ${SYNC_COLUMNS},
    text text not null,
    created_at timestamptz not null,
    primary key (user_id, id)
  );

  create table audits (
    ${SYNC_COLUMNS},
    draft_id text collate "C" not null,
    hook integer not null check (hook between 0 and 20),
    clarity integer not null check (clarity between 0 and 20),
    retention integer not null check (retention between 0 and 20),
    cta integer not null check (cta between 0 and 20),
    platform_fit integer not null check (platform_fit between 0 and 20),
    creator_score integer not null
      check (creator_score = hook + clarity + retention + cta + platform_fit),
    improvements jsonb not null,
    content_hash text not null,
    is_sample boolean not null,
    created_at timestamptz not null,
    primary key (user_id, id),
    ${DRAFT_REFERENCE}
  );
  create index on audits (user_id, draft_id);

  create table tombstones (
    ${SYNC_COLUMNS},
    collection text not null,
    primary key (user_id, collection, id)
  );
  create index on tombstones (user_id, version);
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql.raw(TABLE_DEFINITIONS).execute(database);
  for (const table of LARGE_TABLES) {
    await sql.raw(`alter table ${table} ${LARGE_ACCOUNT_STATISTIC}`).execute(database);
  }

  const selects = [`select collection, ${SYNC_COLUMN_NAMES}, true as is_deleted from tombstones`];
  for (const [collection, table] of Object.entries(COLLECTION_TABLES)) {
    await sql.raw(`create index on ${table} (user_id, version)`).execute(database);
    selects.push(`select '${collection}'::text, ${SYNC_COLUMN_NAMES}, false from ${table}`);
  }
  await sql.raw(`create view sync_metadata as ${selects.join(' union all ')}`).execute(database);

  // The two halves of the epoch: see `sync/epoch.ts`.
  await sql`
    create unlogged table database_epoch (id uuid not null default gen_random_uuid());
    create unique index database_epoch_single_row on database_epoch ((true));
    create materialized view database_instance as select gen_random_uuid() as id;
  `.execute(database);
}
