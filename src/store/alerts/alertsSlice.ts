import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PriceAlert} from '../../domain/alerts';
import type {PushPermission} from '../../services/PushService';

/** `alerts` mirrors the stored document; only alertStorage changes that. */
interface AlertsState {
  status: 'loading' | 'ready' | 'unreadable';
  alerts: PriceAlert[];
  permission: PushPermission | undefined;
}

const initialState: AlertsState = {
  status: 'loading',
  alerts: [],
  permission: undefined,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsLoaded(state, action: PayloadAction<PriceAlert[]>) {
      state.status = 'ready';
      state.alerts = action.payload;
    },
    alertsLoadFailed(state) {
      state.status = 'unreadable';
    },
    permissionChanged(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
    },
  },
  selectors: {
    selectAlerts: state => state.alerts,
    selectAlertsStatus: state => state.status,
    selectPushPermission: state => state.permission,
  },
});

export const {alertsLoaded, alertsLoadFailed, permissionChanged} =
  alertsSlice.actions;
export const {selectAlerts, selectAlertsStatus, selectPushPermission} =
  alertsSlice.selectors;
