import { type Kysely, sql } from 'kysely';

// Identifiers, search columns and observations are derived in the database, so that a row inserted
// in psql behaves like an imported one. The ICU collation makes them independent of the locale.

// Spaces, punctuation, symbols and emoji. `[^[:alnum:]]` would also split at Indic vowel signs.
const WORD_SEPARATORS = String.raw`[[:space:][:punct:]$+<=>^|~\u0060\u00a2-\u00bf\u200b\u200d-\u200f\u20a0-\u2bff\ufe0f\U0001f000-\U0001faff]+`;
// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, which write compounds without spaces.
const UNSPACED_SCRIPTS = String.raw`[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]`;

const FUNCTION_DEFINITIONS = String.raw`
  create function fold_case(value text) returns text immutable parallel safe
    return replace(lower(normalize(value, nfc) collate "und-x-icu"), 'ς', 'σ');

  create function remove_accents(value text) returns text immutable parallel safe
    return normalize(regexp_replace(normalize(value, nfkd), '[\u0300-\u036f]', '', 'g'), nfc);

  create function split_words(value text) returns text[] immutable parallel safe
    return array_remove(
      regexp_split_to_array(
        translate(fold_case(value), '''’', '') collate "und-x-icu", '${WORD_SEPARATORS}'
      ),
      ''
    );

  create function hash_text(value text) returns text stable parallel safe
    return left(encode(sha256(convert_to(value, 'UTF8')), 'hex'), 24);

  create function get_trend_id(platform text, title text) returns text stable parallel safe
    return platform || '-' || hash_text(btrim(regexp_replace(fold_case(title), '\s+', ' ', 'g')));

  create function get_niche_key(niche text) returns text stable parallel safe
    return hash_text(array_to_string(split_words(niche), ' '));

  -- Per tag: its words, their concatenation, and the suffixes of that, marked with "-".
  -- A prefix search for "-fitness" therefore finds the word inside "womensfitnessclub".
  create function list_tag_terms(tags text[]) returns tsvector[] immutable parallel safe
    return array(
      select array_to_tsvector(array_remove(words || compound, '') || array(
        select '-' || substr(compound, start_index)
        from generate_series(2, length(compound)) as start_index
        where start_index between 4 and length(compound) - 5 or compound ~ '${UNSPACED_SCRIPTS}'
      ))
      from unnest(tags) with ordinality as element (tag, tag_index),
        split_words(remove_accents(tag)) as words,
        array_to_string(words, '') as compound
      where tag is not null
      order by tag_index
    );

  create function merge_terms(vectors tsvector[]) returns tsvector immutable parallel safe
    return array_to_tsvector(array(select unnest(tsvector_to_array(unnest(vectors)))));

  -- Mirrors foldKeywordText in the app.
  create function fold_keyword_text(value text) returns text immutable parallel safe
    return translate(fold_case(value), '‘’-', $$'' $$);

  -- The line breaks keep a keyword from matching across two fields.
  create function get_keyword_text(title text, hook_pattern text, tags text[]) returns text
    immutable parallel safe
    return fold_keyword_text(array_to_string(array[title, hook_pattern] || tags, E'\n'));

  create function get_bigrams(value text) returns text[] immutable parallel safe
    return array(
      select first_character || second_character
      from unnest(string_to_array(left(value, -1), null), string_to_array(substr(value, 2), null))
        as pair (first_character, second_character)
    );
`;

// Every search reads the whole pending list, so it is limited to 256 kB instead of 4 MB.
const INVERTED_INDEX_OPTIONS = 'with (gin_pending_list_limit = 256) where niche_key is null';

const TABLE_DEFINITIONS = `
  create table trends (
    id text collate "C" primary key check (length(id) between 1 and 100),
    platform text not null check (platform in ('instagram', 'tiktok', 'youtube', 'linkedin')),
    format text not null
      check (format in ('reel', 'short', 'carousel', 'long_video', 'text_post', 'thread')),
    title text not null check (btrim(title) <> '' and length(title) <= 200),
    summary text not null default '' check (length(summary) <= 1000),
    hook_pattern text not null default '' check (length(hook_pattern) <= 300),
    tags text[] not null default '{}'
      check (cardinality(tags) <= 30 and array_position(tags, null) is null),
    momentum integer not null check (momentum between 0 and 100),
    observed_at timestamptz not null check (observed_at between '1970-01-01Z' and '9999-12-31Z'),
    expires_at timestamptz not null check (expires_at between '1970-01-01Z' and '9999-12-31Z'),
    source text not null default 'curated'
      check (source in ('curated', 'sample', 'youtube', 'tiktok', 'instagram')),
    example_url text check (example_url like 'https://%'),
    metrics jsonb not null default '{}'
      check (jsonb_typeof(metrics) = 'object' and not metrics @? 'strict $.* ? (@.type() != "number")'),
    niche_key text collate "C",
    terms_by_tag tsvector[] generated always as (list_tag_terms(tags)) stored,
    tag_terms tsvector generated always as (merge_terms(list_tag_terms(tags))) stored,
    keyword_text text collate "C"
      generated always as (get_keyword_text(title, hook_pattern, tags)) stored
  );

  create extension if not exists pg_trgm;
  create index on trends (momentum desc, id, platform, expires_at) where niche_key is null;
  create index on trends (platform, format, momentum desc, id, expires_at) where niche_key is null;
  create index on trends using gin (tag_terms) ${INVERTED_INDEX_OPTIONS};
  create index on trends using gin (keyword_text gin_trgm_ops) ${INVERTED_INDEX_OPTIONS};
  create index on trends using gin (get_bigrams(keyword_text)) ${INVERTED_INDEX_OPTIONS};
  create index on trends (niche_key) where niche_key is not null;

  create table trend_observations (
    trend_id text collate "C" not null references trends on update cascade on delete cascade,
    date date not null,
    momentum integer not null check (momentum between 0 and 100),
    view_count bigint,
    primary key (trend_id, date)
  );
`;

const TRIGGER_DEFINITIONS = `
  create function assign_trend_id() returns trigger language plpgsql as $$
  begin
    new.id := get_trend_id(new.platform, new.title);
    return new;
  end $$;

  create trigger assign_id before insert on trends
    for each row when (new.id is null) execute function assign_trend_id();

  create function record_trend_observations() returns trigger language plpgsql as $$
  begin
    insert into trend_observations (trend_id, date, momentum, view_count)
    select id, (observed_at at time zone 'UTC')::date, momentum, (metrics -> 'viewCount')::bigint
    from written_trends
    on conflict (trend_id, date)
    do update set momentum = excluded.momentum, view_count = excluded.view_count;
    return null;
  end $$;

  create trigger record_observations_on_insert after insert on trends
    referencing new table as written_trends execute function record_trend_observations();
  create trigger record_observations_on_update after update on trends
    referencing new table as written_trends execute function record_trend_observations();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql.raw(FUNCTION_DEFINITIONS + TABLE_DEFINITIONS + TRIGGER_DEFINITIONS).execute(database);
}
