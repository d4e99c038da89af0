import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      version bigint not null default 0,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);

    create table sign_in_codes (
      email text primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      created_at timestamptz not null
    );

    create table rate_limits (
      key_hash bytea primary key,
      count integer not null,
      resets_at timestamptz not null
    );
  `.execute(database);
}
