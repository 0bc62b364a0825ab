import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, CardList} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {Skeleton} from '../../components/Skeleton';
import type {LoadStatus} from '../../hooks/useMarketData';
import {SPACING} from '../../theme';

const SKELETON_ROWS = [0, 1, 2, 3, 4];

interface NewsPlaceholderProps {
  status: LoadStatus;
}

/** Replaces the news while it loads, fails or is empty. */
export function NewsPlaceholder({status}: NewsPlaceholderProps) {
  const {t} = useTranslation('signals');

  if (status === 'loading') {
    return (
      <CardList>
        {SKELETON_ROWS.map(row => (
          <View key={row} style={styles.row}>
            <Skeleton width={40} height={40} />
            <View style={styles.texts}>
              <Skeleton height={40} />
              <Skeleton width="45%" height={14} />
            </View>
          </View>
        ))}
      </CardList>
    );
  }
  return (
    <Card>
      {status === 'error' ? (
        <LoadError isCompact title={t('news.unavailable')} />
      ) : (
        <EmptyState
          isCompact
          icon="newspaper-variant-outline"
          title={t('news.emptyTitle')}
          message={t('news.emptyMessage')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg},
  texts: {flex: 1, gap: SPACING.sm},
});
