import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChangeLabel} from '../../components/ChangeLabel';
import {HeroAmount} from '../../components/HeroAmount';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {getDayChange, getTradingDay, type Quote} from '../../domain/quote';
import {useClock} from '../../hooks/useClock';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {SPACING} from '../../theme';
import {DayRangeBar} from './DayRangeBar';

interface QuoteSummaryProps {
  /** In display terms. Undefined shows skeletons. */
  quote: Quote | undefined;
  testID?: string;
}

/** The large price, its change since the previous close, and the day range. */
export function QuoteSummary({quote, testID}: QuoteSummaryProps) {
  const {t} = useTranslation('market');
  const {formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const isCurrentSession = useClock(
    now => quote && getTradingDay(quote) >= getTradingDay({...quote, ts: now}),
  );

  if (!quote) {
    return (
      <View style={styles.skeletons}>
        <Skeleton width={220} height={42} />
        <Skeleton width={180} height={18} />
        <Skeleton height={16} style={styles.rangeSkeleton} />
      </View>
    );
  }
  const change = quote.price - quote.prevClose;
  const percent = formatPercent(getDayChange(quote), {sign: 'never'});
  return (
    <View>
      <HeroAmount text={formatMoney(quote.price)} testID={testID} />
      <ChangeLabel
        change={change}
        text={`${formatMoney(Math.abs(change))} (${percent})`}
        suffix={t(isCurrentSession ? 'today' : 'lastSession')}
      />
      <DayRangeBar quote={quote} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: {height: 108, gap: SPACING.sm, paddingTop: SPACING.xs},
  rangeSkeleton: {marginTop: SPACING.xs},
});
