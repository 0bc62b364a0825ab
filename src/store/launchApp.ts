import {loadLatestPrices} from './marketLifecycle';
import {loadSettings} from './settingsSlice';
import type {AppThunk} from './types';

/** Loads what the first frame needs. Reads small files only, and sends no request. */
export function launchApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([dispatch(loadSettings()), dispatch(loadLatestPrices())]);
  };
}
