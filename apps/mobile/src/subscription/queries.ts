import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readResponse, type Schemas } from '../api';
import { useServices, type Offer, type PlanId } from '../native';
import { useSession } from '../session';

export type Subscription = Schemas['Entitlement'];
export type Usage = Schemas['Usage'];

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];
// The prefix makes every write of a transaction refresh the usage.
export const USAGE_QUERY_KEY = ['transactions', 'usage'];

export function useUsage(): UseQueryResult<Usage> {
  const { api } = useSession();
  return useQuery({ queryKey: USAGE_QUERY_KEY, queryFn: () => readResponse(api.GET('/me/usage')) });
}

export function useSubscription(): UseQueryResult<Subscription> {
  const { api } = useSession();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: () => readResponse(api.GET('/subscription')),
  });
}

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  // A stored price could differ from the one that the store charges.
  return useQuery({ queryKey: ['offers'], queryFn: billing.getOffers, meta: { persist: false } });
}

export function getRenewalPlanId(subscription: Subscription | undefined): PlanId | undefined {
  return subscription?.nextPlan ?? subscription?.plan ?? undefined;
}
