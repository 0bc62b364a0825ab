import type {ChartRange} from '../../domain/chart/ranges';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectChartRange, settingsChanged} from '../../store/settingsSlice';

/** The range that Market and the fullscreen chart share. */
export function useSpotChartRange(): [ChartRange, (range: ChartRange) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(selectChartRange),
    chartRange => dispatch(settingsChanged({chartRange})),
  ];
}
