export const PURE_KARAT = 24;
export const MIN_KARAT = 9;

/** Every supported karat, from 24 down to 9. */
export const KARATS: readonly number[] = Array.from(
  {length: PURE_KARAT - MIN_KARAT + 1},
  (_, index) => PURE_KARAT - index,
);

/** Hallmarks that differ from karat/24 rounded to thousandths. */
const HALLMARKS: Partial<Record<number, number>> = {24: 999, 22: 916, 14: 585};

export function getFineness(karat: number): number {
  return karat / PURE_KARAT;
}

/** Returns the hallmark, such as `.750`. Values use `getFineness` instead. */
export function getFinenessLabel(karat: number): string {
  return `.${HALLMARKS[karat] ?? Math.round(getFineness(karat) * 1000)}`;
}
