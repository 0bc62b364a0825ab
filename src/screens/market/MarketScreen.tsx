import {Chart} from '../../components/chart/Chart';
import {HeroAmount} from '../../components/HeroAmount';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useFormatter} from '../../context/FormatterContext';
import {useDisplaySeries} from '../../hooks/useDisplaySeries';
import {useSpotPrice} from '../../hooks/useMarketData';

export function MarketScreen() {
  const {formatMoney} = useFormatter();
  const {data} = useDisplaySeries('XAU', '1Y');
  return (
    <Screen kind="tab" title="Gold">
      <ScreenScrollView isRefreshable>
        <HeroAmount
          testID="spot-price"
          text={formatMoney(useSpotPrice(), 'USD')}
        />
        <Chart
          height={240}
          formatValue={String}
          lines={[
            {name: 'Gold', color: 'chartLine', series: data?.series ?? []},
          ]}
        />
      </ScreenScrollView>
    </Screen>
  );
}
