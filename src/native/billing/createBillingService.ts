import {Linking, Platform} from 'react-native';

import {type Entitlement, PLAN_IDS} from '../../domain/entitlement';
import type {BillingService} from '../../services/BillingService';
import type {
  Spec,
  StoreOffer,
  StorePurchase,
} from '../../specs/NativeStoreBilling';
import {
  createPlan,
  deriveEntitlement,
  needsFinishing,
  PRODUCT_IDS,
  selectOffer,
} from './storeProducts';

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

export function createBillingService(store: Spec): BillingService {
  function getOffers(): Promise<StoreOffer[]> {
    return store.getOffers(
      [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly],
      [PRODUCT_IDS.lifetime],
    );
  }

  function settlePurchases(purchases: StorePurchase[]): Entitlement {
    for (const {id} of purchases.filter(needsFinishing)) {
      // The store reports it as unfinished again, so the next check retries.
      store.finishPurchase(id).catch(() => undefined);
    }
    return deriveEntitlement(purchases, Date.now());
  }

  async function getEntitlement(): Promise<Entitlement> {
    return settlePurchases(await store.getPurchases());
  }

  return {
    getEntitlement,

    async getPlans() {
      const offers = await getOffers();
      const plans = PLAN_IDS.flatMap(id => {
        const offer = selectOffer(offers, id);
        return offer ? [createPlan(id, offer)] : [];
      });
      if (plans.length === 0) {
        throw new Error('The store has no offer for any product id.');
      }
      return plans;
    },

    async purchase(plan) {
      const offer = selectOffer(await getOffers(), plan);
      if (!offer) {
        throw new Error(`The store has no offer for plan ${plan}.`);
      }
      const result = await store.purchaseOffer(
        offer.productId,
        offer.offerToken,
      );
      if (result.outcome === 'cancelled' || result.outcome === 'pending') {
        return {outcome: result.outcome};
      }
      const purchases =
        result.outcome === 'alreadyOwned'
          ? await store.getPurchases()
          : result.purchases;
      const entitlement = settlePurchases(purchases);
      if (entitlement.premium) {
        return {outcome: 'purchased', entitlement};
      }
      if (purchases.some(({state}) => state === 'pending')) {
        return {outcome: 'pending'};
      }
      throw new Error(`The store has no verified purchase of plan ${plan}.`);
    },

    async restore() {
      await store.syncPurchases();
      return getEntitlement();
    },

    onEntitlementChange(listener) {
      let isSubscribed = true;
      const subscription = store.onPurchasesChange(async () => {
        // The check at the next foreground covers a failure.
        const entitlement = await getEntitlement().catch(() => undefined);
        if (entitlement && isSubscribed) {
          listener(entitlement);
        }
      });
      store.observePurchases();
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    openManagement: () =>
      Linking.openURL(
        Platform.OS === 'ios'
          ? APP_STORE_SUBSCRIPTIONS_URL
          : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
      ),
  };
}
