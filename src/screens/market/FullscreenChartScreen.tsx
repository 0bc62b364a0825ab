import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AmountText} from '../../components/AmountText';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {GOLD_SYMBOL} from '../../domain/quote';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import type {StackScreenProps} from '../../navigation/routes';
import {defineStyles, SPACING} from '../../theme';
import {ChartStyleToggle, RangeChange, RangeChips} from './chartControls';
import {PriceChart} from './PriceChart';
import {useRotateToClose} from './rotation';
import {useDisplayQuote} from './useDisplayQuote';
import {usePriceChart} from './usePriceChart';
import {useSpotChartRange} from './useSpotChartRange';

/** From this width, the range chips fit in the header. */
const WIDE_LAYOUT_WIDTH = 720;

export function FullscreenChartScreen({
  navigation,
  route,
}: StackScreenProps<'FullscreenChart'>) {
  const {t} = useTranslation(['market', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
  const formatMoney = useMoneyFormatter();
  const quote = useDisplayQuote(GOLD_SYMBOL);
  const [range, setRange] = useSpotChartRange();
  const chart = usePriceChart(GOLD_SYMBOL, t('title'), range);
  const [chartHeight, setChartHeight] = useState(0);
  useRotateToClose(route.params.openedBy);

  const safeArea = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View testID="fullscreen-chart" style={[styles.screen, safeArea]}>
      <StatusBar hidden />
      <View style={styles.header}>
        <View style={styles.summary}>
          <AmountText variant="title" weight="bold" maxWidthRatio={0.4}>
            {formatMoney(quote?.price)}
          </AmountText>
          <View style={styles.change}>
            <RangeChange chart={chart} />
          </View>
        </View>
        {isWide && (
          <RangeChips
            range={range}
            onChange={setRange}
            style={styles.headerRanges}
          />
        )}
        <ChartStyleToggle />
        <IconButton
          icon="fullscreen-exit"
          label={t('common:close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <OfflineBanner />
      <View
        style={styles.chart}
        onLayout={event => setChartHeight(event.nativeEvent.layout.height)}>
        {chartHeight > 0 && <PriceChart chart={chart} height={chartHeight} />}
      </View>
      {!isWide && (
        <RangeChips
          range={range}
          onChange={setRange}
          style={styles.footerRanges}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  summary: {flex: 1},
  change: {minHeight: 20, flexDirection: 'row'},
  headerRanges: {width: 352},
  footerRanges: {marginHorizontal: SPACING.lg},
  chart: {flex: 1, marginHorizontal: SPACING.lg},
}));
