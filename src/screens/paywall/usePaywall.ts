import {useCallback, useEffect, useState} from 'react';

import type {Plan, PlanId} from '../../domain/entitlement';
import {useAppDispatch} from '../../hooks/storeHooks';
import {
  fetchPlans,
  type PurchaseOutcome,
  purchasePlan,
  type RestoreOutcome,
  restorePurchases,
} from '../../store/entitlement/entitlementThunks';

export type StoreOutcome = PurchaseOutcome | RestoreOutcome;

export interface Paywall {
  /** Undefined while loading; empty when the store has none to offer. */
  plans: Plan[] | undefined;
  selectedPlan: Plan | undefined;
  runningRequest: 'purchase' | 'restore' | undefined;
  outcome: StoreOutcome | undefined;
  loadPlans: () => void;
  selectPlan: (id: PlanId) => void;
  startPurchase: () => void;
  startRestore: () => void;
}

export function usePaywall(): Paywall {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[]>();
  const [selectedId, selectPlan] = useState<PlanId>();
  const [runningRequest, setRunningRequest] = useState<
    'purchase' | 'restore'
  >();
  const [outcome, setOutcome] = useState<StoreOutcome>();
  const selectedPlan = plans?.find(({id}) => id === selectedId) ?? plans?.[0];

  const loadPlans = useCallback(() => {
    setPlans(undefined);
    dispatch(fetchPlans()).then(setPlans);
  }, [dispatch]);

  useEffect(loadPlans, [loadPlans]);

  async function trackRequest(
    name: 'purchase' | 'restore',
    request: Promise<StoreOutcome>,
  ): Promise<void> {
    setOutcome(undefined);
    setRunningRequest(name);
    setOutcome(await request);
    setRunningRequest(undefined);
  }

  return {
    plans,
    selectedPlan,
    runningRequest,
    outcome,
    loadPlans,
    selectPlan,
    startPurchase() {
      if (selectedPlan) {
        trackRequest('purchase', dispatch(purchasePlan(selectedPlan.id)));
      }
    },
    startRestore() {
      trackRequest('restore', dispatch(restorePurchases()));
    },
  };
}
