import {
  convertFromCents,
  type Entitlement,
  type Folder,
  type GradeReport,
  type PriceResponse,
  type PriceSnapshot,
} from '@mintgauge/core';
import {createStore} from 'zustand/vanilla';
import type {SqliteDatabase, SqlValue} from '../../platform';
import {
  createReplaceStatements,
  queryDocuments,
  queryRowsByIds,
} from '../database/statements';
import {type ChangeSet, createChangeStatements} from './changeStatements';
import {
  type CollectionCard,
  type CollectionFilter,
  type CollectionSort,
  type CollectionTotals,
  createFilterCondition,
  createOrderTerms,
} from './collectionQuery';

interface CardRow {
  document: string;
  report_grade: number | null;
  is_owner_adjusted: number | null;
}

const CARD_COLUMNS_SQL = `document, report_grade, (
  SELECT is_owner_adjusted FROM reports WHERE card_id = card_documents.id
  ORDER BY created_at_ms DESC, rowid DESC LIMIT 1
) AS is_owner_adjusted`;
const SELECT_CARDS_SQL = `SELECT ${CARD_COLUMNS_SQL} FROM cards JOIN card_documents USING (id)`;

type TotalsRow = Omit<CollectionTotals, 'totalValue'> & {totalCents: number};

const TOTALS_SQL = `COUNT(*) AS cardCount,
  COALESCE(SUM(quantity), 0) AS copyCount,
  COUNT(*) - COUNT(value_cents) AS unpricedCount,
  COALESCE(SUM(value_cents * quantity), 0) AS totalCents`;

function parseTotalsRow({totalCents, ...counts}: TotalsRow): CollectionTotals {
  return {...counts, totalValue: convertFromCents(totalCents)};
}

function parseCardRow(row: CardRow): CollectionCard {
  return {
    ...JSON.parse(row.document),
    latestGrade: row.report_grade,
    isLatestGradeOwnerAdjusted: row.is_owner_adjusted === 1,
  };
}

/** One user's SQLite replica of the server's records. */
export class CollectionRepository {
  /** Publishes each change set once it is committed. */
  readonly changeStore = createStore<ChangeSet>(() => ({}));

  constructor(readonly database: SqliteDatabase) {}

  async applyChanges(changes: ChangeSet): Promise<void> {
    await this.database.executeBatch(createChangeStatements(changes));
    this.changeStore.setState(changes, true);
  }

  getCursor(): Promise<string | null> {
    return this.getMetadata('cursor');
  }

  getEntitlement(): Promise<Entitlement | null> {
    return this.getMetadata('entitlement');
  }

  /** Returns saved cards: one page, or all of them when `page` is omitted. */
  async listCards(
    filter: CollectionFilter,
    sort: CollectionSort,
    page: {offset: number; limit: number} = {offset: 0, limit: -1},
  ): Promise<CollectionCard[]> {
    const condition = createFilterCondition(filter);
    const orderTerms = createOrderTerms(sort);
    // The subquery sorts narrow rows, so that only the page's documents are read.
    const rows = await this.database.queryRows<CardRow>(
      `SELECT ${CARD_COLUMNS_SQL} FROM (
        SELECT id, value_cents, report_grade, slab_grade, saved_at_ms, created_at_ms
        FROM cards WHERE ${condition.sql} ORDER BY ${orderTerms} LIMIT ? OFFSET ?
      ) CROSS JOIN card_documents USING (id) ORDER BY ${orderTerms}`,
      [...condition.parameters, page.limit, page.offset],
    );
    return rows.map(parseCardRow);
  }

  async listCardIds(filter: CollectionFilter): Promise<string[]> {
    const condition = createFilterCondition(filter);
    // A few long rows cross the driver's bridge much faster than a row for each card. Android limits a row to 2 MB.
    const rows = await this.database.queryRows<{ids: string}>(
      `SELECT group_concat(id) AS ids FROM cards WHERE ${condition.sql} GROUP BY rowid / 10000`,
      condition.parameters,
    );
    return rows.flatMap(row => row.ids.split(','));
  }

  async getTotals(filter: CollectionFilter): Promise<CollectionTotals> {
    const condition = createFilterCondition(filter);
    const [row] = await this.database.queryRows<TotalsRow>(
      `SELECT ${TOTALS_SQL} FROM cards WHERE ${condition.sql}`,
      condition.parameters,
    );
    return parseTotalsRow(row);
  }

  /** Returns the totals of each folder or category that has saved cards. */
  async getGroupTotals(
    column: 'folder_id' | 'category',
  ): Promise<Map<string | null, CollectionTotals>> {
    const rows = await this.database.queryRows<
      TotalsRow & {groupKey: string | null}
    >(
      `SELECT ${column} AS groupKey, ${TOTALS_SQL} FROM cards
      WHERE saved_at_ms IS NOT NULL GROUP BY ${column}`,
    );
    return new Map(
      rows.map(({groupKey, ...row}) => [groupKey, parseTotalsRow(row)]),
    );
  }

  async listRecentScans(): Promise<CollectionCard[]> {
    const rows = await this.database.queryRows<CardRow>(
      `${SELECT_CARDS_SQL} WHERE saved_at_ms IS NULL ORDER BY created_at_ms DESC`,
    );
    return rows.map(parseCardRow);
  }

  /** Returns the cards that exist, in no particular order. */
  async findCards(cardIds: readonly string[]): Promise<CollectionCard[]> {
    const rows = await queryRowsByIds<CardRow>(
      this.database,
      `${SELECT_CARDS_SQL} WHERE id IN`,
      cardIds,
    );
    return rows.map(parseCardRow);
  }

  async findCard(cardId: string): Promise<CollectionCard | null> {
    const [card = null] = await this.findCards([cardId]);
    return card;
  }

  listReports(cardId: string): Promise<GradeReport[]> {
    return queryDocuments(
      this.database,
      'SELECT document FROM reports WHERE card_id = ? ORDER BY created_at_ms DESC, rowid DESC',
      [cardId],
    );
  }

  listPriceSnapshots(cardId: string): Promise<PriceSnapshot[]> {
    return queryDocuments(
      this.database,
      'SELECT document FROM price_snapshots WHERE card_id = ? ORDER BY taken_at_ms, rowid',
      [cardId],
    );
  }

  listFolders(): Promise<Folder[]> {
    return queryDocuments(
      this.database,
      'SELECT document FROM folders ORDER BY sort_index, id',
    );
  }

  /** Returns the last price reply, which has the comparables that synced snapshots lack. */
  findPrice(cardId: string): Promise<PriceResponse | null> {
    return this.findDocument(
      'SELECT document FROM prices WHERE card_id = ?',
      cardId,
    );
  }

  storePrice(cardId: string, price: PriceResponse): Promise<void> {
    return this.database.executeBatch(
      createReplaceStatements('prices', [
        {card_id: cardId, document: JSON.stringify(price)},
      ]),
    );
  }

  private getMetadata<Value>(key: keyof ChangeSet): Promise<Value | null> {
    return this.findDocument(
      'SELECT document FROM metadata WHERE key = ?',
      key,
    );
  }

  private async findDocument<Document>(
    sql: string,
    key: SqlValue,
  ): Promise<Document | null> {
    const [document = null] = await queryDocuments<Document>(
      this.database,
      sql,
      [key],
    );
    return document;
  }
}
