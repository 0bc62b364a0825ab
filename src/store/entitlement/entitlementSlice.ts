import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Entitlement} from '../../domain/entitlement';

/** `unknown` lasts from a launch without a valid cache until the first check ends. */
export type Access = 'unknown' | 'free' | 'premium';

interface EntitlementState {
  access: Access;
  entitlement: Entitlement | null;
}

const initialState: EntitlementState = {access: 'unknown', entitlement: null};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** Null means that neither the store nor the cache has an answer. */
    entitlementChanged(state, action: PayloadAction<Entitlement | null>) {
      state.entitlement = action.payload;
      state.access = action.payload?.premium ? 'premium' : 'free';
    },
  },
  selectors: {
    selectAccess: state => state.access,
    selectEntitlement: state => state.entitlement,
    selectIsPremium: state => state.access === 'premium',
  },
});

export const {entitlementChanged} = entitlementSlice.actions;
export const {selectAccess, selectEntitlement, selectIsPremium} =
  entitlementSlice.selectors;
