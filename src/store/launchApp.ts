import {loadCalculator} from './calculatorSlice';
import {loadEntitlement} from './entitlement/entitlementCache';
import {loadLatestPrices} from './marketLifecycle';
import {loadPortfolio} from './portfolio/portfolioThunks';
import {loadSettings} from './settingsSlice';
import type {AppThunk} from './types';

/** Resolves when the first frame can render. Sends no request. */
export function launchApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(loadSettings()),
      dispatch(loadCalculator()),
      dispatch(loadEntitlement()),
      dispatch(loadLatestPrices()),
    ]);
    // A large portfolio must not delay the first price.
    dispatch(loadPortfolio());
  };
}
