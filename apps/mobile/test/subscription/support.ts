import type { Schemas } from '../../src/api';
import { buildJsonResponse } from '../support/FakeServer';
import { buildUser, createTestServices } from '../support/services';
import { launchSession } from '../support/session';

export const SUBSCRIPTION_ROUTE = 'GET /subscription';
export const VERIFY_ROUTE = 'POST /subscription/verify';

export const premiumUser = buildUser({ premiumUntil: '2028-01-28T05:00:00Z', tier: 'premium' });

export function buildSubscription(overrides: Partial<Schemas['Entitlement']> = {}) {
  return {
    status: 'active',
    plan: 'yearly',
    nextPlan: null,
    platform: 'ios',
    expiresAt: '2028-01-28T05:00:00Z',
    willRenew: true,
    hasPaymentProblem: false,
    suspendedPlatforms: [],
    ...overrides,
  } satisfies Schemas['Entitlement'];
}

export function buildVerifyResponse(status: 'active' | 'expired' | 'pending' = 'active') {
  return buildJsonResponse({
    entitlement: buildSubscription({ status }),
    purchaseStatus: status,
    user: status === 'active' ? premiumUser : buildUser(),
  });
}

/** A signed-in device whose server accepts every receipt. */
export function createBillingServices(user = buildUser()) {
  const { server, services } = createTestServices(user);
  const status = user.tier === 'premium' ? 'active' : 'expired';
  server.setResponse(SUBSCRIPTION_ROUTE, buildSubscription({ status }));
  server.setHandler(VERIFY_ROUTE, () => buildVerifyResponse());
  return { server, services };
}

export async function launchBillingSession(user = buildUser()) {
  const { server, services } = createBillingServices(user);
  return { ...(await launchSession(services)), billing: services.billing, server, services };
}
