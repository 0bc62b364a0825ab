import Big from 'big.js';

/** Bounds the digits of FIFO remainders, so that JSON numbers hold them exactly. */
export const MAX_QUANTITY_DECIMALS = 8;

export const ZERO_QUANTITY = new Big(0);

export function hasSupportedPrecision(quantity: number): boolean {
  return (
    Number.isInteger(quantity) ||
    Number(quantity.toFixed(MAX_QUANTITY_DECIMALS)) === quantity
  );
}

/** Returns whether `quantity` survives being stored as a JSON number. */
export function isStorable(quantity: Big): boolean {
  return quantity.eq(quantity.toNumber());
}

/** Adds in decimal arithmetic: 0.1 and 0.2 give exactly 0.3. */
export function sumQuantities(quantities: readonly number[]): Big {
  // Integers add exactly as doubles, and far faster than as decimals.
  let integerSum = 0;
  let fractionalSum = ZERO_QUANTITY;
  for (const quantity of quantities) {
    if (Number.isInteger(quantity)) {
      integerSum += quantity;
    } else {
      fractionalSum = fractionalSum.plus(quantity);
    }
  }
  return fractionalSum.plus(integerSum);
}
