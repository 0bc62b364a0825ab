import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getSignColor} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {LoadError} from '../../components/LoadError';
import {Skeleton} from '../../components/Skeleton';
import {useFormatter} from '../../context/FormatterContext';
import {
  getSeasonality,
  SEASONALITY_YEARS,
} from '../../domain/indicators/seasonality';
import {GOLD_SYMBOL} from '../../domain/quote';
import {useToday} from '../../hooks/useClock';
import {useDisplaySeries} from '../../hooks/useDisplaySeries';
import {SPACING} from '../../theme';
import {SeasonalityBars} from './SeasonalityBars';

export function SeasonalityCard() {
  const {t} = useTranslation(['market', 'common']);
  const {formatPercent} = useFormatter();
  const [year, month] = useToday().split('-').map(Number);
  const [selectedIndex, setSelectedIndex] = useState(month - 1);
  const {status, data} = useDisplaySeries(GOLD_SYMBOL, 'MAX');

  const months = useMemo(() => {
    const names = t('seasonality.months', {returnObjects: true});
    const returns = data && getSeasonality(data.series, year);
    return returns?.map((meanReturn, index) => ({
      name: names[index],
      meanReturn,
    }));
  }, [data, t, year]);

  function renderBody() {
    if (status === 'loading') {
      return <Skeleton height={150} style={styles.body} />;
    }
    if (status === 'error') {
      return <LoadError isCompact title={t('seasonality.unavailable')} />;
    }
    if (!months) {
      return (
        <AppText variant="label" color="secondary" style={styles.body}>
          {t('seasonality.tooShort')}
        </AppText>
      );
    }
    const {name, meanReturn} = months[selectedIndex];
    return (
      <>
        <AppText weight="semibold" style={styles.body}>
          {t('seasonality.headline', {month: name})}{' '}
          <AppText weight="semibold" color={getSignColor(meanReturn)}>
            {formatPercent(meanReturn, {sign: 'always'})}
          </AppText>
        </AppText>
        <SeasonalityBars
          months={months}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </>
    );
  }

  const period = t('seasonality.period', {
    firstYear: year - SEASONALITY_YEARS,
    lastYear: year - 1,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="secondary">
          {t('seasonality.title')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {data?.isEstimated ? `${period} · ${t('common:estimated')}` : period}
        </AppText>
      </View>
      {renderBody()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  body: {marginTop: SPACING.xs},
});
