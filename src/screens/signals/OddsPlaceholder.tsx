import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {Skeleton} from '../../components/Skeleton';
import type {LoadStatus} from '../../hooks/useMarketData';

interface OddsPlaceholderProps {
  status: LoadStatus;
}

/** Replaces the odds while they load, fail or are empty. */
export function OddsPlaceholder({status}: OddsPlaceholderProps) {
  const {t} = useTranslation('signals');
  if (status === 'loading') {
    return <Skeleton height={152} />;
  }
  return (
    <Card>
      {status === 'error' ? (
        <LoadError isCompact title={t('odds.unavailable')} />
      ) : (
        <EmptyState
          isCompact
          icon="percent-outline"
          title={t('odds.emptyTitle')}
          message={t('odds.emptyMessage')}
        />
      )}
    </Card>
  );
}
