import type {IsoDate} from '../calendarDate';
import type {CurrencyCode} from '../currency';
import type {UnitType} from '../units';

export interface Holding {
  id: string;
  unitType: UnitType;
  quantity: number;
  karat: number;
  pricePerUnit: number;
  currency: CurrencyCode;
  purchasedAt: IsoDate;
  isGift: boolean;
  note: string;
  remainingQty: number;
  /** ISO datetime; orders the lots of one purchase date. */
  createdAt: string;
}

export interface SaleLot {
  holdingId: string;
  qty: number;
}

export interface Sale {
  id: string;
  unitType: UnitType;
  quantity: number;
  pricePerUnit: number;
  currency: CurrencyCode;
  soldAt: IsoDate;
  costBasis: number;
  realizedGain: number;
  lots: SaleLot[];
}

export interface Portfolio {
  holdings: Holding[];
  sales: Sale[];
}
