import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../hooks/storeHooks';
import {useRefresh} from '../hooks/useRefresh';
import {selectIsConnected} from '../store/marketSelectors';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface LoadErrorProps {
  /** Names what is missing, such as "Chart unavailable". */
  title: string;
  isCompact?: boolean;
}

/** Stands in for market data that is neither reachable nor cached. */
export function LoadError({title, isCompact}: LoadErrorProps) {
  const {t} = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  const {isRefreshing, refreshData} = useRefresh();

  return (
    <EmptyState
      icon={isConnected ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={title}
      message={t(
        isConnected ? 'loadError.message' : 'loadError.offlineMessage',
      )}
      isCompact={isCompact}>
      <Button
        label={t('retry')}
        variant={isCompact ? 'secondary' : 'primary'}
        isCompact={isCompact}
        isBusy={isRefreshing}
        onPress={refreshData}
      />
    </EmptyState>
  );
}
