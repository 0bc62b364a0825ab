import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {HeartbeatDot, useIsQuoteFresh} from '../../components/HeartbeatDot';
import {useFormatter} from '../../context/FormatterContext';
import {GOLD_SYMBOL, type Quote} from '../../domain/quote';
import {useAppSelector} from '../../hooks/storeHooks';
import {useIsMarketClosed} from '../../hooks/useMarketPolling';
import {useUpdateTime} from '../../hooks/useUpdateTime';
import {selectMarketHours} from '../../store/marketSelectors';
import {SPACING} from '../../theme';
import {QuoteSummary} from './QuoteSummary';
import {useDisplayQuote} from './useDisplayQuote';

function useStatusText(quote: Quote | undefined): string {
  const {t} = useTranslation('market');
  const {formatInstant} = useFormatter();
  const isClosed = useIsMarketClosed();
  const opensAt = useAppSelector(selectMarketHours)?.nextChangeAt;
  const isFresh = useIsQuoteFresh(quote);
  const time = useUpdateTime(quote?.ts);

  if (isClosed) {
    return opensAt
      ? t('status.closedUntil', {time: formatInstant(opensAt, 'weekdayTime')})
      : t('status.closed');
  }
  if (time === undefined) {
    return t('status.unknown');
  }
  return t(isFresh ? 'status.live' : 'status.stale', {time});
}

export function SpotSummary() {
  const quote = useDisplayQuote(GOLD_SYMBOL);
  const statusText = useStatusText(quote);

  return (
    <View>
      <View style={styles.status}>
        <HeartbeatDot quote={quote} />
        <AppText variant="caption" color="secondary">
          {statusText}
        </AppText>
      </View>
      <QuoteSummary quote={quote} testID="spot-price" />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
