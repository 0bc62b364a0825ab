import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';

import {marketApi} from '../api/marketApi';
import {
  FX_RESOURCE,
  getQuotesResource,
  INSTRUMENTS_RESOURCE,
  MARKET_HOURS_RESOURCE,
} from '../api/resources';
import {readCachedSnapshot} from '../api/snapshot';
import type {Unsubscribe} from '../services/deviceServices';
import {selectIsConnected, selectIsForeground} from './marketSelectors';
import type {AppThunk} from './types';

/** Loads the four small cache files that the first frame needs. */
export function loadLatestPrices(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services: {files}}) => {
    const [quotes, fxRates, instruments, marketHours] = await Promise.all([
      readCachedSnapshot(files, getQuotesResource([])),
      readCachedSnapshot(files, FX_RESOURCE),
      readCachedSnapshot(files, INSTRUMENTS_RESOURCE),
      readCachedSnapshot(files, MARKET_HOURS_RESOURCE),
    ]);
    const arg = undefined;
    const entries = [
      quotes && ({endpointName: 'getQuotes', arg, value: quotes} as const),
      fxRates && ({endpointName: 'getFxRates', arg, value: fxRates} as const),
      instruments &&
        ({endpointName: 'getInstruments', arg, value: instruments} as const),
      marketHours &&
        ({endpointName: 'getMarketHours', arg, value: marketHours} as const),
    ].filter(entry => entry !== undefined);
    dispatch(marketApi.util.upsertQueryEntries(entries));
  };
}

/** The app's one foreground listener and one connectivity listener. */
export function watchDeviceState(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {services}) =>
    setupListeners(dispatch, (_dispatch, actions) => {
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          // iOS is `inactive` behind system sheets, where polling continues.
          const isForeground = appState !== 'background';
          if (isForeground !== selectIsForeground(getState())) {
            dispatch(isForeground ? actions.onFocus() : actions.onFocusLost());
          }
        },
      );
      if (AppState.currentState === 'background') {
        dispatch(actions.onFocusLost());
      }
      const unsubscribeFromNetwork = services.network.onConnectivityChange(
        isConnected => {
          if (isConnected !== selectIsConnected(getState())) {
            dispatch(isConnected ? actions.onOnline() : actions.onOffline());
          }
        },
      );
      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    });
}

/** Requests every resource that a mounted screen uses, and waits for the replies. */
export function refreshMarketData(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(marketApi.util.invalidateTags(['Resource']));
    await Promise.all(dispatch(marketApi.util.getRunningQueriesThunk()));
  };
}
