import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {LoadError} from '../../components/LoadError';
import {LockedCard} from '../../components/LockedCard';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useFormatter} from '../../context/FormatterContext';
import type {ChartRange} from '../../domain/chart/ranges';
import {useAppSelector} from '../../hooks/storeHooks';
import {useIsPremium} from '../../hooks/useIsPremium';
import {useInstruments, usePriceStatus} from '../../hooks/useMarketData';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useUpdateTime} from '../../hooks/useUpdateTime';
import type {StackScreenProps} from '../../navigation/routes';
import {selectCurrency, selectPriceUnit} from '../../store/settingsSlice';
import {SPACING} from '../../theme';
import {PriceChartSection} from './PriceChartSection';
import {QuoteSummary} from './QuoteSummary';
import {useDisplayQuote} from './useDisplayQuote';
import {useSpotSpread} from './useSpotSpread';

export function InstrumentScreen({route}: StackScreenProps<'Instrument'>) {
  const {symbol} = route.params;
  const {t} = useTranslation(['market', 'common']);
  const {formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const currency = useAppSelector(selectCurrency);
  const priceUnit = useAppSelector(selectPriceUnit);
  const instrument = useInstruments().data?.find(
    item => item.symbol === symbol,
  );
  const quote = useDisplayQuote(symbol);
  const priceStatus = usePriceStatus(symbol);
  const spread = useSpotSpread(instrument);
  const time = useUpdateTime(quote?.ts);
  const [range, setRange] = useState<ChartRange>('1Y');
  const isPremium = useIsPremium();

  const name = instrument?.name ?? symbol;
  const kind = instrument?.kind;
  if (!isPremium && (kind === 'future' || kind === 'miner')) {
    return (
      <Screen kind="detail" title={name}>
        <ScreenScrollView>
          <LockedCard
            title={t(`instruments.${kind}`)}
            message={t(`instruments.${kind}Locked`)}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  const captionParts = [
    symbol,
    kind === 'future' &&
      t('instruments.perUnit', {
        unit: t(`common:priceUnits.${priceUnit}.short`),
      }),
    time && t('status.asOf', {time}),
  ];

  return (
    <Screen kind="detail" title={name}>
      <OfflineBanner />
      <ScreenScrollView isRefreshable>
        <AppText variant="caption" color="secondary">
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
        {priceStatus === 'error' ? (
          <LoadError isCompact title={t('priceUnavailable')} />
        ) : (
          <QuoteSummary quote={quote} />
        )}
        <PriceChartSection
          symbol={symbol}
          name={name}
          range={range}
          onRangeChange={setRange}
        />
        <Card style={styles.details}>
          <DetailRow
            label={t('instruments.previousClose')}
            value={formatMoney(quote?.prevClose)}
          />
          <DetailRow
            label={t('instruments.dayLow')}
            value={formatMoney(quote?.low)}
          />
          <DetailRow
            label={t('instruments.dayHigh')}
            value={formatMoney(quote?.high)}
          />
          {spread !== undefined && (
            <DetailRow
              label={t('instruments.spread')}
              value={formatPercent(spread, {sign: 'always'})}
            />
          )}
        </Card>
        {currency !== 'USD' && (
          <AppText variant="caption" color="secondary">
            {t('instruments.converted', {currency})}
          </AppText>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {
    marginTop: SPACING.xl,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
