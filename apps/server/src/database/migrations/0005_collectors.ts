import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table collector_refreshes (
      source text not null,
      target_key text collate "C" not null,
      attempted_at timestamptz not null,
      is_successful boolean not null,
      primary key (source, target_key)
    );

    create table quota_reservations (
      source text not null,
      key_hash text not null,
      expires_at timestamptz not null,
      primary key (source, key_hash)
    );

    create table quota_exhaustions (
      source text primary key,
      resets_at timestamptz not null
    );
  `.execute(database);
}
