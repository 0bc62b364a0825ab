import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {UnitType} from '../domain/units';

export type TabRoutes = {
  Market: undefined;
  Signals: undefined;
  Portfolio: undefined;
  WhatIf: undefined;
  Calculator: undefined;
  Settings: undefined;
};

export type RatioKind = 'goldSilver' | 'bitcoinGold' | 'realRate';

/** Initial values of a new holding. `totalPrice` is in the display currency. */
export interface HoldingPrefill {
  unitType: UnitType;
  quantity: number;
  karat: number;
  totalPrice?: number;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FullscreenChart: {openedBy: 'rotation' | 'button'};
  Instrument: {symbol: string};
  Ratios: {kind: RatioKind};
  Odds: undefined;
  Article: {url: string; publisher: string};
  HoldingEditor: {holdingId?: string; prefill?: HoldingPrefill} | undefined;
  ClosedPositions: undefined;
  /** After a purchase, the app continues to `destination`. */
  Paywall: {destination?: keyof TabRoutes} | undefined;
  Alerts: undefined;
  Import: undefined;
  Information: {topic: 'privacy' | 'terms' | 'dataSources'};
};

export type StackScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
