-- Up Migration
-- The file row that each imported card came from, so that a repeated import skips it even after the card is edited.
-- The owner is the card's: a row follows its card to another account and is deleted with it.
CREATE TABLE imported_rows (
  card_id uuid PRIMARY KEY REFERENCES cards ON DELETE CASCADE,
  fingerprint text NOT NULL
);

-- Down Migration
DROP TABLE imported_rows;
