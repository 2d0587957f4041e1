import type {Migration} from '../database/openMigratedDatabase';

/** A `document` column holds the API record as JSON. The other columns exist for filtering, sorting and totals. */
export const REPLICA_MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      'CREATE TABLE metadata (key TEXT PRIMARY KEY, document TEXT NOT NULL)',
      `CREATE TABLE folders (
        id TEXT PRIMARY KEY,
        sort_index INTEGER NOT NULL,
        document TEXT NOT NULL
      )`,
      // Documents are in a second table so that a scan of every card reads few pages.
      `CREATE TABLE cards (
        id TEXT PRIMARY KEY,
        folder_id TEXT,
        category TEXT NOT NULL,
        value_cents INTEGER,
        purchase_price_cents INTEGER,
        quantity INTEGER NOT NULL,
        report_grade REAL,
        slab_grade REAL,
        saved_at_ms INTEGER,
        created_at_ms INTEGER NOT NULL,
        search_text TEXT NOT NULL
      )`,
      'CREATE INDEX cards_by_date ON cards (saved_at_ms, created_at_ms, id)',
      'CREATE TABLE card_documents (id TEXT PRIMARY KEY, document TEXT NOT NULL)',
      // card_id is null from the card's deletion until the cached file is deleted. Only thumbnails have a priority.
      `CREATE TABLE images (
        id TEXT PRIMARY KEY,
        card_id TEXT,
        prefetch_priority INTEGER,
        is_prefetched INTEGER NOT NULL DEFAULT 0
      )`,
      'CREATE INDEX images_by_card ON images (card_id)',
      'CREATE INDEX images_by_priority ON images (prefetch_priority)',
      `CREATE TABLE reports (
        id TEXT PRIMARY KEY,
        card_id TEXT NOT NULL,
        created_at_ms INTEGER NOT NULL,
        overall REAL NOT NULL,
        is_owner_adjusted INTEGER NOT NULL,
        document TEXT NOT NULL
      )`,
      'CREATE INDEX reports_by_card ON reports (card_id, created_at_ms)',
      `CREATE TABLE price_snapshots (
        id TEXT PRIMARY KEY,
        card_id TEXT NOT NULL,
        taken_at_ms INTEGER NOT NULL,
        median_cents INTEGER NOT NULL,
        document TEXT NOT NULL
      )`,
      `CREATE INDEX price_snapshots_by_card
        ON price_snapshots (card_id, taken_at_ms, median_cents)`,
      'CREATE TABLE prices (card_id TEXT PRIMARY KEY, document TEXT NOT NULL)',
      `CREATE TRIGGER after_card_delete AFTER DELETE ON cards BEGIN
        DELETE FROM card_documents WHERE id = OLD.id;
        DELETE FROM reports WHERE card_id = OLD.id;
        DELETE FROM price_snapshots WHERE card_id = OLD.id;
        DELETE FROM prices WHERE card_id = OLD.id;
        UPDATE images SET card_id = NULL, prefetch_priority = NULL WHERE card_id = OLD.id;
      END`,
      `CREATE TRIGGER after_report_delete AFTER DELETE ON reports BEGIN
        UPDATE cards SET report_grade = (
          SELECT overall FROM reports WHERE card_id = cards.id
          ORDER BY created_at_ms DESC, rowid DESC LIMIT 1
        ) WHERE id = OLD.card_id;
      END`,
    ],
  },
];
