import {
  isCacheValid,
  type Plan,
  type PlanId,
  sortPlans,
} from '../../domain/entitlement';
import type {PurchaseResult} from '../../services/BillingService';
import type {Unsubscribe} from '../../services/deviceServices';
import {selectIsForeground} from '../marketSelectors';
import type {AppThunk} from '../types';
import {watchState} from '../watchState';
import {entitlementChanged, selectEntitlement} from './entitlementSlice';

/** Purchases and restores have no timeout, because they wait for the user. */
export const BILLING_TIMEOUT_MS = 10_000;

export type PurchaseOutcome = PurchaseResult['outcome'] | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

function applyTimeout<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No billing reply in ${BILLING_TIMEOUT_MS} ms.`)),
      BILLING_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {billing}}) => {
    const cached = selectEntitlement(getState());
    const entitlement = await applyTimeout(billing.getEntitlement()).catch(
      () => (cached && isCacheValid(cached, Date.now()) ? cached : null),
    );
    // A purchase or refund that arrived during the request is more recent.
    if (selectEntitlement(getState()) === cached) {
      dispatch(entitlementChanged(entitlement));
    }
  };
}

/** Checks the entitlement now and on each return to the foreground. */
export function watchEntitlement(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {services: {billing}}) => {
    dispatch(checkEntitlement());
    dispatch(
      watchState(selectIsForeground, async isForeground => {
        if (isForeground) {
          await dispatch(checkEntitlement());
        }
      }),
    );
    return billing.onEntitlementChange(entitlement => {
      dispatch(entitlementChanged(entitlement));
    });
  };
}

/** Resolves with no plans when the store fails or times out. */
export function fetchPlans(): AppThunk<Promise<Plan[]>> {
  return (_dispatch, _getState, {services: {billing}}) =>
    applyTimeout(billing.getPlans()).then(sortPlans, () => []);
}

export function purchasePlan(plan: PlanId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, {services: {billing}}) => {
    const result = await billing.purchase(plan).catch(() => undefined);
    if (result?.outcome === 'purchased') {
      dispatch(entitlementChanged(result.entitlement));
      return result.entitlement.premium ? 'purchased' : 'purchaseFailed';
    }
    return result?.outcome ?? 'purchaseFailed';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, {services: {billing}}) => {
    const entitlement = await billing.restore().catch(() => undefined);
    if (!entitlement) {
      return 'restoreFailed';
    }
    dispatch(entitlementChanged(entitlement));
    return entitlement.premium ? 'restored' : 'nothingToRestore';
  };
}
