import type {Instrument} from '../../api/types';
import {GOLD_SYMBOL} from '../../domain/quote';
import {getRelativeChange} from '../../domain/series';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectQuote} from '../../store/marketSelectors';

/** Returns a future's price relative to spot; undefined for other instruments. */
export function useSpotSpread(
  instrument: Instrument | undefined,
): number | undefined {
  return useAppSelector(state => {
    const spot = selectQuote(state, GOLD_SYMBOL);
    const future =
      instrument?.kind === 'future' && selectQuote(state, instrument.symbol);
    return spot && future
      ? getRelativeChange(spot.price, future.price)
      : undefined;
  });
}
