import {useCallback, useState} from 'react';

import {refreshMarketData} from '../store/marketLifecycle';
import {useAppDispatch} from './storeHooks';

export interface Refresh {
  isRefreshing: boolean;
  refreshData: () => Promise<void>;
}

/** Drives pull to refresh and retry buttons. */
export function useRefresh(): Refresh {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshData = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(refreshMarketData());
    setIsRefreshing(false);
  }, [dispatch]);

  return {isRefreshing, refreshData};
}
