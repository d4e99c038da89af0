import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table generation_logs (
      user_id uuid not null references users on delete cascade,
      day date not null,
      count integer not null check (count >= 0),
      refund_count integer not null default 0,
      primary key (user_id, day)
    );

    create table deployment_generation_logs (
      day date primary key,
      count integer not null check (count >= 0)
    );

    create table reports (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      task text not null,
      reason text not null,
      content text not null,
      created_at timestamptz not null
    );
    create index on reports (user_id, created_at);
  `.execute(database);
}
