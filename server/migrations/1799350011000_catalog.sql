-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The *_key columns hold the comparison keys of packages/vision/src/identity/text/textKeys.ts.
CREATE TABLE catalog_cards (
  -- A hash of category, name, set, number, year and language, so that a repeated import adds nothing.
  id uuid PRIMARY KEY,
  category text NOT NULL,
  subject_name text NOT NULL,
  year integer,
  set_name text,
  set_size integer,
  manufacturer text,
  card_number text,
  language text,
  name_key text COLLATE "C" NOT NULL,
  code_key text COLLATE "C" NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  -- 0 for English base cards, 1 for inserts and parallels, 2 for other languages.
  search_rank smallint NOT NULL,
  search_words tsvector NOT NULL
);
CREATE INDEX ON catalog_cards (name_key, category, search_rank, year DESC NULLS LAST);
CREATE INDEX ON catalog_cards (number_key, category);
CREATE INDEX catalog_cards_search_words ON catalog_cards USING gin (search_words);

CREATE TABLE catalog_players (
  category text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  -- 0 when unknown. It tells namesakes apart.
  first_year integer NOT NULL,
  subject_name text NOT NULL,
  PRIMARY KEY (name_key, category, first_year)
);

CREATE TABLE catalog_passcodes (
  passcode text COLLATE "C" PRIMARY KEY,
  name_key text COLLATE "C" NOT NULL
);

-- pokemon-tcg-data's card files name their set only by this id.
CREATE TABLE catalog_pokemon_sets (
  id text PRIMARY KEY,
  details jsonb NOT NULL
);

-- Files that have been imported, which a later import skips.
CREATE TABLE catalog_files (
  sha256 text PRIMARY KEY
);

-- Fuzzy matching runs on distinct names, which are a quarter as many as the printings.
CREATE MATERIALIZED VIEW catalog_names AS
SELECT
  name_key,
  category,
  mode() WITHIN GROUP (ORDER BY subject_name COLLATE "C") AS subject_name,
  count(*)::integer AS row_count,
  nullif(max(first_year), 0) AS debut_year
FROM (
  SELECT name_key, category, subject_name, 0 AS first_year FROM catalog_cards WHERE search_rank < 2
  UNION ALL
  SELECT name_key, category, subject_name, first_year FROM catalog_players
) AS names
GROUP BY name_key, category;
CREATE UNIQUE INDEX ON catalog_names (name_key, category);
CREATE INDEX catalog_names_trigrams ON catalog_names USING gin (name_key gin_trgm_ops);

-- Down Migration
DROP MATERIALIZED VIEW catalog_names;
DROP TABLE catalog_files, catalog_pokemon_sets, catalog_passcodes, catalog_players, catalog_cards;
DROP EXTENSION pg_trgm;
