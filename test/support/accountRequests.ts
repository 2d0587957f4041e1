import {randomUUID} from 'node:crypto';
import type {Entitlement} from '@mintgauge/core';
import {createTestUser, type TestClient} from './TestClient';

export function createCredentials() {
  return {email: `${randomUUID()}@example.com`, password: 'correct horse'};
}

/** Returns a signed-in user who has an e-mail address, and that user's credentials. */
export async function createTestAccount(server: {url: string}) {
  const user = await createTestUser(server);
  const credentials = createCredentials();
  await user.sendRequest('POST', '/auth/link-email', credentials);
  return {user, credentials};
}

/** Returns a new transaction for the development verifier, by default of a new subscription. */
export function createDevReceipt(
  plan: string,
  subscriptionId: string = randomUUID(),
) {
  return {store: 'dev', receipt: `${plan}:${subscriptionId}/${randomUUID()}`};
}

export function postReceipt(user: TestClient, receipt: object) {
  return user.sendRequest('POST', '/entitlements/verify', receipt);
}

export async function readEntitlement(user: TestClient): Promise<Entitlement> {
  return (await user.sendRequest('GET', '/entitlements')).body;
}
