export interface MarketHours {
  isOpen: boolean;
  nextChangeAt: number | null;
}

/** Hours that are unknown or past their next change count as open. */
export function isMarketClosed(
  hours: MarketHours | undefined,
  now: number,
): boolean {
  return (
    hours !== undefined &&
    !hours.isOpen &&
    (hours.nextChangeAt === null || now < hours.nextChangeAt)
  );
}
