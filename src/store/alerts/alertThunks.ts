import uuid from 'react-native-uuid';

import {type AlertTarget, createAlert} from '../../domain/alerts';
import type {AppThunk} from '../types';
import {selectAlertMarket} from './alertSelectors';
import {alertsLoaded, alertsLoadFailed, permissionChanged} from './alertsSlice';
import {
  archiveStoredAlerts,
  deleteStoredAlerts,
  readStoredAlerts,
  updateStoredAlerts,
} from './alertStorage';

type AsyncThunk = AppThunk<Promise<void>>;

export function loadAlerts(): AsyncThunk {
  return async (dispatch, _getState, {services}) => {
    await readStoredAlerts(services.files).catch(() =>
      dispatch(alertsLoadFailed()),
    );
  };
}

/** Replaces the alert with `id`, or appends a new one. Rejects on a write error. */
export function saveAlert(target: AlertTarget, id = uuid.v4()): AsyncThunk {
  return async (_dispatch, getState, {services}) => {
    const saved = createAlert(id, target, selectAlertMarket(getState()).quote);
    await updateStoredAlerts(services.files, alerts =>
      alerts.some(alert => alert.id === id)
        ? alerts.map(alert => (alert.id === id ? saved : alert))
        : [...alerts, saved],
    );
  };
}

/** Rejects on a write error. */
export function deleteAlert(id: string): AsyncThunk {
  return async (_dispatch, _getState, {services}) => {
    await updateStoredAlerts(services.files, alerts =>
      alerts.filter(alert => alert.id !== id),
    );
  };
}

/** Archives an unreadable document. Rejects on a write error. */
export function resetAlerts(): AsyncThunk {
  return (_dispatch, _getState, {services}) =>
    archiveStoredAlerts(services.files);
}

/** Deletes every alert and alert file. Rejects when a file cannot be deleted. */
export function deleteAllAlerts(): AsyncThunk {
  return async (dispatch, _getState, {services}) => {
    await deleteStoredAlerts(services.files);
    dispatch(alertsLoaded([]));
  };
}

export function refreshPushPermission(): AsyncThunk {
  return async (dispatch, _getState, {services: {push}}) => {
    const permission = await push.getPermission().catch(() => undefined);
    dispatch(permissionChanged(permission ?? 'undetermined'));
  };
}

/** Shows the system's prompt, unless the user has already answered it. */
export function requestPushPermission(): AsyncThunk {
  return async (dispatch, _getState, {services: {push}}) => {
    const permission = await push.requestPermission().catch(() => undefined);
    dispatch(permissionChanged(permission ?? 'denied'));
  };
}
