import type {Queryable} from '../database/pool';

export interface NewImage {
  id: string;
  contentType: string;
}

/** The card, and the regrade if any, whose deletion releases an image. */
export interface ImageParent {
  userId: string;
  cardId: string;
  reportId: string | null;
}

export async function insertPendingImages(
  database: Queryable,
  userId: string,
  images: NewImage[],
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO images (id, content_type, user_id, expires_at)
     SELECT *, $3::uuid, $4::timestamptz FROM unnest($1::uuid[], $2::text[])`,
    [
      images.map(image => image.id),
      images.map(image => image.contentType),
      userId,
      expiresAt,
    ],
  );
}

/** Records that no write is in progress. Returns false if the images were released meanwhile. */
export async function clearPendingFlags(
  database: Queryable,
  imageIds: string[],
): Promise<boolean> {
  const {rows} = await database.query<{user_id: string | null}>(
    'UPDATE images SET is_pending = false WHERE id = ANY($1) RETURNING user_id',
    [imageIds],
  );
  return rows.every(row => row.user_id !== null);
}

export async function filterOwnedImageIds(
  database: Queryable,
  userId: string,
  imageIds: string[],
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM images WHERE id = ANY($2) AND user_id = $1',
    [userId, imageIds],
  );
  return rows.map(row => row.id);
}

/** Returns null for an unknown or released image. */
export async function findContentType(
  database: Queryable,
  imageId: string,
): Promise<string | null> {
  const {rows} = await database.query<{content_type: string}>(
    'SELECT content_type FROM images WHERE id = $1 AND user_id IS NOT NULL',
    [imageId],
  );
  return rows[0]?.content_type ?? null;
}

/**
 * Links images to their parent. The displayed ones stop expiring; the uploads that they came from still expire.
 * An image that another card or report displays stays with that parent.
 */
export async function attachImages(
  database: Queryable,
  {userId, cardId, reportId}: ImageParent,
  {displayedIds, uploadIds}: {displayedIds: string[]; uploadIds: string[]},
): Promise<void> {
  const {rows} = await database.query<{id: string}>(
    `UPDATE images SET card_id = $2, report_id = $3, expires_at = CASE WHEN id <> ALL($4) THEN expires_at END
     WHERE user_id = $1 AND id = ANY($5) AND expires_at IS NOT NULL RETURNING id`,
    [userId, cardId, reportId, displayedIds, [...displayedIds, ...uploadIds]],
  );
  if (!displayedIds.every(id => rows.some(row => row.id === id))) {
    throw new Error(
      `displayedIds ${displayedIds} were released before being attached to card ${cardId}`,
    );
  }
}

export async function releaseCardImages(
  database: Queryable,
  cardIds: string[],
): Promise<void> {
  await database.query(
    'UPDATE images SET user_id = NULL WHERE card_id = ANY($1)',
    [cardIds],
  );
}

/** Returns the ids of the released images. */
export async function releaseReportImages(
  database: Queryable,
  reportId: string,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    'UPDATE images SET user_id = NULL WHERE report_id = $1 RETURNING id',
    [reportId],
  );
  return rows.map(row => row.id);
}

/** Returns the number of images released. */
export async function releaseUnattachedImages(
  database: Queryable,
  imageIds: string[],
): Promise<number> {
  const {rowCount} = await database.query(
    'UPDATE images SET user_id = NULL WHERE id = ANY($1) AND card_id IS NULL',
    [imageIds],
  );
  return rowCount ?? 0;
}

/** An image that is still pending at its expiry belongs to a process that crashed. */
export async function releaseExpiredImages(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE images SET user_id = NULL, is_pending = false, expires_at = NULL
     WHERE id IN (SELECT id FROM images WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
}

export async function listReleasedImageIds(
  database: Queryable,
  maxCount: number,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM images WHERE user_id IS NULL AND NOT is_pending LIMIT $1',
    [maxCount],
  );
  return rows.map(row => row.id);
}

export async function deleteImageRows(
  database: Queryable,
  imageIds: string[],
): Promise<void> {
  await database.query('DELETE FROM images WHERE id = ANY($1)', [imageIds]);
}
