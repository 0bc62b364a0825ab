import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HeartbeatDot, useIsQuoteFresh} from '../../components/HeartbeatDot';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {getAlertPrice} from '../../domain/alerts';
import {useAppSelector} from '../../hooks/storeHooks';
import {usePriceStatus} from '../../hooks/useMarketData';
import {selectAlertMarket} from '../../store/alerts/alertSelectors';
import {selectSettings} from '../../store/settingsSlice';
import {SPACING, TEXT_VARIANTS} from '../../theme';

export function CurrentPriceCard() {
  const {t} = useTranslation(['alerts', 'common']);
  const {formatMoney} = useFormatter();
  const settings = useAppSelector(selectSettings);
  const market = useAppSelector(selectAlertMarket);
  const status = usePriceStatus();
  const isStale = !useIsQuoteFresh(market.quote) && market.quote !== undefined;
  const unit = t(`common:priceUnits.${settings.priceUnit}.short`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <HeartbeatDot quote={market.quote} />
        <AppText variant="label" color="secondary">
          {t(isStale ? 'lastPrice' : 'currentPrice')} · {t('perUnit', {unit})}
        </AppText>
      </View>
      {status === 'loading' && (
        <Skeleton height={TEXT_VARIANTS.title.lineHeight} width={140} />
      )}
      {status === 'error' && (
        <AppText variant="label">{t('priceUnavailable')}</AppText>
      )}
      {status === 'ready' && (
        <AmountText variant="title" weight="bold">
          {formatMoney(getAlertPrice(settings, market), settings.currency)}
        </AmountText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
