import Big from 'big.js';

/** Rounds a decimal tie away from zero; `toFixed` would round its binary value. */
export function roundToDecimals(value: number, decimals: number): number {
  return new Big(value).round(decimals).toNumber();
}
