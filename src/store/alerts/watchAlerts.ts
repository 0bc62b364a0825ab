import {evaluateAlert, isAwaitingDelivery} from '../../domain/alerts';
import {i18n} from '../../i18n';
import type {Unsubscribe} from '../../services/deviceServices';
import {selectIsForeground} from '../marketSelectors';
import {toastShown} from '../toastSlice';
import type {AppThunk, RootState} from '../types';
import {watchState} from '../watchState';
import {selectSettledAlertMarket} from './alertSelectors';
import {alertsLoaded, selectAlerts, selectAlertsStatus} from './alertsSlice';
import {onStoredAlerts} from './alertStorage';
import {loadAlerts, refreshPushPermission} from './alertThunks';
import {checkAlertsInBackground} from './backgroundCheck';
import {fireAlerts} from './fireAlerts';

/** Returns undefined until the alerts are loaded. */
function selectHasAlerts(state: RootState): boolean | undefined {
  return selectAlertsStatus(state) === 'ready'
    ? selectAlerts(state).length > 0
    : undefined;
}

function checkAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const market = selectSettledAlertMarket(getState());
    // Most quotes cross nothing, and so cause no file access.
    const needsUpdate = selectAlerts(getState()).some(
      alert =>
        isAwaitingDelivery(alert) ||
        evaluateAlert(alert, market, Date.now()) !== alert,
    );
    if (!needsUpdate) {
      return;
    }
    try {
      await fireAlerts(services, market, selectIsForeground(getState()));
    } catch {
      const message = i18n.t('alerts:checkFailed');
      dispatch(toastShown({tone: 'error', message}));
    }
  };
}

function updateBackgroundSchedule(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services}) => {
    const {background} = services;
    const request = selectHasAlerts(getState())
      ? background.scheduleTask(() => checkAlertsInBackground(services))
      : background.cancelTask();
    // The system can refuse background work; foreground checks continue.
    await request.catch(() => undefined);
  };
}

/** Loads the alerts, and checks them on each quote and return to the foreground. */
export function watchAlerts(): AppThunk<Unsubscribe> {
  return dispatch => {
    function refreshAlerts(): Promise<void> {
      dispatch(refreshPushPermission());
      return dispatch(checkAlerts());
    }

    const unsubscribe = onStoredAlerts(alerts => {
      dispatch(alertsLoaded(alerts));
    });
    dispatch(
      watchState(selectSettledAlertMarket, () => dispatch(checkAlerts())),
    );
    dispatch(watchState(selectIsForeground, refreshAlerts));
    dispatch(
      watchState(selectHasAlerts, () => dispatch(updateBackgroundSchedule())),
    );
    dispatch(loadAlerts()).then(refreshAlerts);
    return unsubscribe;
  };
}
