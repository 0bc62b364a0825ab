import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useRefresh} from '../../../hooks/useRefresh';

interface RetryBannerProps {
  message: string;
}

/** Reports missing market data while the holdings stay visible. */
export function RetryBanner({message}: RetryBannerProps) {
  const {t} = useTranslation();
  const {isRefreshing, refreshData} = useRefresh();
  return (
    <Banner
      icon="cloud-off-outline"
      message={message}
      action={
        <Button
          label={t('retry')}
          variant="link"
          isBusy={isRefreshing}
          onPress={refreshData}
        />
      }
    />
  );
}
