import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import type {Pulse} from '../../domain/indicators/pulse';
import {GOLD_SYMBOL} from '../../domain/quote';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {MIN_TOUCH_TARGET, SPACING} from '../../theme';
import {SentimentBadge} from './SentimentBadge';
import {useDisplayQuote} from './useDisplayQuote';
import {useIndicators} from './useIndicators';

/** From this price up, the range sentence leaves out the decimals. */
const WHOLE_PRICE_THRESHOLD = 1000;

function usePulseText(pulse: Pulse | undefined): string | undefined {
  const {t} = useTranslation('market');
  const {formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const quote = useDisplayQuote(GOLD_SYMBOL);

  function formatBound(price: number | undefined): string {
    const isLarge = quote !== undefined && quote.low >= WHOLE_PRICE_THRESHOLD;
    return formatMoney(price, isLarge ? {decimals: 0} : {});
  }

  switch (pulse?.kind) {
    case 'record':
      return t('pulse.record', {price: formatMoney(quote?.price)});
    case 'move':
      return t(pulse.change > 0 ? 'pulse.moveUp' : 'pulse.moveDown', {
        percent: formatPercent(pulse.change, {decimals: 1, sign: 'never'}),
      });
    case 'streak':
      return t(pulse.streak > 0 ? 'pulse.streakUp' : 'pulse.streakDown', {
        days: Math.abs(pulse.streak),
      });
    case 'cross':
      return t(`pulse.${pulse.direction}`);
    case 'range':
      return t('pulse.range', {
        low: formatBound(quote?.low),
        high: formatBound(quote?.high),
      });
    case undefined:
      return undefined;
  }
}

export function PulseCard() {
  const {t} = useTranslation('market');
  const indicators = useIndicators();
  const text = usePulseText(indicators?.pulse);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="pulse" size={18} color="primary" />
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="primary"
          style={styles.title}>
          {t('pulse.title')}
        </AppText>
        {indicators?.sentiment && (
          <SentimentBadge
            sentiment={indicators.sentiment}
            headlineCount={indicators.headlineCount}
          />
        )}
      </View>
      {text === undefined ? (
        <Skeleton height={22} width="85%" />
      ) : (
        <AppText weight="medium">{text}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.sm, paddingTop: 2, paddingBottom: 14},
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  title: {flex: 1, textTransform: 'uppercase', letterSpacing: 0.6},
});
