import {z} from 'zod';

import {
  type Entitlement,
  isCacheValid,
  PLAN_IDS,
} from '../../domain/entitlement';
import type {DocumentFormat} from '../persistence/documentStore';
import type {AppThunk} from '../types';
import {watchState} from '../watchState';
import {entitlementChanged, selectEntitlement} from './entitlementSlice';

const ENTITLEMENT_FORMAT: DocumentFormat<Entitlement> = {
  name: 'entitlement',
  version: 1,
  parse: z.object({
    premium: z.boolean(),
    plan: z.enum(PLAN_IDS).nullable(),
    expiresAt: z.string().nullable(),
    checkedAt: z.string(),
  }).parse,
};

/** Restores a valid cached entitlement, and caches each later answer of the store. */
export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {getDocumentStore}) => {
    const document = getDocumentStore(ENTITLEMENT_FORMAT);
    const {status, data} = await document.load();
    let needsReset = status === 'unreadable' || status === 'newerVersion';
    if (data && isCacheValid(data, Date.now())) {
      dispatch(entitlementChanged(data));
    }

    async function saveEntitlement(entitlement: Entitlement): Promise<void> {
      if (needsReset) {
        await document.deleteAll();
        needsReset = false;
      }
      await document.save(entitlement);
    }

    dispatch(
      watchState(selectEntitlement, async entitlement => {
        if (entitlement) {
          // The store holds the purchase; the next check retries a failed write.
          await saveEntitlement(entitlement).catch(() => undefined);
        }
      }),
    );
  };
}
