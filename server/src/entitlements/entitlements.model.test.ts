import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@mintgauge/core';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import {
  postReceipt,
  readEntitlement,
} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {consumeCredit} from './entitlements.service';

const QUOTAS = {free: 2, basic: 25, pro: 125};
const PERIOD_MS = 30 * DAY_MS;

const transactionsById = new Map();
const server = await startTestServer({
  receiptVerifier: {
    verifyReceipt: async ({receipt}) => transactionsById.get(receipt),
  },
});
afterAll(() => server.close());

const getNowMs = () => server.clock.getNow().getTime();

async function createUserModel() {
  return {
    client: await createTestUser(server),
    plan: 'free',
    startMs: getNowMs(),
    gradesUsed: 0,
  };
}

/** Two users and one store subscription. Each method acts on the server and applies the rules to the model. */
class CreditModel {
  subscriptionId = randomUUID();
  /** Every transaction that the store has made, oldest first. */
  transactions = [];
  /** The newest transaction that the server has seen, and the user who holds it. */
  verified = null;
  owner = null;

  constructor(readonly users) {}

  getPlanAt(user, timeMs) {
    return user === this.owner && timeMs < this.verified.expiresAt
      ? this.verified.plan
      : 'free';
  }

  advanceTime(durationMs) {
    server.clock.advanceTime(durationMs);
    // The owner can be a deleted user, whose period still runs.
    for (const user of [...this.users, this.owner].filter(Boolean)) {
      while (user.startMs + PERIOD_MS <= getNowMs()) {
        user.startMs += PERIOD_MS;
        user.plan = this.getPlanAt(user, user.startMs);
        user.gradesUsed = 0;
      }
    }
  }

  lapseSubscription() {
    const remainingMs = (this.transactions.at(-1)?.expiresAt ?? 0) - getNowMs();
    this.advanceTime(Math.max(0, remainingMs));
  }

  async gradeCards(user, count) {
    for (let index = 0; index < count; index += 1) {
      const errorCode = await runInUserTransaction(
        server.pool,
        user.client.userId,
        transaction =>
          consumeCredit(transaction, user.client.userId, server.clock.getNow()),
      ).catch(error => error.code);
      if (user.gradesUsed === QUOTAS[user.plan]) {
        expect(errorCode).toBe('no_credit');
        return;
      }
      expect(errorCode).toBeUndefined();
      user.gradesUsed += 1;
    }
  }

  /** A purchase of the subscription's current plan is a renewal. The server hears of it after `delayMs`. */
  async buyPlan(user, plan, termDays, delayMs) {
    this.advanceTime(1);
    const transaction = {
      subscriptionId: this.subscriptionId,
      transactionId: randomUUID(),
      plan,
      purchasedAt: new Date(getNowMs()),
      expiresAt: new Date(getNowMs() + termDays * DAY_MS),
    };
    this.transactions.push(transaction);
    transactionsById.set(transaction.transactionId, transaction);
    this.advanceTime(delayMs);
    await this.sendReceipt(user, transaction);
  }

  async sendReceipt(user, transaction) {
    if (transaction === undefined) {
      return;
    }
    const {status} = await postReceipt(user.client, {
      store: 'model',
      receipt: transaction.transactionId,
    });
    expect(status).toBe(200);
    const {owner, verified} = this;
    if (transaction !== this.transactions.at(-1)) {
      return;
    }
    if (owner && owner !== user && owner.plan !== 'free') {
      const {plan, startMs, gradesUsed} = owner;
      Object.assign(user, {plan, startMs, gradesUsed});
      Object.assign(owner, {
        plan: 'free',
        gradesUsed: Math.min(gradesUsed, QUOTAS.free),
      });
    }
    this.owner = user;
    this.verified = transaction;
    const {plan, purchasedAt, expiresAt} = transaction;
    if (transaction === verified || QUOTAS[plan] <= QUOTAS[user.plan]) {
      return;
    }
    const isRenewal =
      verified &&
      QUOTAS[plan] <= QUOTAS[verified.plan] &&
      purchasedAt <= user.startMs;
    if (!isRenewal && getNowMs() < expiresAt) {
      Object.assign(user, {plan, startMs: getNowMs()});
    } else if (verified && user.startMs < expiresAt) {
      user.plan = plan;
    }
  }

  async replaceUser(user) {
    await user.client.sendRequest('DELETE', '/account');
    this.users[this.users.indexOf(user)] = await createUserModel();
  }

  async expectServerState() {
    const entitlements = await Promise.all(
      this.users.map(({client}) => readEntitlement(client)),
    );
    expect(
      entitlements.filter(({plan}) => plan !== 'free').length,
    ).toBeLessThanOrEqual(1);
    expect(entitlements).toEqual(
      this.users.map(user => {
        const nextPlan = this.getPlanAt(user, user.startMs + PERIOD_MS);
        return {
          userId: user.client.userId,
          plan: user.plan,
          periodStart: new Date(user.startMs).toISOString(),
          periodEnd: new Date(user.startMs + PERIOD_MS).toISOString(),
          gradesUsed: user.gradesUsed,
          gradesAllowed: QUOTAS[user.plan],
          pendingPlan: QUOTAS[nextPlan] < QUOTAS[user.plan] ? nextPlan : null,
        };
      }),
    );
  }
}

const ACTIONS = {
  grade: (model, user, {gradeCount}) => model.gradeCards(user, gradeCount),
  buy: (model, user, {plan, termDays}) =>
    model.buyPlan(user, plan, termDays, 0),
  buyOffline: (model, user, {plan, termDays, hourCount}) =>
    model.buyPlan(user, plan, termDays, hourCount * HOUR_MS),
  restore: (model, user) => model.sendReceipt(user, model.transactions.at(-1)),
  repeatFirstReceipt: (model, user) =>
    model.sendReceipt(user, model.transactions[0]),
  lapse: model => model.lapseSubscription(),
  advanceTime: (model, _user, {hourCount}) =>
    model.advanceTime(hourCount * HOUR_MS),
  deleteAccount: (model, user) => model.replaceUser(user),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('grade', 'restore', ...Object.keys(ACTIONS)),
  userIndex: fc.nat(1),
  plan: fc.constantFrom('basic', 'pro'),
  termDays: fc.constantFrom(28, 30, 31),
  gradeCount: fc.constantFrom(1, 2, 3, 26),
  hourCount: fc.oneof(fc.nat(10 * 24), fc.constant(30 * 24), fc.nat(100 * 24)),
});

test('random sequences of grades, purchases, restores, lapses and deletions agree with the model', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
      async steps => {
        const model = new CreditModel([
          await createUserModel(),
          await createUserModel(),
        ]);
        for (const step of steps) {
          await ACTIONS[step.action](model, model.users[step.userIndex], step);
          await model.expectServerState();
        }
      },
    ),
    {seed: 1, numRuns: 35},
  );
});
