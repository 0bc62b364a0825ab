import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Sparkline} from '../../components/chart/Sparkline';
import {Icon} from '../../components/Icon';
import {Skeleton} from '../../components/Skeleton';
import {Touchable} from '../../components/Touchable';
import type {RatioKind} from '../../navigation/routes';
import {SPACING} from '../../theme';
import {INDICATOR_COLORS, type IndicatorData} from '../ratios/indicatorData';

const SPARKLINE_HEIGHT = 44;

interface IndicatorCardProps {
  kind: RatioKind;
  indicator: IndicatorData;
}

/** A ratio's latest value and its past year. It opens the Ratios screen. */
export function IndicatorCard({kind, indicator}: IndicatorCardProps) {
  const {t} = useTranslation('ratios');
  const navigation = useNavigation();
  const [sparklineWidth, setSparklineWidth] = useState(0);
  const {status, latest, series, formatValue} = indicator;
  const name = t(`${kind}.name`);

  function renderHistory() {
    if (status === 'loading') {
      return <Skeleton height={SPARKLINE_HEIGHT - SPACING.sm} />;
    }
    if (status === 'error') {
      return (
        <AppText variant="caption" color="secondary">
          {t('unavailable')}
        </AppText>
      );
    }
    return (
      <Sparkline
        series={series}
        color={INDICATOR_COLORS[kind]}
        width={sparklineWidth}
        height={SPARKLINE_HEIGHT}
        hasFill
      />
    );
  }

  return (
    <Touchable
      label={`${name}, ${formatValue(latest)}`}
      onPress={() => navigation.navigate('Ratios', {kind})}
      style={styles.fill}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText
            variant="caption"
            weight="semibold"
            color="secondary"
            style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-right" size={18} />
        </View>
        <AmountText variant="title" weight="bold" maxWidthRatio={0.3}>
          {formatValue(latest)}
        </AmountText>
        <AppText variant="caption" color="secondary" style={styles.fill}>
          {t(`${kind}.unit`)}
        </AppText>
        <View
          style={styles.history}
          onLayout={event => setSparklineWidth(event.nativeEvent.layout.width)}>
          {renderHistory()}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {flexGrow: 1, paddingVertical: SPACING.md},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.xs,
  },
  name: {flex: 1},
  history: {
    height: SPARKLINE_HEIGHT,
    justifyContent: 'center',
    marginTop: SPACING.xs,
    overflow: 'hidden',
  },
});
