import type {Entitlement, VerifyReceiptRequest} from '@mintgauge/core';
import {noop} from 'es-toolkit';
import type {Billing, PurchasablePlan, StoreReceipt} from '../../platform';
import {verifyReceipt} from '../api/entitlementApi';
import {ApiError} from '../api/errors';
import type {UserServices} from '../userServices';
import type {ReceiptStore} from './ReceiptStore';

export type PurchaseOutcome =
  | {status: 'confirmed'; entitlement: Entitlement}
  | {status: 'cancelled' | 'refused' | 'not_found' | 'unavailable'};

interface PurchaseDependencies extends Pick<
  UserServices,
  'api' | 'syncService'
> {
  billing: Billing;
  receiptStore: ReceiptStore;
  userId: string;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_receipt';
}

/** Carries one user's receipts from the store to the server. */
export class PurchaseService {
  constructor(private readonly dependencies: PurchaseDependencies) {}

  async purchasePlan(plan: PurchasablePlan): Promise<PurchaseOutcome> {
    const {billing, receiptStore, userId} = this.dependencies;
    const result = await billing.purchase(plan);
    if (result.status !== 'purchased') {
      return result;
    }
    const {receipt} = result;
    // A full disk must not keep a paid receipt from the server.
    await receiptStore
      .saveReceipt({userId, receipt, isRefused: false})
      .catch(noop);
    return this.confirmReceipt(receipt);
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    const {billing, receiptStore} = this.dependencies;
    const result = await billing.restore();
    if (result.status !== 'restored') {
      return result;
    }
    const outcome = await this.sendReceipt(result.receipt);
    // The server now has the store account's latest transaction, which supersedes every receipt on this device.
    await receiptStore.deleteAllReceipts();
    return outcome;
  }

  /** Returns true while a purchase has been paid for and the server has neither confirmed nor refused it. */
  async hasUnconfirmedPurchase(): Promise<boolean> {
    const {receiptStore, userId} = this.dependencies;
    return (await receiptStore.findReceipt(userId))?.isRefused === false;
  }

  /** Sends the stored receipt again, with no new charge. */
  async retryConfirmation(): Promise<PurchaseOutcome> {
    const {receiptStore, userId} = this.dependencies;
    const entry = await receiptStore.findReceipt(userId);
    return entry ? this.confirmReceipt(entry.receipt) : {status: 'cancelled'};
  }

  /** Sends the stored receipt and the store's current one, which is how the server learns of a renewal. */
  async refreshSubscription(): Promise<void> {
    const {billing, receiptStore} = this.dependencies;
    await this.retryConfirmation().catch((error: unknown) => {
      if (!isRefusal(error)) {
        throw error;
      }
    });
    const subscription = await billing.currentEntitlement();
    // A receipt that is still stored is another user's purchase on this device, and the store would report it too.
    const entries = await receiptStore.listReceipts();
    if (subscription && entries.every(entry => entry.isRefused)) {
      await this.sendReceipt({...subscription.receipt, isAutomatic: true});
    }
  }

  private async confirmReceipt(
    receipt: StoreReceipt,
  ): Promise<PurchaseOutcome> {
    const {receiptStore, userId} = this.dependencies;
    try {
      const outcome = await this.sendReceipt(receipt);
      await receiptStore.deleteReceipt(receipt);
      return outcome;
    } catch (error) {
      if (isRefusal(error)) {
        await receiptStore.saveReceipt({userId, receipt, isRefused: true});
      }
      throw error;
    }
  }

  private async sendReceipt(
    request: VerifyReceiptRequest,
  ): Promise<PurchaseOutcome> {
    const {api, syncService} = this.dependencies;
    const entitlement = await syncService.runMutation(
      () => verifyReceipt(api, request),
      reply => ({entitlement: reply}),
    );
    // The receipt of an expired subscription is valid and grants nothing.
    return entitlement.plan === 'free'
      ? {status: 'not_found'}
      : {status: 'confirmed', entitlement};
  }
}
