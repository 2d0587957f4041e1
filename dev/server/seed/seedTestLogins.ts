import {randomUUID} from 'node:crypto';
import {
  type Credentials,
  isHigherPlan,
  type Plan,
  planSchema,
} from '@mintgauge/core';
import {findUserByEmail} from '../../../server/src/auth/auth.repository';
import {
  isPasswordCorrect,
  registerAccount,
} from '../../../server/src/auth/auth.service';
import {getEntitlement} from '../../../server/src/entitlements/entitlements.service';
import {redeemReceipt} from '../../../server/src/entitlements/subscriptions.service';
import type {ServerDependencies} from '../../../server/src/ServerDependencies';

const TEST_PASSWORD = 'mintgauge';

export interface TestLogin extends Credentials {
  plan: Plan;
  userId: string;
}

/** Returns null when the address has another password, and so is someone's own account. */
async function findOrRegisterUserId(
  dependencies: ServerDependencies,
  credentials: Credentials,
): Promise<string | null> {
  const user = await findUserByEmail(dependencies.pool, credentials.email);
  if (user === null) {
    return (await registerAccount(dependencies, credentials)).user.id;
  }
  return (await isPasswordCorrect(user, credentials.password)) ? user.id : null;
}

async function seedTestLogin(
  dependencies: ServerDependencies,
  plan: Plan,
): Promise<TestLogin | null> {
  const {pool, clock} = dependencies;
  const credentials = {
    email: `${plan}@mintgauge.example`,
    password: TEST_PASSWORD,
  };
  const userId = await findOrRegisterUserId(dependencies, credentials);
  if (userId === null) {
    return null;
  }
  const entitlement = await getEntitlement(pool, userId, clock.getNow());
  if (isHigherPlan(plan, entitlement.plan)) {
    await redeemReceipt(dependencies, userId, {
      store: 'dev',
      receipt: `${plan}:${randomUUID()}`,
    });
  }
  return {...credentials, plan, userId};
}

/** Returns one login for each plan. It creates a missing login, and buys a lapsed plan again. */
export async function seedTestLogins(
  dependencies: ServerDependencies,
): Promise<TestLogin[]> {
  const logins = await Promise.all(
    planSchema.options.map(plan => seedTestLogin(dependencies, plan)),
  );
  return logins.filter(login => login !== null);
}
