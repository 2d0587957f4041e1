import {storeReceiptSchema} from '@mintgauge/core';
import {isEqual} from 'es-toolkit';
import {z} from 'zod';
import type {KeyValueStorage, StoreReceipt} from '../../platform';

const RECEIPTS_KEY = 'unconfirmedReceipts';

const storedReceiptSchema = z.object({
  userId: z.string(),
  receipt: storeReceiptSchema,
  /** True once the server has refused it. It is still retried, since the server may have been misconfigured. */
  isRefused: z.boolean(),
});
export type StoredReceipt = z.infer<typeof storedReceiptSchema>;

/** Keeps each user's latest receipt until the server has confirmed it. */
export class ReceiptStore {
  constructor(private readonly storage: KeyValueStorage) {}

  async listReceipts(): Promise<StoredReceipt[]> {
    const text = await this.storage.getItem(RECEIPTS_KEY);
    return z.array(storedReceiptSchema).parse(JSON.parse(text ?? '[]'));
  }

  async findReceipt(userId: string): Promise<StoredReceipt | null> {
    return (
      (await this.listReceipts()).find(entry => entry.userId === userId) ?? null
    );
  }

  saveReceipt(newEntry: StoredReceipt): Promise<void> {
    return this.replaceEntries(
      entry => entry.userId === newEntry.userId,
      [newEntry],
    );
  }

  deleteReceipt(receipt: StoreReceipt): Promise<void> {
    return this.replaceEntries(entry => isEqual(entry.receipt, receipt));
  }

  deleteUserReceipt(userId: string): Promise<void> {
    return this.replaceEntries(entry => entry.userId === userId);
  }

  deleteAllReceipts(): Promise<void> {
    return this.storage.removeItem(RECEIPTS_KEY);
  }

  async transferReceipt(
    sourceUserId: string,
    targetUserId: string,
  ): Promise<void> {
    const sourceEntry = await this.findReceipt(sourceUserId);
    if (sourceEntry) {
      await this.replaceEntries(
        ({userId}) => userId === sourceUserId || userId === targetUserId,
        [{...sourceEntry, userId: targetUserId}],
      );
    }
  }

  private async replaceEntries(
    isReplaced: (entry: StoredReceipt) => boolean,
    newEntries: StoredReceipt[] = [],
  ): Promise<void> {
    const entries = (await this.listReceipts())
      .filter(entry => !isReplaced(entry))
      .concat(newEntries);
    await (entries.length > 0
      ? this.storage.setItem(RECEIPTS_KEY, JSON.stringify(entries))
      : this.storage.removeItem(RECEIPTS_KEY));
  }
}
